import {readFileSync} from 'node:fs';
import {createFaultyDriver} from '../../../dev/fakes/createFaultyDriver';
import {createSqlJsDriver} from '../../../dev/fakes/createSqlJsDriver';
import {createSqlRepository} from '../../../src/services/db/createSqlRepository';
import {NewerDatabaseError} from '../../../src/services/db/schemaMigrations';
import sample from '../../fixtures/backupVersion1.json';
import {openTestDatabase} from '../../support/createTestServices';

async function openVersion1Database() {
  const database = await openTestDatabase();
  database.exec(
    readFileSync(
      require.resolve('../../fixtures/databaseVersion1.sql'),
      'utf8',
    ),
  );
  return database;
}

function readSchema(database) {
  return createSqlJsDriver(database)
    .execute(
      'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name',
    )
    .map(row => row.sql.replace(/\s+/g, ' '));
}

it('opens a version 1 database with every record', async () => {
  const repository = createSqlRepository(
    createSqlJsDriver(await openVersion1Database()),
  );

  const records = repository.readAllRecords();

  expect({...records, prayerLogs: new Set(records.prayerLogs)}).toEqual({
    settings: [sample.settings],
    lastExport: [{date: '2027-02-10'}],
    prayerLogs: new Set(sample.prayerLogs),
    excusedDays: sample.excusedDays,
    fastLogs: sample.fastLogs,
    quranCycles: sample.quranCycles,
    paraProgress: sample.paraProgress,
    readingLogs: sample.readingLogs,
    quranGoal: [sample.quranGoal],
    journalEntries: sample.journalEntries,
    journalDraft: [
      {
        entryId: null,
        date: '2027-02-10',
        category: 'gratitude',
        title: '',
        body: 'Not saved yet',
      },
    ],
    goals: sample.goals,
    charityRecords: sample.charityRecords,
  });
});

it('gives a version 1 database the schema of a new one', async () => {
  const existingDatabase = await openVersion1Database();
  const newDatabase = await openTestDatabase();

  createSqlRepository(createSqlJsDriver(existingDatabase));
  createSqlRepository(createSqlJsDriver(newDatabase));

  expect(readSchema(existingDatabase)).toEqual(readSchema(newDatabase));
});

it('refuses a newer database and leaves its bytes untouched', async () => {
  const database = await openVersion1Database();
  database.run('PRAGMA user_version = 99');
  const originalBytes = database.export();

  expect(() => createSqlRepository(createSqlJsDriver(database))).toThrow(
    NewerDatabaseError,
  );
  expect(database.export()).toEqual(originalBytes);
});

it('refuses a file that is not a database', async () => {
  const database = await openTestDatabase(new Uint8Array(4096).fill(7));

  expect(() => createSqlRepository(createSqlJsDriver(database))).toThrow(
    'file is not a database',
  );
});

it('leaves no table and no version when a migration fails', async () => {
  const database = await openTestDatabase();
  const driver = createFaultyDriver(createSqlJsDriver(database));
  driver.failsWrites = true;

  expect(() => createSqlRepository(driver)).toThrow('no such table');
  expect(readSchema(database)).toEqual([]);
  expect(driver.execute('PRAGMA user_version')).toEqual([{user_version: 0}]);
});
