import {Buffer} from 'node:buffer';
import {createTestServices} from '../../support/createTestServices';
import {
  buildGoal,
  buildJournalEntry,
  buildPrayerLog,
  buildReadingLog,
} from '../../support/recordBuilders';

function readFileText(database) {
  return Buffer.from(database.export()).toString('latin1');
}

describe('applyChanges', () => {
  it('keeps one log for a date and prayer', async () => {
    const {repository} = await createTestServices({
      records: {
        prayerLogs: [buildPrayerLog({prayer: 'asr', status: 'missed'})],
      },
    });

    repository.applyChanges([
      {
        collection: 'prayerLogs',
        previous: null,
        next: buildPrayerLog({prayer: 'asr', status: 'qada'}),
      },
    ]);

    expect(repository.readCollection('prayerLogs')).toMatchObject([
      {status: 'qada'},
    ]);
  });

  it('rolls back earlier changes when a reading has an unknown cycle', async () => {
    const {repository} = await createTestServices();

    expect(() =>
      repository.applyChanges([
        {collection: 'goals', previous: null, next: buildGoal()},
        {
          collection: 'readingLogs',
          previous: null,
          next: buildReadingLog({cycleId: 'unknown'}),
        },
      ]),
    ).toThrow('FOREIGN KEY');
    expect(repository.readCollection('goals')).toEqual([]);
  });
});

describe('the database file', () => {
  const entry = buildJournalEntry({body: 'A private sentence. '.repeat(500)});

  it('holds the text of a stored entry', async () => {
    const {database} = await createTestServices({
      records: {journalEntries: [entry]},
    });

    expect(readFileText(database)).toContain('A private sentence');
  });

  it('holds no text of a deleted entry', async () => {
    const {database, repository} = await createTestServices({
      records: {journalEntries: [entry]},
    });

    repository.applyChanges([
      {collection: 'journalEntries', previous: entry, next: null},
    ]);

    expect(readFileText(database)).not.toContain('A private sentence');
  });

  it('holds no text of an entry after an erase', async () => {
    const {database, repository} = await createTestServices({
      records: {journalEntries: [entry]},
    });

    repository.eraseDatabase();

    expect(readFileText(database)).not.toContain('A private sentence');
  });

  it('stores records and reopens after an erase', async () => {
    const {repository, openRepository} = await createTestServices();
    repository.eraseDatabase();

    repository.applyChanges([
      {collection: 'goals', previous: null, next: buildGoal({title: 'After'})},
    ]);

    expect((await openRepository()).readCollection('goals')).toMatchObject([
      {title: 'After'},
    ]);
  });
});
