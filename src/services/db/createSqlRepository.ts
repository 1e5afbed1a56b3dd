import type {RecordSet} from '../../model/recordChange';
import {createCharityQueries} from './charityQueries';
import {createJournalQueries} from './journalQueries';
import {createPrayerQueries} from './prayerQueries';
import {createQuranQueries} from './quranQueries';
import {
  buildChangeCommands,
  buildInsertCommands,
  queryCollection,
} from './recordStatements';
import type {Repository} from './Repository';
import {listPendingMigrations, migrateDatabase} from './schemaMigrations';
import type {SqlDriver} from './SqlDriver';
import {COLLECTIONS} from './tables';

/** Referencing tables are emptied before the tables that they reference. */
const DELETION_ORDER = [...COLLECTIONS].reverse();

export function configureConnection(driver: SqlDriver): void {
  driver.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted content, which otherwise stays readable in free pages.
  driver.execute('PRAGMA secure_delete = ON');
}

/** Migrates the database behind `driver` and returns its repository. Throws if it cannot. */
export function createSqlRepository(driver: SqlDriver): Repository {
  configureConnection(driver);
  migrateDatabase(driver);

  return {
    ...createPrayerQueries(driver),
    ...createQuranQueries(driver),
    ...createJournalQueries(driver),
    ...createCharityQueries(driver),

    readCollection: collection => queryCollection(driver, collection),

    readAllRecords: () =>
      Object.fromEntries(
        COLLECTIONS.map(name => [name, queryCollection(driver, name)]),
      ) as RecordSet,

    applyChanges: changes =>
      driver.executeBatch(changes.flatMap(buildChangeCommands)),

    replaceAllRecords: records =>
      driver.executeBatch([
        ...DELETION_ORDER.map(name => ({sql: `DELETE FROM ${name}`})),
        ...COLLECTIONS.flatMap(name =>
          buildInsertCommands(name, records[name]),
        ),
      ]),

    eraseDatabase: () => {
      driver.executeBatch([
        ...DELETION_ORDER.map(name => ({sql: `DROP TABLE ${name}`})),
        ...listPendingMigrations(0).flat(),
      ]);
      driver.execute('VACUUM');
    },
  };
}
