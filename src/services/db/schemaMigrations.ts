import type {SqlCommand, SqlDriver} from './SqlDriver';

/** Entry N upgrades `user_version` N to N + 1. A released entry never changes. */
const SCHEMA_MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      language TEXT NOT NULL,
      theme TEXT NOT NULL,
      hijriOffset INTEGER NOT NULL,
      locationEnabled INTEGER NOT NULL,
      city TEXT,
      country TEXT,
      countryCode TEXT,
      timeZone TEXT NOT NULL,
      journalLock INTEGER NOT NULL,
      onboarded INTEGER NOT NULL,
      taraweehEnabled INTEGER NOT NULL,
      priorMakeupFastCount INTEGER NOT NULL
    )`,
    `CREATE TABLE lastExport (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      date TEXT NOT NULL
    )`,
    `CREATE TABLE prayerLogs (
      id TEXT NOT NULL,
      date TEXT NOT NULL,
      prayer TEXT NOT NULL,
      status TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      PRIMARY KEY (date, prayer)
    ) WITHOUT ROWID`,
    'CREATE TABLE excusedDays (date TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',
    `CREATE TABLE fastLogs (
      id TEXT NOT NULL,
      date TEXT NOT NULL PRIMARY KEY,
      kind TEXT NOT NULL,
      status TEXT NOT NULL,
      suhoorTime TEXT,
      iftarTime TEXT,
      note TEXT
    ) WITHOUT ROWID`,
    `CREATE TABLE quranCycles (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      startedAt TEXT NOT NULL,
      completedAt TEXT,
      bookmarkPara INTEGER NOT NULL,
      bookmarkSurah INTEGER,
      bookmarkAyah INTEGER,
      targetDate TEXT
    )`,
    `CREATE TABLE paraProgress (
      cycleId TEXT NOT NULL REFERENCES quranCycles (id),
      para INTEGER NOT NULL,
      state TEXT NOT NULL,
      PRIMARY KEY (cycleId, para)
    ) WITHOUT ROWID`,
    `CREATE TABLE readingLogs (
      id TEXT NOT NULL PRIMARY KEY,
      cycleId TEXT NOT NULL REFERENCES quranCycles (id),
      date TEXT NOT NULL,
      para INTEGER NOT NULL,
      pages REAL NOT NULL
    )`,
    'CREATE INDEX readingLogsByDate ON readingLogs (date, id)',
    'CREATE INDEX readingLogsByCycle ON readingLogs (cycleId, date, id)',
    `CREATE TABLE quranGoal (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      unit TEXT NOT NULL,
      dailyTarget REAL NOT NULL
    )`,
    `CREATE TABLE journalEntries (
      id TEXT NOT NULL PRIMARY KEY,
      date TEXT NOT NULL,
      category TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      title TEXT,
      body TEXT NOT NULL
    )`,
    'CREATE INDEX journalEntriesByDate ON journalEntries (date, createdAt, id)',
    `CREATE TABLE journalDraft (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      entryId TEXT,
      date TEXT NOT NULL,
      category TEXT NOT NULL,
      title TEXT NOT NULL,
      body TEXT NOT NULL
    )`,
    `CREATE TABLE goals (
      id TEXT NOT NULL PRIMARY KEY,
      title TEXT NOT NULL,
      category TEXT NOT NULL,
      target REAL NOT NULL,
      unit TEXT NOT NULL,
      progress REAL NOT NULL,
      dueDate TEXT,
      status TEXT NOT NULL,
      completedAt TEXT
    )`,
    `CREATE TABLE charityRecords (
      id TEXT NOT NULL PRIMARY KEY,
      type TEXT NOT NULL,
      amountHundredths INTEGER NOT NULL,
      currency TEXT NOT NULL,
      date TEXT NOT NULL,
      note TEXT
    )`,
    'CREATE INDEX charityRecordsByDate ON charityRecords (date, id)',
  ],
];

const DATABASE_VERSION = SCHEMA_MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `Database user_version ${version} is above the supported version ${DATABASE_VERSION}`,
    );
  }
}

/** Returns one list of commands for each migration after `version`. */
export function listPendingMigrations(version: number): SqlCommand[][] {
  return SCHEMA_MIGRATIONS.map((statements, index) =>
    [...statements, `PRAGMA user_version = ${index + 1}`].map(sql => ({sql})),
  ).slice(version);
}

export function migrateDatabase(driver: SqlDriver): void {
  const [{user_version: version}] = driver.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (version > DATABASE_VERSION) {
    throw new NewerDatabaseError(version);
  }
  for (const commands of listPendingMigrations(version)) {
    driver.executeBatch(commands);
  }
}
