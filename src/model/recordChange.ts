import type {CharityRecord} from './charity/charityRecord';
import type {FastLog} from './fasting/fastLog';
import type {Goal} from './goals/goal';
import type {JournalDraft, JournalEntry} from './journal/journalEntry';
import type {ExcusedDay} from './prayer/excusedDay';
import type {PrayerLog} from './prayer/prayerLog';
import type {
  ParaProgress,
  QuranCycle,
  QuranGoal,
  ReadingLog,
} from './quran/quranRecords';
import type {LastExport, Settings} from './settings/settings';

/** The record type of each stored collection. */
export interface RecordTypeMap {
  settings: Settings;
  lastExport: LastExport;
  prayerLogs: PrayerLog;
  excusedDays: ExcusedDay;
  fastLogs: FastLog;
  quranCycles: QuranCycle;
  paraProgress: ParaProgress;
  readingLogs: ReadingLog;
  quranGoal: QuranGoal;
  journalEntries: JournalEntry;
  journalDraft: JournalDraft;
  goals: Goal;
  charityRecords: CharityRecord;
}

export type Collection = keyof RecordTypeMap;

/** The records of every collection. A single-row collection holds at most one. */
export type RecordSet = {[Name in Collection]: RecordTypeMap[Name][]};

/**
 * An insert (`previous` is null), a deletion (`next` is null) or an update of one
 * record. An update keeps the record's key.
 */
export type RecordChange<Names extends Collection = Collection> = {
  [Name in Names]: {
    collection: Name;
    previous: RecordTypeMap[Name] | null;
    next: RecordTypeMap[Name] | null;
  };
}[Names];

const COLLECTION_SUBJECTS = {
  settings: 'settings',
  lastExport: 'settings',
  prayerLogs: 'prayer',
  excusedDays: 'prayer',
  fastLogs: 'fasting',
  quranCycles: 'quran',
  paraProgress: 'quran',
  readingLogs: 'quran',
  quranGoal: 'quran',
  journalEntries: 'journal',
  journalDraft: 'journalDraft',
  goals: 'goals',
  charityRecords: 'charity',
} as const satisfies Record<Collection, string>;

/** A group of collections whose queries and undo offers one write invalidates together. */
export type Subject = (typeof COLLECTION_SUBJECTS)[Collection];

export function listSubjects(changes: RecordChange[]): Subject[] {
  return [
    ...new Set(changes.map(change => COLLECTION_SUBJECTS[change.collection])),
  ];
}

export function filterChanges<Name extends Collection>(
  changes: RecordChange[],
  collection: Name,
): RecordChange<Name>[] {
  return changes.filter(
    change => change.collection === collection,
  ) as RecordChange<Name>[];
}

/** Returns the changes that restore the state before `changes`. */
export function invertChanges(changes: RecordChange[]): RecordChange[] {
  return changes
    .map(
      ({collection, previous, next}) =>
        ({collection, previous: next, next: previous}) as RecordChange,
    )
    .reverse();
}
