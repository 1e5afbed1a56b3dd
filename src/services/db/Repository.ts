import type {
  Collection,
  RecordChange,
  RecordSet,
  RecordTypeMap,
} from '../../model/recordChange';
import type {CharityQueries} from './charityQueries';
import type {JournalQueries} from './journalQueries';
import type {PrayerQueries} from './prayerQueries';
import type {QuranQueries} from './quranQueries';

/** Synchronous storage. Each write is atomic: it throws and changes nothing on failure. */
export interface Repository
  extends PrayerQueries, QuranQueries, JournalQueries, CharityQueries {
  /** Reads every record of `collection`: cycles in creation order, others by date or key. */
  readCollection<Name extends Collection>(
    collection: Name,
  ): RecordTypeMap[Name][];
  readAllRecords(): RecordSet;
  applyChanges(changes: RecordChange[]): void;
  replaceAllRecords(records: RecordSet): void;
  /** Drops and recreates every table, leaving no record text in the database file. */
  eraseDatabase(): void;
}
