import {undoLastChange} from '../../../src/store/commitChanges';
import {selectFastingStreak} from '../../../src/store/fasting/fastingSelectors';
import {
  deleteFastLog,
  saveFastLog,
} from '../../../src/store/fasting/fastingThunks';
import {savePrayerLog} from '../../../src/store/prayer/prayerThunks';
import {saveSettings} from '../../../src/store/settings/settingsThunks';
import {createTestStore} from '../../support/createTestServices';
import {buildCompleteDays, buildFastLog} from '../../support/recordBuilders';

it('joins two streaks with a fast saved between them', async () => {
  const {store} = await createTestStore({
    today: '2027-01-10',
    records: {
      fastLogs: [
        buildFastLog({date: '2027-01-08'}),
        buildFastLog({date: '2027-01-10'}),
      ],
    },
  });

  store.dispatch(saveFastLog(buildFastLog({date: '2027-01-09'})));

  expect(selectFastingStreak(store.getState()).current).toBe(3);
});

it('keeps one record for a date that is saved again', async () => {
  const fastLog = buildFastLog({date: '2027-01-10', status: 'fasted'});
  const {store, repository} = await createTestStore({
    records: {fastLogs: [fastLog]},
  });

  store.dispatch(saveFastLog({...fastLog, status: 'excused'}));

  expect(repository.readCollection('fastLogs')).toMatchObject([
    {date: '2027-01-10', status: 'excused'},
  ]);
});

describe('undoing a deletion', () => {
  const fastLog = buildFastLog({
    date: '2027-01-09',
    suhoorTime: '05:10',
    iftarTime: '17:40',
    note: 'Travelling',
  });

  async function createStoreAfterDeletion() {
    const services = await createTestStore({records: {fastLogs: [fastLog]}});
    services.store.dispatch(deleteFastLog('2027-01-09'));
    return services;
  }

  it('restores the record exactly', async () => {
    const {store, repository} = await createStoreAfterDeletion();

    store.dispatch(undoLastChange());

    expect(repository.readCollection('fastLogs')).toEqual([fastLog]);
  });

  it('is no longer possible after a later fast is saved', async () => {
    const {store, repository} = await createStoreAfterDeletion();
    store.dispatch(saveFastLog(buildFastLog({date: '2027-01-10'})));

    store.dispatch(undoLastChange());

    expect(repository.readCollection('fastLogs')).toMatchObject([
      {date: '2027-01-10'},
    ]);
  });

  it('stays possible after a write to another subject', async () => {
    const {store, repository} = await createStoreAfterDeletion();
    store.dispatch(savePrayerLog('2027-01-10', 'fajr', 'on_time'));

    store.dispatch(undoLastChange());

    expect(repository.readCollection('fastLogs')).toEqual([fastLog]);
  });

  it('can be repeated after it failed', async () => {
    const {store, repository, driver} = await createStoreAfterDeletion();
    driver.failsWrites = true;
    store.dispatch(undoLastChange());
    driver.failsWrites = false;

    store.dispatch(undoLastChange());

    expect(repository.readCollection('fastLogs')).toEqual([fastLog]);
  });
});

it('changes no stored record when the Hijri offset changes', async () => {
  const {store, repository} = await createTestStore({
    today: '2026-02-20',
    records: {
      fastLogs: [buildFastLog({date: '2026-02-18', kind: 'ramadan'})],
      prayerLogs: buildCompleteDays('2026-02-18'),
    },
  });
  const {fastLogs, prayerLogs} = repository.readAllRecords();

  store.dispatch(saveSettings({hijriOffset: -1}));

  expect(repository.readAllRecords()).toMatchObject({fastLogs, prayerLogs});
});
