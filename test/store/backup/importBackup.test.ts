import {createDraft} from '../../../src/model/journal/journalEntry';
import {importBackup, pickBackup} from '../../../src/store/backup/backupThunks';
import {deleteJournalEntry} from '../../../src/store/journal/journalThunks';
import sample from '../../fixtures/backupVersion1.json';
import {createTestStore} from '../../support/createTestServices';
import {
  buildGoal,
  buildJournalEntry,
  buildQuranCycle,
} from '../../support/recordBuilders';

function buildBackup(settings) {
  return {...sample, settings: {...sample.settings, ...settings}};
}

describe('pickBackup', () => {
  it('resolves null when the picker is cancelled', async () => {
    const {store, backupFiles} = await createTestStore();
    backupFiles.pickResult = {status: 'cancelled'};

    expect(await store.dispatch(pickBackup())).toBeNull();
  });

  it('has the file service refuse a file over 100 MB', async () => {
    const {store, backupFiles} = await createTestStore();
    jest
      .spyOn(backupFiles, 'pickFile')
      .mockResolvedValue({status: 'too_large'});

    expect(await store.dispatch(pickBackup())).toEqual({
      rejection: {cause: 'tooLarge'},
    });
    expect(backupFiles.pickFile).toHaveBeenCalledWith(100_000_000);
  });

  it('rejects a file that cannot be read', async () => {
    const {store, backupFiles} = await createTestStore();
    jest
      .spyOn(backupFiles, 'pickFile')
      .mockRejectedValue(new Error('Invalid UTF-8'));

    expect(await store.dispatch(pickBackup())).toEqual({
      rejection: {cause: 'unreadable'},
    });
  });
});

describe('importBackup', () => {
  it('replaces the current records in the database and the store', async () => {
    const {store, repository} = await createTestStore({
      records: {goals: [buildGoal({id: 'current-goal'})]},
    });

    store.dispatch(importBackup(sample, true));

    expect(repository.readCollection('goals')).toMatchObject([{id: 'goal-1'}]);
    expect(store.getState().goals).toMatchObject([{id: 'goal-1'}]);
  });

  it("keeps the file's order of cycles, whatever their ids and dates", async () => {
    const {store} = await createTestStore();
    const quranCycles = [
      buildQuranCycle({id: 'cycle-2', startedAt: '2027-01-10'}),
      buildQuranCycle({id: 'cycle-1', startedAt: '2027-01-09'}),
    ];

    store.dispatch(importBackup({...sample, quranCycles}, true));

    expect(store.getState().quran.cycles).toMatchObject([
      {id: 'cycle-2'},
      {id: 'cycle-1'},
    ]);
  });

  it.each([
    {deviceLock: true, fileLock: false, canLock: true, expected: true},
    {deviceLock: true, fileLock: false, canLock: false, expected: true},
    {deviceLock: false, fileLock: true, canLock: true, expected: true},
    {deviceLock: false, fileLock: true, canLock: false, expected: false},
    {deviceLock: false, fileLock: false, canLock: true, expected: false},
  ])(
    'sets the lock to $expected for device $deviceLock, file $fileLock and canLock $canLock',
    async ({deviceLock, fileLock, canLock, expected}) => {
      const {store} = await createTestStore({
        settings: {journalLock: deviceLock},
      });

      store.dispatch(
        importBackup(buildBackup({journalLock: fileLock}), canLock),
      );

      expect(store.getState().settings.journalLock).toBe(expected);
    },
  );

  it('never returns to first launch', async () => {
    const {store} = await createTestStore();

    store.dispatch(importBackup(buildBackup({onboarded: false}), true));

    expect(store.getState().settings.onboarded).toBe(true);
  });

  it("keeps the device's last export date", async () => {
    const {store, repository} = await createTestStore({
      records: {lastExport: [{date: '2026-12-01'}]},
    });

    store.dispatch(importBackup(sample, true));

    expect(repository.readCollection('lastExport')).toEqual([
      {date: '2026-12-01'},
    ]);
  });

  it('drops the draft of a replaced entry', async () => {
    const entry = buildJournalEntry();
    const {store, repository} = await createTestStore({
      records: {
        journalEntries: [entry],
        journalDraft: [createDraft(entry, '2027-01-10')],
      },
    });

    store.dispatch(importBackup(sample, true));

    expect(repository.readCollection('journalDraft')).toEqual([]);
  });

  it('ends the undo offer', async () => {
    const entry = buildJournalEntry();
    const {store} = await createTestStore({records: {journalEntries: [entry]}});
    store.dispatch(deleteJournalEntry(entry));

    store.dispatch(importBackup(sample, true));

    expect(store.getState().feedback.undoOffer).toBeNull();
  });

  it('changes nothing when the write fails halfway', async () => {
    const {store, repository, database} = await createTestStore({
      records: {goals: [buildGoal()], journalEntries: [buildJournalEntry()]},
    });
    const originalRecords = repository.readAllRecords();
    database.run(
      "CREATE TRIGGER failInsert BEFORE INSERT ON readingLogs BEGIN SELECT RAISE(ABORT, 'Disk full'); END",
    );

    expect(store.dispatch(importBackup(sample, true))).toBe(false);
    expect(repository.readAllRecords()).toEqual(originalRecords);
  });
});
