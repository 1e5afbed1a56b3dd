import {buildSampleRecords} from '../../../dev/sampleData/buildSampleRecords';
import {createDraft} from '../../../src/model/journal/journalEntry';
import {parseBackup} from '../../../src/model/backup/parseBackup';
import {
  eraseAllData,
  exportBackup,
  importBackup,
} from '../../../src/store/backup/backupThunks';
import sample from '../../fixtures/backupVersion1.json';
import {createTestStore} from '../../support/createTestServices';
import {buildPrayerLog} from '../../support/recordBuilders';

async function exportContent({store, backupFiles}) {
  await store.dispatch(exportBackup());
  return [...backupFiles.cachedFiles.values()].at(-1);
}

it('names the file after today', async () => {
  const {store, backupFiles} = await createTestStore({today: '2027-01-10'});

  await store.dispatch(exportBackup());

  expect([...backupFiles.cachedFiles.keys()]).toEqual([
    'thabat-backup-2027-01-10.json',
  ]);
});

it('exports an imported version 1 backup with every field as it was', async () => {
  const services = await createTestStore({timestamp: '2027-02-10T18:30:00Z'});
  services.store.dispatch(
    importBackup(parseBackup(JSON.stringify(sample)).backup, true),
  );

  const {prayerLogs, ...sections} = JSON.parse(await exportContent(services));

  expect({...sections, prayerLogs: new Set(prayerLogs)}).toEqual({
    ...sample,
    prayerLogs: new Set(sample.prayerLogs),
  });
});

it('leaves the draft out of the file', async () => {
  const services = await createTestStore({
    records: {
      journalDraft: [{...createDraft(null, '2027-01-10'), body: 'Unfinished'}],
    },
  });

  expect(await exportContent(services)).not.toContain('Unfinished');
});

it('exports and imports a record that is dated after today', async () => {
  const services = await createTestStore({
    today: '2027-01-10',
    records: {prayerLogs: [buildPrayerLog({date: '2027-01-11'})]},
  });

  const {backup} = parseBackup(await exportContent(services));
  services.store.dispatch(importBackup(backup, true));

  expect(services.repository.readCollection('prayerLogs')).toMatchObject([
    {date: '2027-01-11'},
  ]);
});

it('records the date of a shared export', async () => {
  const {store, repository} = await createTestStore({today: '2027-01-10'});

  await store.dispatch(exportBackup());

  expect(repository.readCollection('lastExport')).toEqual([
    {date: '2027-01-10'},
  ]);
});

it('keeps the earlier date when the share sheet is cancelled', async () => {
  const {store, repository, backupFiles} = await createTestStore({
    records: {lastExport: [{date: '2026-12-01'}]},
  });
  backupFiles.shareResult = 'cancelled';

  await store.dispatch(exportBackup());

  expect(repository.readCollection('lastExport')).toEqual([
    {date: '2026-12-01'},
  ]);
});

it('shares no partial file when a read fails', async () => {
  const {store, driver, backupFiles} = await createTestStore();
  driver.failsReads = true;

  expect(await store.dispatch(exportBackup())).toBe('failed');
  expect(backupFiles.cachedFiles.size).toBe(0);
});

it.each(['en', 'ur', 'ar'])(
  'exports the %s sample data as a valid backup',
  async language => {
    const services = await createTestStore({
      today: '2027-02-19',
      records: buildSampleRecords({
        today: '2027-02-19',
        dayCount: 400,
        language,
      }),
    });

    expect(
      parseBackup(await exportContent(services)).rejection,
    ).toBeUndefined();
  },
);

it('returns every field of ten years after export, erase and import', async () => {
  const services = await createTestStore({
    today: '2027-01-10',
    records: buildSampleRecords({
      today: '2027-01-10',
      dayCount: 3650,
      hasDailyTaraweeh: true,
    }),
  });
  const {store, repository} = services;
  const originalRecords = repository.readAllRecords();

  const content = await exportContent(services);
  await store.dispatch(eraseAllData());
  store.dispatch(importBackup(parseBackup(content).backup, true));

  expect(repository.readAllRecords()).toEqual(originalRecords);
});
