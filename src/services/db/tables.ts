import {
  type CharityRecord,
  getObligation,
} from '../../model/charity/charityRecord';
import type {Collection, RecordTypeMap} from '../../model/recordChange';
import type {Settings} from '../../model/settings/settings';
import {fromHundredths, toHundredths} from '../../utils/hundredths';
import type {SqlRow} from './SqlDriver';

/** How a collection maps to the table of the same name. */
export interface Table<StoredRecord> {
  columns: string[];
  /** Empty for a single-row table. */
  keyColumns: string[];
  /** The order of a full read, when it is not the key order. */
  orderBy?: string;
  /** Conversions for records whose fields differ from their columns. */
  toRow?(record: StoredRecord): SqlRow;
  fromRow?(row: SqlRow): StoredRecord;
}

const settingsTable: Table<Settings> = {
  columns: [
    'language',
    'theme',
    'hijriOffset',
    'locationEnabled',
    'city',
    'country',
    'countryCode',
    'timeZone',
    'journalLock',
    'onboarded',
    'taraweehEnabled',
    'priorMakeupFastCount',
  ],
  keyColumns: [],
  toRow: settings => ({
    ...settings,
    locationEnabled: Number(settings.locationEnabled),
    journalLock: Number(settings.journalLock),
    onboarded: Number(settings.onboarded),
    taraweehEnabled: Number(settings.taraweehEnabled),
  }),
  fromRow: row =>
    ({
      ...row,
      locationEnabled: Boolean(row.locationEnabled),
      journalLock: Boolean(row.journalLock),
      onboarded: Boolean(row.onboarded),
      taraweehEnabled: Boolean(row.taraweehEnabled),
    }) as Settings,
};

const charityRecordsTable: Table<CharityRecord> = {
  columns: ['id', 'type', 'amountHundredths', 'currency', 'date', 'note'],
  keyColumns: ['id'],
  orderBy: 'date, id',
  toRow: record => ({
    ...record,
    amountHundredths: toHundredths(Number(record.amount)),
  }),
  fromRow: ({amountHundredths, ...fields}) =>
    ({
      ...fields,
      obligation: getObligation(fields.type as CharityRecord['type']),
      amount: fromHundredths(Number(amountHundredths)).toFixed(2),
    }) as CharityRecord,
};

/** A referenced table precedes the tables that reference it. */
export const TABLES: {[Name in Collection]: Table<RecordTypeMap[Name]>} = {
  settings: settingsTable,
  lastExport: {columns: ['date'], keyColumns: []},
  prayerLogs: {
    columns: ['id', 'date', 'prayer', 'status', 'updatedAt'],
    keyColumns: ['date', 'prayer'],
  },
  excusedDays: {columns: ['date'], keyColumns: ['date']},
  fastLogs: {
    columns: [
      'id',
      'date',
      'kind',
      'status',
      'suhoorTime',
      'iftarTime',
      'note',
    ],
    keyColumns: ['date'],
  },
  quranCycles: {
    columns: [
      'id',
      'startedAt',
      'completedAt',
      'bookmarkPara',
      'bookmarkSurah',
      'bookmarkAyah',
      'targetDate',
    ],
    keyColumns: ['id'],
    orderBy: 'sequence',
  },
  paraProgress: {
    columns: ['cycleId', 'para', 'state'],
    keyColumns: ['cycleId', 'para'],
  },
  readingLogs: {
    columns: ['id', 'cycleId', 'date', 'para', 'pages'],
    keyColumns: ['id'],
    orderBy: 'date, id',
  },
  quranGoal: {columns: ['unit', 'dailyTarget'], keyColumns: []},
  journalEntries: {
    columns: [
      'id',
      'date',
      'title',
      'body',
      'category',
      'createdAt',
      'updatedAt',
    ],
    keyColumns: ['id'],
    orderBy: 'date, createdAt, id',
  },
  journalDraft: {
    columns: ['entryId', 'date', 'title', 'body', 'category'],
    keyColumns: [],
  },
  goals: {
    columns: [
      'id',
      'title',
      'category',
      'target',
      'unit',
      'progress',
      'dueDate',
      'status',
      'completedAt',
    ],
    keyColumns: ['id'],
  },
  charityRecords: charityRecordsTable,
};

export const COLLECTIONS = Object.keys(TABLES) as Collection[];
