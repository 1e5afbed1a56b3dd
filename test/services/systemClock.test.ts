import {systemClock} from '../../src/services/systemClock';

beforeEach(() => {
  jest.useFakeTimers();
});

it('keeps the date until the last millisecond of the local day', () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59, 999));

  expect(systemClock.getToday()).toBe('2027-01-10');
});

it('changes the date at local midnight', () => {
  jest.setSystemTime(new Date(2027, 0, 11, 0, 0, 0, 0));

  expect(systemClock.getToday()).toBe('2027-01-11');
});

it('gives the timestamp in UTC', () => {
  jest.setSystemTime(new Date('2027-01-10T05:30:00+05:00'));

  expect(systemClock.getTimestamp()).toBe('2027-01-10T00:30:00.000Z');
});

it('names the time zone in which the local time is kept', () => {
  const localTime = new Date(2027, 0, 10, 17, 45);

  const text = localTime.toLocaleTimeString('en-GB', {
    timeZone: systemClock.getTimeZone(),
  });

  expect(text).toBe('17:45:00');
});
