import {
  countPrayedFard,
  getNextStatus,
  listUnsetFardPrayers,
} from '../../../src/model/prayer/prayerLog';

it.each([
  [undefined, 'on_time'],
  ['on_time', 'qada'],
  ['qada', 'missed'],
  ['missed', undefined],
])('cycles from %s to %s', (status, expectedStatus) => {
  expect(getNextStatus(status)).toBe(expectedStatus);
});

it('counts on-time and qada fard prayers as prayed', () => {
  expect(
    countPrayedFard({
      fajr: 'on_time',
      dhuhr: 'qada',
      asr: 'missed',
      witr: 'on_time',
    }),
  ).toBe(2);
});

it('does not list a missed prayer as unset', () => {
  expect(listUnsetFardPrayers({fajr: 'missed', asr: 'qada'})).toEqual([
    'dhuhr',
    'maghrib',
    'isha',
  ]);
});
