import type {JournalEntry} from '../../model/journal/journalEntry';
import {
  createEntryMatcher,
  type JournalFilter,
} from '../../model/journal/journalSearch';
import {MAX_DATE} from '../../utils/localDate';
import {queryRecords} from './recordStatements';
import type {SqlDriver} from './SqlDriver';

export interface JournalQueries {
  readJournalEntry(id: string): JournalEntry | null;
  /** The entries that match `filter`, newest first. */
  readJournalEntries(filter: JournalFilter, limit: number): JournalEntry[];
}

const SEARCH_BATCH_ROW_COUNT = 100;

type EntrySortKey = Pick<JournalEntry, 'date' | 'createdAt' | 'id'>;

/** Sorts after every entry: no timestamp reaches the letter z. */
const END_SORT_KEY: EntrySortKey = {date: MAX_DATE, createdAt: 'z', id: ''};

export function createJournalQueries(driver: SqlDriver): JournalQueries {
  const readEntriesBefore = (
    {date, createdAt, id}: EntrySortKey,
    {category}: JournalFilter,
    limit: number,
  ): JournalEntry[] =>
    queryRecords(
      driver,
      'journalEntries',
      `WHERE (date, createdAt, id) < (?, ?, ?) AND category = coalesce(?, category)
       ORDER BY date DESC, createdAt DESC, id DESC LIMIT ?`,
      [date, createdAt, id, category, limit],
    );

  // SQLite folds neither non-ASCII case nor diacritics, so batches are matched here until `limit` is reached.
  const searchEntries = (
    filter: JournalFilter,
    limit: number,
  ): JournalEntry[] => {
    const isMatch = createEntryMatcher(filter.searchText);
    const matches: JournalEntry[] = [];
    let cursor: EntrySortKey | undefined = END_SORT_KEY;
    while (cursor && matches.length < limit) {
      const batch = readEntriesBefore(cursor, filter, SEARCH_BATCH_ROW_COUNT);
      matches.push(...batch.filter(isMatch));
      cursor = batch.at(-1);
    }
    return matches.slice(0, limit);
  };

  return {
    readJournalEntry: id =>
      queryRecords(driver, 'journalEntries', 'WHERE id = ?', [id]).at(0) ??
      null,

    readJournalEntries: (filter, limit) =>
      filter.searchText.trim() === ''
        ? readEntriesBefore(END_SORT_KEY, filter, limit)
        : searchEntries(filter, limit),
  };
}
