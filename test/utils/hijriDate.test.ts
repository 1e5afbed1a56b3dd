import {
  convertFromHijri,
  convertToHijri,
  getHijriMonthRange,
  getHijriYearRange,
  isRamadan,
} from '../../src/utils/hijriDate';
import {listDates, shiftDate} from '../../src/utils/localDate';
import {UMM_AL_QURA_MONTHS} from '../fixtures/ummAlQuraMonths';

describe('the Umm al-Qura table for 1445 to 1450', () => {
  it('agrees on the Hijri date of every day', () => {
    const days = UMM_AL_QURA_MONTHS.flatMap(({year, month, start, dayCount}) =>
      Array.from({length: dayCount}, (_, index) => ({
        date: shiftDate(start, index),
        hijriDate: {year, month, day: index + 1},
      })),
    );

    expect(
      days.map(({date}) => ({date, hijriDate: convertToHijri(date, 0)})),
    ).toEqual(days);
  });

  it('agrees on the start and length of every month', () => {
    const months = UMM_AL_QURA_MONTHS.map(({year, month}) => {
      const range = getHijriMonthRange(year, month, 0);
      const dayCount = listDates(range).length;
      return {year, month, start: range.start, dayCount};
    });

    expect(months).toEqual(UMM_AL_QURA_MONTHS);
  });
});

describe('hijriOffset', () => {
  it.each([
    ['2026-02-18', -1, {year: 1447, month: 8, day: 29}],
    ['2026-02-19', -1, {year: 1447, month: 9, day: 1}],
    ['2026-03-20', -1, {year: 1447, month: 9, day: 30}],
    ['2026-02-16', 2, {year: 1447, month: 9, day: 1}],
    ['2026-06-17', -2, {year: 1447, month: 12, day: 29}],
  ])('converts %s with offset %i to %j', (date, offset, expectedDate) => {
    expect(convertToHijri(date, offset)).toEqual(expectedDate);
  });

  it('moves the range of a month', () => {
    expect(getHijriMonthRange(1447, 9, -1)).toEqual({
      start: '2026-02-19',
      end: '2026-03-20',
    });
  });
});

it.each([
  ['2027-02-07', false],
  ['2027-02-08', true],
  ['2027-03-08', true],
  ['2027-03-09', false],
])('reports whether %s is in Ramadan: %s', (date, expectedResult) => {
  expect(isRamadan(date, 0)).toBe(expectedResult);
});

it('spans a Hijri year from Muharram to the end of Dhul Hijjah', () => {
  expect(getHijriYearRange(1448, 0)).toEqual({
    start: '2026-06-16',
    end: '2027-06-05',
  });
});

it.each(['1900-01-01', '1970-01-01', '2077-11-16', '2149-12-31'])(
  'converts %s, far from today, to Hijri and back',
  date => {
    expect(convertFromHijri(convertToHijri(date, 2), 2)).toBe(date);
  },
);
