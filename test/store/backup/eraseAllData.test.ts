import {buildSampleRecords} from '../../../dev/sampleData/buildSampleRecords';
import {createDraft} from '../../../src/model/journal/journalEntry';
import {
  eraseAllData,
  exportBackup,
} from '../../../src/store/backup/backupThunks';
import {deleteJournalEntry} from '../../../src/store/journal/journalThunks';
import {createTestStore} from '../../support/createTestServices';
import {buildJournalEntry} from '../../support/recordBuilders';

it('empties every table, with the draft and the last export date', async () => {
  const {store, repository} = await createTestStore({
    records: {
      ...buildSampleRecords({today: '2027-01-10', dayCount: 60}),
      journalDraft: [createDraft(null, '2027-01-10')],
      lastExport: [{date: '2027-01-09'}],
    },
  });

  await store.dispatch(eraseAllData());

  expect(Object.values(repository.readAllRecords()).flat()).toEqual([]);
});

it("returns the store to first launch in the device's language", async () => {
  const {store} = await createTestStore({
    deviceLocale: 'ur-PK',
    settings: {language: 'ar', journalLock: true},
  });

  await store.dispatch(eraseAllData());

  expect(store.getState().settings).toMatchObject({
    onboarded: false,
    language: 'ur',
    journalLock: false,
  });
});

it('deletes an exported file from the cache', async () => {
  const {store, backupFiles} = await createTestStore();
  await store.dispatch(exportBackup());

  await store.dispatch(eraseAllData());

  expect(backupFiles.cachedFiles.size).toBe(0);
});

it('ends the undo offer', async () => {
  const entry = buildJournalEntry();
  const {store} = await createTestStore({records: {journalEntries: [entry]}});
  store.dispatch(deleteJournalEntry(entry));

  await store.dispatch(eraseAllData());

  expect(store.getState().feedback.undoOffer).toBeNull();
});

it('keeps the records when the cache cannot be emptied', async () => {
  const {store, repository, backupFiles} = await createTestStore({
    records: {journalEntries: [buildJournalEntry()]},
  });
  jest
    .spyOn(backupFiles, 'deleteCachedFiles')
    .mockRejectedValue(new Error('EACCES'));

  expect(await store.dispatch(eraseAllData())).toBe(false);
  expect(repository.readCollection('journalEntries')).toHaveLength(1);
});

it('keeps the records when the write fails', async () => {
  const {store, repository, driver} = await createTestStore({
    records: {journalEntries: [buildJournalEntry()]},
  });
  driver.failsWrites = true;

  expect(await store.dispatch(eraseAllData())).toBe(false);
  expect(repository.readCollection('journalEntries')).toHaveLength(1);
});
