import type {JournalEntry} from '../../model/journal/journalEntry';
import {
  createEntryMatcher,
  type JournalFilter,
} from '../../model/journal/journalSearch';
import {queryRecords} from './recordStatements';
import type {SqlDriver} from './SqlDriver';

export interface JournalQueries {
  readJournalEntry(id: string): JournalEntry | null;
  /** The entries that match `filter`, newest first. */
  readJournalEntries(filter: JournalFilter, limit: number): JournalEntry[];
}

const SEARCH_BATCH_ROW_COUNT = 500;

export function createJournalQueries(driver: SqlDriver): JournalQueries {
  const readBatch = (
    {category}: JournalFilter,
    limit: number,
    offset: number,
  ): JournalEntry[] =>
    queryRecords(
      driver,
      'journalEntries',
      `WHERE category = coalesce(?, category)
       ORDER BY date DESC, createdAt DESC, id DESC LIMIT ? OFFSET ?`,
      [category, limit, offset],
    );

  // SQLite folds neither non-ASCII case nor diacritics, so batches are matched here until `limit` is reached.
  const searchEntries = (
    filter: JournalFilter,
    limit: number,
  ): JournalEntry[] => {
    const isMatch = createEntryMatcher(filter.searchText);
    const matches: JournalEntry[] = [];
    for (
      let offset = 0;
      matches.length < limit;
      offset += SEARCH_BATCH_ROW_COUNT
    ) {
      const batch = readBatch(filter, SEARCH_BATCH_ROW_COUNT, offset);
      matches.push(...batch.filter(isMatch));
      if (batch.length < SEARCH_BATCH_ROW_COUNT) {
        break;
      }
    }
    return matches.slice(0, limit);
  };

  return {
    readJournalEntry: id =>
      queryRecords(driver, 'journalEntries', 'WHERE id = ?', [id]).at(0) ??
      null,

    readJournalEntries: (filter, limit) =>
      filter.searchText.trim() === ''
        ? readBatch(filter, limit, 0)
        : searchEntries(filter, limit),
  };
}
