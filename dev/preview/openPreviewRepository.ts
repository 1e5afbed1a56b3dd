import {get, set} from 'idb-keyval';
import initSqlJs, {type Database} from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createDefaultSettings} from '../../src/model/settings/settings';
import type {Clock} from '../../src/services/Clock';
import {
  configureConnection,
  createSqlRepository,
} from '../../src/services/db/createSqlRepository';
import type {Repository} from '../../src/services/db/Repository';
import type {SqlDriver} from '../../src/services/db/SqlDriver';
import {createFaultyDriver} from '../fakes/createFaultyDriver';
import {createSqlJsDriver} from '../fakes/createSqlJsDriver';
import {buildSampleRecords} from '../sampleData/buildSampleRecords';
import type {PreviewOptions} from './previewOptions';

const INDEXED_DB_KEY = 'thabat-database';

const SAMPLE_DAY_COUNTS = {ramadan: 132, 'ten-years': 3650};

function createPersistentDriver(database: Database): SqlDriver {
  const driver = createSqlJsDriver(database);
  return {
    ...driver,
    executeBatch: commands => {
      driver.executeBatch(commands);
      // After the caller returns, so that the VACUUM of an erase is saved too.
      queueMicrotask(() => {
        set(INDEXED_DB_KEY, database.export());
        // export() reopens the connection, which resets its pragmas.
        configureConnection(driver);
      });
    },
  };
}

function seedRepository(
  repository: Repository,
  {sampleData, language, theme, journalLock}: PreviewOptions,
  clock: Clock,
): void {
  const timeZone = clock.getTimeZone();
  const records =
    sampleData === 'ramadan' || sampleData === 'ten-years'
      ? buildSampleRecords({
          today: clock.getToday(),
          dayCount: SAMPLE_DAY_COUNTS[sampleData],
          language,
        })
      : repository.readAllRecords();
  const settings =
    records.settings.at(0) ?? createDefaultSettings(language, timeZone);
  repository.replaceAllRecords({
    ...records,
    settings: [{...settings, theme, journalLock, timeZone, onboarded: true}],
  });
}

/** Sample data lives in memory. Without it, the database is saved to IndexedDB. */
export async function openPreviewRepository(
  options: PreviewOptions,
  clock: Clock,
): Promise<Repository> {
  const sql = await initSqlJs({locateFile: () => sqlWasmUrl});
  const driver = createFaultyDriver(
    options.sampleData
      ? createSqlJsDriver(new sql.Database())
      : createPersistentDriver(new sql.Database(await get(INDEXED_DB_KEY))),
  );
  const repository = createSqlRepository(driver);
  if (options.sampleData) {
    seedRepository(repository, options, clock);
  }
  driver.failsWrites = options.failWrites;
  driver.failsReads = options.failReads;
  return repository;
}
