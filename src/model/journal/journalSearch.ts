import {normalizeSearchText} from '../../utils/searchText';
import type {JournalCategory, JournalEntry} from './journalEntry';

export interface JournalFilter {
  category: JournalCategory | null;
  searchText: string;
}

/** Returns a test for entries that hold every word of `searchText`, ignoring case and diacritics. */
export function createEntryMatcher(
  searchText: string,
): (entry: Pick<JournalEntry, 'title' | 'body'>) => boolean {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return ({title, body}) => {
    const text = normalizeSearchText(`${title ?? ''} ${body}`);
    return words.every(word => text.includes(word));
  };
}
