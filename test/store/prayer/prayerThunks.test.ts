import {undoLastChange} from '../../../src/store/commitChanges';
import {
  selectMakeupPrayerCount,
  selectPrayerRates,
  selectRecentDayStatuses,
} from '../../../src/store/prayer/prayerSelectors';
import {
  cyclePrayerStatus,
  deletePrayerLog,
  makeUpPrayer,
  markRemainingPrayers,
  savePrayerLog,
} from '../../../src/store/prayer/prayerThunks';
import {createTestStore} from '../../support/createTestServices';
import {buildCompleteDays, buildPrayerLog} from '../../support/recordBuilders';

describe('cyclePrayerStatus', () => {
  it('stores on time, qada, missed and then no row', async () => {
    const {store, repository} = await createTestStore({today: '2027-01-10'});

    const storedStatuses = [1, 2, 3, 4].map(() => {
      store.dispatch(cyclePrayerStatus('2027-01-10', 'fajr'));
      return repository.readCollection('prayerLogs').map(log => log.status);
    });

    expect(storedStatuses).toEqual([['on_time'], ['qada'], ['missed'], []]);
  });

  it('leaves the status when the write fails', async () => {
    const {store, driver} = await createTestStore({
      today: '2027-01-10',
      records: {prayerLogs: [buildPrayerLog({date: '2027-01-10'})]},
    });
    driver.failsWrites = true;

    store.dispatch(cyclePrayerStatus('2027-01-10', 'fajr'));

    expect(selectRecentDayStatuses(store.getState(), '2027-01-10')).toEqual({
      fajr: 'on_time',
    });
  });
});

it('updates a log of any age in place, with the current time', async () => {
  const {store, repository} = await createTestStore({
    timestamp: '2027-01-10T15:00:00Z',
    records: {prayerLogs: [buildPrayerLog({id: 'log-1', date: '2020-03-01'})]},
  });

  store.dispatch(savePrayerLog('2020-03-01', 'fajr', 'missed'));

  expect(repository.readCollection('prayerLogs')).toEqual([
    {
      id: 'log-1',
      date: '2020-03-01',
      prayer: 'fajr',
      status: 'missed',
      updatedAt: '2027-01-10T15:00:00.000Z',
    },
  ]);
});

describe('deletePrayerLog', () => {
  it('is undone exactly', async () => {
    const log = buildPrayerLog({date: '2027-01-09', status: 'qada'});
    const {store, repository} = await createTestStore({
      timestamp: '2027-01-10T15:00:00Z',
      records: {prayerLogs: [log]},
    });
    store.dispatch(deletePrayerLog('2027-01-09', 'fajr'));

    store.dispatch(undoLastChange());

    expect(repository.readCollection('prayerLogs')).toEqual([log]);
  });

  it('moves the start of the rate window when it deletes the first log', async () => {
    const {store} = await createTestStore({
      today: '2027-01-10',
      records: {
        prayerLogs: [
          buildPrayerLog({date: '2027-01-05'}),
          ...buildCompleteDays('2027-01-10'),
        ],
      },
    });

    store.dispatch(deletePrayerLog('2027-01-05', 'fajr'));

    expect(selectPrayerRates(store.getState())[7]).toBe(100);
  });
});

describe('markRemainingPrayers', () => {
  const missedAsr = buildPrayerLog({
    date: '2027-01-10',
    prayer: 'asr',
    status: 'missed',
  });

  it('sets only the unset fard prayers to on time', async () => {
    const {store} = await createTestStore({records: {prayerLogs: [missedAsr]}});

    store.dispatch(markRemainingPrayers('2027-01-10'));

    expect(selectRecentDayStatuses(store.getState(), '2027-01-10')).toEqual({
      fajr: 'on_time',
      dhuhr: 'on_time',
      asr: 'missed',
      maghrib: 'on_time',
      isha: 'on_time',
    });
  });

  it('is undone in one step', async () => {
    const {store, repository} = await createTestStore({
      records: {prayerLogs: [missedAsr]},
    });
    store.dispatch(markRemainingPrayers('2027-01-10'));

    store.dispatch(undoLastChange());

    expect(repository.readCollection('prayerLogs')).toEqual([missedAsr]);
  });

  it('stores none of the prayers when the write fails', async () => {
    const {store, repository, driver} = await createTestStore();
    driver.failsWrites = true;

    store.dispatch(markRemainingPrayers('2027-01-10'));

    expect(repository.readCollection('prayerLogs')).toEqual([]);
  });
});

describe('makeUpPrayer', () => {
  const oldLog = buildPrayerLog({date: '2019-05-01', status: 'missed'});

  it('makes a missed prayer of any age qada', async () => {
    const {store, repository} = await createTestStore({
      records: {prayerLogs: [oldLog]},
    });

    store.dispatch(makeUpPrayer(oldLog));

    expect(repository.readCollection('prayerLogs')).toMatchObject([
      {date: '2019-05-01', status: 'qada'},
    ]);
  });

  it('counts the prayer as owed again after undo', async () => {
    const {store} = await createTestStore({records: {prayerLogs: [oldLog]}});
    store.dispatch(makeUpPrayer(oldLog));

    store.dispatch(undoLastChange());

    expect(selectMakeupPrayerCount(store.getState())).toBe(1);
  });
});
