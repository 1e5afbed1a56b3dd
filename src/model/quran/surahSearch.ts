import sortBy from 'lodash-es/sortBy';
import {normalizeSearchText} from '../../utils/searchText';
import {type Surah, SURAHS} from './quranTables';

/** Common names that no rule derives from those in the table. */
const ALTERNATE_NAMES: Partial<Record<number, string[]>> = {
  36: ['ياسين', 'يسين'],
  38: ['صاد'],
  50: ['قاف'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح', 'ألم نشرح'],
  99: ['الزلزال'],
};

const SURAH_PREFIX = /^(s(u|oo)ra[ht]?(ul)?|سور[هت])([\s-]+|$)/;

/** The definite article in its assimilated forms, and the "Aal-e" of surah 3. */
const ARTICLE_PREFIX =
  /^((aa?l[\s-]*[ei]|aal|[aeu]l|a[dst]h?|a[nrz])[\s-]+|ال)/;

/** Folds long vowels, doubled letters and punctuation: Yaseen and Ya-Sin are equal. */
function foldSpelling(name: string): string {
  return name
    .replace(/[\s'-]/g, '')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/(.)\1/g, '$1')
    .replace(/ay(?=[^aeiou])/g, 'ai')
    .replace(/ah$/, 'a');
}

/** Keeps the consonants, with South Asian sounds merged: Kausar and Kawthar are equal. */
function extractConsonants(foldedName: string): string {
  return foldedName
    .replace(/(th)+(?!$)/g, 's')
    .replace(/dh|z/g, 'd')
    .replace(/q/g, 'k')
    .replace(/(?!^)[wyوي]|[aeiouاء]/g, '')
    .replace(/h$/, '');
}

/** Returns each name of `surah`, folded, with and without its article. */
function listFoldedNames(surah: Surah): string[] {
  return [
    surah.transliteratedName,
    surah.arabicName,
    surah.southAsianTransliteratedName,
    surah.southAsianArabicName,
    ...(ALTERNATE_NAMES[surah.surah] ?? []),
  ]
    .filter(name => name !== null)
    .map(normalizeSearchText)
    .flatMap(name => [name, name.replace(ARTICLE_PREFIX, '')])
    .map(foldSpelling);
}

/** Ordered from the closest match to the loosest. */
const NAME_MATCHERS: ((name: string, query: string) => boolean)[] = [
  (name, query) => name === query,
  (name, query) => name.startsWith(query),
  (name, query) => name.includes(query),
  (name, query) => extractConsonants(name) === extractConsonants(query),
];

/** Returns the index of the first matcher that accepts a name of `surah`, or -1. */
function rankSurah(surah: Surah, foldedQuery: string): number {
  const names = listFoldedNames(surah);
  return NAME_MATCHERS.findIndex(isMatch =>
    names.some(name => isMatch(name, foldedQuery)),
  );
}

/** Returns the numbers of the surahs whose number or name matches `query`, the closest first. */
export function searchSurahs(query: string): number[] {
  const text = normalizeSearchText(query).trim().replace(SURAH_PREFIX, '');
  if (/^\d*$/.test(text)) {
    return SURAHS.map(({surah}) => surah).filter(surah =>
      String(surah).startsWith(text),
    );
  }
  const foldedQuery = foldSpelling(text.replace(ARTICLE_PREFIX, ''));
  const matches = SURAHS.map(surah => ({
    surah: surah.surah,
    rank: rankSurah(surah, foldedQuery),
  })).filter(({rank}) => rank >= 0);
  return sortBy(matches, 'rank').map(({surah}) => surah);
}
