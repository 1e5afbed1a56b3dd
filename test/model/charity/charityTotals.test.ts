import {
  calculateCurrencyTotals,
  getCountedYearRange,
} from '../../../src/model/charity/charityTotals';

describe('calculateCurrencyTotals', () => {
  it('totals Zakat and Fitrana apart from Sadqa', () => {
    const totals = calculateCurrencyTotals([
      {currency: 'USD', type: 'zakat', amountHundredths: 1999, recordCount: 1},
      {currency: 'USD', type: 'fitrana', amountHundredths: 435, recordCount: 1},
      {currency: 'USD', type: 'sadqa', amountHundredths: 10, recordCount: 1},
    ]);

    expect(totals).toEqual([
      {currency: 'USD', obligatory: 24.34, voluntary: 0.1, total: 24.44},
    ]);
  });

  it('totals each currency separately, the most used first', () => {
    const totals = calculateCurrencyTotals([
      {
        currency: 'PKR',
        type: 'zakat',
        amountHundredths: 500000,
        recordCount: 1,
      },
      {currency: 'USD', type: 'sadqa', amountHundredths: 2000, recordCount: 2},
    ]);

    expect(totals).toEqual([
      {currency: 'USD', obligatory: 0, voluntary: 20, total: 20},
      {currency: 'PKR', obligatory: 5000, voluntary: 0, total: 5000},
    ]);
  });
});

describe('getCountedYearRange', () => {
  it('ends the current year today', () => {
    expect(getCountedYearRange(1448, '2027-01-10', 0)).toEqual({
      start: '2026-06-16',
      end: '2027-01-10',
    });
  });

  it('spans the whole of an earlier year', () => {
    expect(getCountedYearRange(1447, '2027-01-10', 0)).toEqual({
      start: '2025-06-26',
      end: '2026-06-15',
    });
  });

  it('starts the year a day later with a Hijri offset of -1', () => {
    expect(getCountedYearRange(1448, '2027-01-10', -1).start).toBe(
      '2026-06-17',
    );
  });
});
