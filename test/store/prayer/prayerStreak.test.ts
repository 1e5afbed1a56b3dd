import {selectPrayerStreak} from '../../../src/store/prayer/prayerSelectors';
import {savePrayerLog} from '../../../src/store/prayer/prayerThunks';
import {createTestStore} from '../../support/createTestServices';
import {
  buildCompleteDays,
  buildExcusedDays,
  buildPrayerLog,
} from '../../support/recordBuilders';

async function loadStreak(today, records) {
  const {store} = await createTestStore({today, records});
  return selectPrayerStreak(store.getState());
}

it('is 0 without a log', async () => {
  expect(await loadStreak('2027-01-10', {})).toEqual({current: 0, best: 0});
});

it('includes today once today is complete', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: buildCompleteDays('2027-01-08', '2027-01-10'),
  });

  expect(streak.current).toBe(3);
});

it("keeps yesterday's streak when a prayer is missed today", async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: [
      ...buildCompleteDays('2027-01-08', '2027-01-09'),
      buildPrayerLog({date: '2027-01-10', status: 'missed'}),
    ],
  });

  expect(streak.current).toBe(2);
});

it('ends at a past day without logs, and keeps the best streak', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: buildCompleteDays('2027-01-05', '2027-01-08'),
  });

  expect(streak).toEqual({current: 0, best: 4});
});

it('does not let a night prayer stand in for a fard prayer', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: ['fajr', 'dhuhr', 'asr', 'maghrib', 'witr'].map(prayer =>
      buildPrayerLog({date: '2027-01-10', prayer}),
    ),
  });

  expect(streak.current).toBe(0);
});

it('is not broken by a missed night prayer', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: [
      ...buildCompleteDays('2027-01-09', '2027-01-10'),
      buildPrayerLog({date: '2027-01-09', prayer: 'witr', status: 'missed'}),
    ],
  });

  expect(streak.current).toBe(2);
});

describe('five days whose third has Asr missed', () => {
  const options = {
    today: '2027-01-10',
    records: {
      prayerLogs: buildCompleteDays('2027-01-06', '2027-01-10').map(log =>
        log.date === '2027-01-08' && log.prayer === 'asr'
          ? {...log, status: 'missed'}
          : log,
      ),
    },
  };

  it('give a streak of 2', async () => {
    const {store} = await createTestStore(options);

    expect(selectPrayerStreak(store.getState()).current).toBe(2);
  });

  it('give a streak of 5 once that Asr is qada', async () => {
    const {store} = await createTestStore(options);

    store.dispatch(savePrayerLog('2027-01-08', 'asr', 'qada'));

    expect(selectPrayerStreak(store.getState()).current).toBe(5);
  });
});

it('gives 4 for 3 complete, 6 excused and 1 complete day', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: [
      ...buildCompleteDays('2027-01-01', '2027-01-03'),
      ...buildCompleteDays('2027-01-10'),
    ],
    excusedDays: buildExcusedDays('2027-01-04', '2027-01-09'),
  });

  expect(streak).toEqual({current: 4, best: 4});
});

it('is not extended by an excused day that is complete', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: buildCompleteDays('2027-01-08', '2027-01-10'),
    excusedDays: buildExcusedDays('2027-01-09'),
  });

  expect(streak.current).toBe(2);
});

it('ends at an unlogged day after excused days', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: buildCompleteDays('2027-01-05', '2027-01-06'),
    excusedDays: buildExcusedDays('2027-01-07', '2027-01-08'),
  });

  expect(streak.current).toBe(0);
});

it('ignores a complete day dated after today', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: buildCompleteDays('2027-01-10', '2027-01-11'),
  });

  expect(streak).toEqual({current: 1, best: 1});
});

it('gives 3650 for 3,650 complete days', async () => {
  const streak = await loadStreak('2027-01-10', {
    prayerLogs: buildCompleteDays('2017-01-13', '2027-01-10'),
  });

  expect(streak).toEqual({current: 3650, best: 3650});
});

it('is 3 at 00:30 in Cairo on the day after the clocks changed', async () => {
  const {store} = await createTestStore({
    timestamp: '2026-04-25T00:30:00+03:00',
    timeZone: 'Africa/Cairo',
    records: {prayerLogs: buildCompleteDays('2026-04-22', '2026-04-24')},
  });

  expect(selectPrayerStreak(store.getState()).current).toBe(3);
});
