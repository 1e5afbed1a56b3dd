import {
  countDaysUntilRamadan,
  getComingRamadanEnd,
  isNearRamadanBoundary,
  isRamadanEve,
} from '../../../src/model/fasting/ramadanDates';
import {listDates} from '../../../src/utils/localDate';

const DATES_AROUND_RAMADAN = listDates({
  start: '2027-02-01',
  end: '2027-03-15',
});

it("takes only the last day of Sha'ban as the eve of Ramadan", () => {
  expect(DATES_AROUND_RAMADAN.filter(date => isRamadanEve(date, 0))).toEqual([
    '2027-02-07',
  ]);
});

it("is near a boundary within a day of Ramadan's first and last day", () => {
  expect(
    DATES_AROUND_RAMADAN.filter(date => isNearRamadanBoundary(date, 0)),
  ).toEqual([
    '2027-02-07',
    '2027-02-08',
    '2027-02-09',
    '2027-03-07',
    '2027-03-08',
    '2027-03-09',
  ]);
});

it.each([
  ['2027-01-10', 0, 29],
  ['2027-02-07', 0, 1],
  ['2027-02-07', -1, 2],
  ['2027-03-09', 0, 325],
])('counts from %s with offset %i: %i days', (date, offset, dayCount) => {
  expect(countDaysUntilRamadan(date, offset)).toBe(dayCount);
});

it.each([
  ['2027-01-10', '2027-03-08'],
  ['2027-03-08', '2027-03-08'],
  ['2027-03-09', '2028-02-25'],
])('ends the Ramadan coming on %s on %s', (date, expectedDate) => {
  expect(getComingRamadanEnd(date, 0)).toBe(expectedDate);
});
