import {
  selectCanContinueExcuse,
  selectMakeupPrayerCount,
  selectPrayerRates,
  selectRatesByPrayer,
  selectYesterdayUnsetCount,
} from '../../../src/store/prayer/prayerSelectors';
import {createTestStore} from '../../support/createTestServices';
import {
  buildCompleteDays,
  buildExcusedDays,
  buildPrayerLog,
} from '../../support/recordBuilders';

async function loadState(today, records) {
  const {store} = await createTestStore({today, records});
  return store.getState();
}

describe('selectPrayerRates', () => {
  it('has no rate without a log', async () => {
    const state = await loadState('2027-01-10', {});

    expect(selectPrayerRates(state)).toEqual({7: null, 30: null});
  });

  it('gives 60% for a first log of 3 prayers today', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [
        buildPrayerLog({date: '2027-01-10', prayer: 'fajr'}),
        buildPrayerLog({date: '2027-01-10', prayer: 'dhuhr'}),
        buildPrayerLog({date: '2027-01-10', prayer: 'asr', status: 'qada'}),
      ],
    });

    expect(selectPrayerRates(state)).toEqual({7: 60, 30: 60});
  });

  it('starts the window at a first log that is a night prayer', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [
        buildPrayerLog({date: '2027-01-09', prayer: 'witr'}),
        ...buildCompleteDays('2027-01-10'),
      ],
    });

    expect(selectPrayerRates(state)[7]).toBe(50);
  });

  it('rounds to the nearest whole percent', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: buildCompleteDays('2026-11-01', '2027-01-09'),
    });

    expect(selectPrayerRates(state)).toEqual({7: 86, 30: 97});
  });

  it('is 0% when every log is older than the window', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: buildCompleteDays('2026-12-11'),
    });

    expect(selectPrayerRates(state)).toEqual({7: 0, 30: 0});
  });

  it('gives 100% for 3 complete, 6 excused and 1 complete day', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [
        ...buildCompleteDays('2027-01-01', '2027-01-03'),
        ...buildCompleteDays('2027-01-10'),
      ],
      excusedDays: buildExcusedDays('2027-01-04', '2027-01-09'),
    });

    expect(selectPrayerRates(state)).toEqual({7: 100, 30: 100});
  });

  it('has no rate for a window that is wholly excused', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: buildCompleteDays('2027-01-03'),
      excusedDays: buildExcusedDays('2027-01-04', '2027-01-10'),
    });

    expect(selectPrayerRates(state)).toEqual({7: null, 30: 100});
  });

  it('has no rate while the first log is dated after today', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: buildCompleteDays('2027-01-11'),
    });

    expect(selectPrayerRates(state)).toEqual({7: null, 30: null});
  });
});

it('rates each fard prayer on its own', async () => {
  const state = await loadState('2027-01-10', {
    prayerLogs: [
      buildPrayerLog({date: '2027-01-09', prayer: 'fajr'}),
      buildPrayerLog({date: '2027-01-10', prayer: 'fajr', status: 'qada'}),
      buildPrayerLog({date: '2027-01-10', prayer: 'dhuhr'}),
      buildPrayerLog({date: '2027-01-10', prayer: 'asr', status: 'missed'}),
    ],
  });

  expect(selectRatesByPrayer(state)).toEqual([
    {prayer: 'fajr', rate: 100},
    {prayer: 'dhuhr', rate: 50},
    {prayer: 'asr', rate: 0},
    {prayer: 'maghrib', rate: 0},
    {prayer: 'isha', rate: 0},
  ]);
});

describe('selectMakeupPrayerCount', () => {
  it('counts missed fard prayers of any age', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [
        buildPrayerLog({date: '2019-05-01', status: 'missed'}),
        buildPrayerLog({date: '2027-01-10', status: 'missed'}),
      ],
    });

    expect(selectMakeupPrayerCount(state)).toBe(2);
  });

  it('leaves out night prayers, excused days and dates after today', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [
        buildPrayerLog({date: '2027-01-08', prayer: 'witr', status: 'missed'}),
        buildPrayerLog({date: '2027-01-09', status: 'missed'}),
        buildPrayerLog({date: '2027-01-11', status: 'missed'}),
      ],
      excusedDays: buildExcusedDays('2027-01-09'),
    });

    expect(selectMakeupPrayerCount(state)).toBe(0);
  });
});

describe('selectYesterdayUnsetCount', () => {
  it('counts the fard prayers that have no log', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [buildPrayerLog({date: '2027-01-09', status: 'missed'})],
    });

    expect(selectYesterdayUnsetCount(state)).toBe(4);
  });

  it('is 0 when yesterday precedes the first log', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [buildPrayerLog({date: '2027-01-10'})],
    });

    expect(selectYesterdayUnsetCount(state)).toBe(0);
  });

  it('is 0 when yesterday is excused', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: buildCompleteDays('2027-01-08'),
      excusedDays: buildExcusedDays('2027-01-09'),
    });

    expect(selectYesterdayUnsetCount(state)).toBe(0);
  });
});

describe('selectCanContinueExcuse', () => {
  it.each([
    ['2027-01-09', false],
    ['2027-01-10', true],
    ['2027-01-11', false],
  ])('on %s, with 2027-01-09 excused, is %s', async (today, canContinue) => {
    const state = await loadState(today, {
      excusedDays: buildExcusedDays('2027-01-08', '2027-01-09'),
    });

    expect(selectCanContinueExcuse(state)).toBe(canContinue);
  });

  it('is false once a fard prayer is prayed today', async () => {
    const state = await loadState('2027-01-10', {
      prayerLogs: [buildPrayerLog({date: '2027-01-10'})],
      excusedDays: buildExcusedDays('2027-01-09'),
    });

    expect(selectCanContinueExcuse(state)).toBe(false);
  });
});
