import {createWordMatcher} from '../../utils/searchText';
import type {JournalCategory, JournalEntry} from './journalEntry';

export interface JournalFilter {
  category: JournalCategory | null;
  searchText: string;
}

/** Returns a test for entries that hold every word of `searchText`, ignoring case and diacritics. */
export function createEntryMatcher(
  searchText: string,
): (entry: Pick<JournalEntry, 'title' | 'body'>) => boolean {
  const hasEveryWord = createWordMatcher(searchText);
  return ({title, body}) => hasEveryWord(`${title ?? ''} ${body}`);
}
