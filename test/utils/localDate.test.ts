import {
  countDaysBetween,
  getDateOfInstant,
  getMonthRange,
  getTrailingRange,
  getWeekday,
  isLocalDate,
  listDates,
  listWeeks,
  parseFormattedDate,
  shiftDate,
} from '../../src/utils/localDate';

describe('isLocalDate', () => {
  it.each(['2027-01-10', '2028-02-29', '1900-01-01', '2149-12-31'])(
    'accepts %s',
    text => {
      expect(isLocalDate(text)).toBe(true);
    },
  );

  it.each([
    '',
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-1-10',
    '2027-01-10T00:00',
    '٢٠٢٧-٠١-١٠',
    '1899-12-31',
    '2150-01-01',
  ])('rejects "%s"', text => {
    expect(isLocalDate(text)).toBe(false);
  });
});

describe('day arithmetic', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2026-03-08', 1, '2026-03-09'],
    ['2026-11-01', 1, '2026-11-02'],
    ['2026-04-25', -1, '2026-04-24'],
  ])('shifts %s by %i to %s', (date, dayCount, expectedDate) => {
    expect(shiftDate(date, dayCount)).toBe(expectedDate);
  });

  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2026-03-01', '2026-05-01')).toBe(61);
  });

  it("lists each date once across Cairo's skipped midnight", () => {
    expect(listDates({start: '2026-04-23', end: '2026-04-25'})).toEqual([
      '2026-04-23',
      '2026-04-24',
      '2026-04-25',
    ]);
  });

  it('includes the end date in a trailing range', () => {
    expect(getTrailingRange('2027-01-03', 7)).toEqual({
      start: '2026-12-28',
      end: '2027-01-03',
    });
  });

  it('gives Thursday 2026-02-19 the weekday 4', () => {
    expect(getWeekday('2026-02-19')).toBe(4);
  });
});

describe('getMonthRange', () => {
  it('does not skip February when stepping from 31 January', () => {
    expect(getMonthRange('2028-01-31', 1)).toEqual({
      start: '2028-02-01',
      end: '2028-02-29',
    });
  });

  it('steps back into the previous year', () => {
    expect(getMonthRange('2027-01-10', -1)).toEqual({
      start: '2026-12-01',
      end: '2026-12-31',
    });
  });
});

describe('listWeeks', () => {
  it('adds no week to a month of exactly four weeks', () => {
    const weeks = listWeeks({start: '2027-02-01', end: '2027-02-28'}, 1);

    expect(weeks.map(week => week[0])).toEqual([
      '2027-02-01',
      '2027-02-08',
      '2027-02-15',
      '2027-02-22',
    ]);
  });

  it('pads the range to whole weeks that start on Saturday', () => {
    const dates = listWeeks({start: '2027-02-01', end: '2027-02-28'}, 6).flat();

    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-30', '2027-03-05']);
  });
});

describe('getDateOfInstant', () => {
  it.each([
    ['2027-01-10T07:59:59Z', 'America/Los_Angeles', '2027-01-09'],
    ['2027-01-10T08:00:00Z', 'America/Los_Angeles', '2027-01-10'],
    ['2027-01-10T10:00:00Z', 'Pacific/Kiritimati', '2027-01-11'],
    ['2026-04-23T22:00:00Z', 'Africa/Cairo', '2026-04-24'],
  ])('reads %s in %s as %s', (timestamp, timeZone, expectedDate) => {
    expect(getDateOfInstant(new Date(timestamp), timeZone)).toBe(expectedDate);
  });
});

describe('parseFormattedDate', () => {
  it('ignores the era', () => {
    expect(parseFormattedDate('9/5/1448 AH')).toEqual({
      year: 1448,
      month: 9,
      day: 5,
    });
  });

  it('throws on a date that is not numeric', () => {
    expect(() => parseFormattedDate('Ramadan 5, 1448')).toThrow(
      'Expected month, day and year in text "Ramadan 5, 1448"',
    );
  });
});
