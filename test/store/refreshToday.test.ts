import {selectPrayerStreak} from '../../src/store/prayer/prayerSelectors';
import {refreshToday} from '../../src/store/refreshToday';
import {selectToday} from '../../src/store/todaySlice';
import {createTestStore} from '../support/createTestServices';
import {buildCompleteDays, buildFastLog} from '../support/recordBuilders';

it('follows the clock past midnight', async () => {
  const {store, clock} = await createTestStore({
    timestamp: '2027-01-10T23:59:59Z',
  });
  clock.timestamp = '2027-01-11T00:00:00Z';

  store.dispatch(refreshToday());

  expect(selectToday(store.getState())).toBe('2027-01-11');
});

it('leaves the state alone within the same day', async () => {
  const {store, clock} = await createTestStore({
    timestamp: '2027-01-10T00:00:00Z',
  });
  const previousState = store.getState();
  clock.timestamp = '2027-01-10T23:59:59Z';

  store.dispatch(refreshToday());

  expect(store.getState()).toBe(previousState);
});

describe('after a move from Karachi to Los Angeles at 02:00 on 11 January', () => {
  async function createStoreAfterMove() {
    const services = await createTestStore({
      timestamp: '2027-01-11T02:00:00+05:00',
      timeZone: 'Asia/Karachi',
      records: {
        prayerLogs: buildCompleteDays('2027-01-10', '2027-01-11'),
        fastLogs: [buildFastLog({date: '2027-01-11'})],
      },
    });
    const previousRecords = services.repository.readAllRecords();
    services.clock.timeZone = 'America/Los_Angeles';
    services.store.dispatch(refreshToday());
    return {...services, previousRecords};
  }

  it('returns to 10 January', async () => {
    const {store} = await createStoreAfterMove();

    expect(selectToday(store.getState())).toBe('2027-01-10');
  });

  it('stores the new time zone', async () => {
    const {repository} = await createStoreAfterMove();

    expect(repository.readCollection('settings')).toMatchObject([
      {timeZone: 'America/Los_Angeles'},
    ]);
  });

  it('changes no stored date', async () => {
    const {repository, previousRecords} = await createStoreAfterMove();

    expect(repository.readAllRecords()).toMatchObject({
      prayerLogs: previousRecords.prayerLogs,
      fastLogs: previousRecords.fastLogs,
    });
  });

  it('does not count the logs of 11 January yet', async () => {
    const {store} = await createStoreAfterMove();

    expect(selectPrayerStreak(store.getState()).current).toBe(1);
  });

  it('counts the logs of 11 January once that date arrives', async () => {
    const {store, clock} = await createStoreAfterMove();
    clock.timestamp = '2027-01-11T00:00:00-08:00';

    store.dispatch(refreshToday());

    expect(selectPrayerStreak(store.getState()).current).toBe(2);
  });
});
