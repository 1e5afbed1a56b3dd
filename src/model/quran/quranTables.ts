import paraTable from '../../assets/quran/paras.json';
import surahTable from '../../assets/quran/surahs.json';
import type {Language} from '../../utils/language';
import {convertToWesternDigits} from '../../utils/digits';
import {normalizeSearchText} from '../../utils/searchText';

export type Para = (typeof paraTable)[number];
export type Surah = (typeof surahTable)[number];

export const PARAS: readonly Para[] = paraTable;

export const PARA_COUNT = paraTable.length;
export const SURAH_COUNT = surahTable.length;
export const MUSHAF_PAGE_COUNT = 604;

export function getPara(para: number): Para {
  return paraTable[para - 1];
}

/** Returns 0 for a number that is not a surah's. */
export function getAyahCount(surah: number): number {
  return surahTable[surah - 1]?.ayahCount ?? 0;
}

export function getSurah(surah: number): Surah {
  return surahTable[surah - 1];
}

/** Urdu readers know five surahs by their South Asian names. */
export function getSurahName(surahNumber: number, language: Language): string {
  const surah = getSurah(surahNumber);
  return {
    en: surah.transliteratedName,
    ar: surah.arabicName,
    ur: surah.southAsianArabicName ?? surah.arabicName,
  }[language];
}

/** Also folds the ways in which one name is transliterated: Yaseen and Ya-Sin, Rehman and Rahman. */
function normalizeSurahName(name: string): string {
  return normalizeSearchText(name)
    .replace(/^(surah|surat|sura|سوره|سورت) /, '')
    .replace(/[\s'-]/g, '')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/e/g, 'a')
    .replace(/(.)\1/g, '$1')
    .replace(/ah$/, 'a');
}

/** Returns the numbers of the surahs whose number, transliteration or Arabic name matches `query`. */
export function searchSurahs(query: string): number[] {
  const trimmedQuery = convertToWesternDigits(query).trim();
  const nameQuery = normalizeSurahName(trimmedQuery);
  const isMatch = (surah: Surah): boolean =>
    /^\d+$/.test(trimmedQuery)
      ? String(surah.surah).startsWith(trimmedQuery)
      : [
          surah.transliteratedName,
          surah.arabicName,
          surah.southAsianTransliteratedName,
          surah.southAsianArabicName,
        ].some(
          name => name !== null && normalizeSurahName(name).includes(nameQuery),
        );
  return surahTable.filter(isMatch).map(({surah}) => surah);
}

export function getParaName(para: number, language: Language): string {
  return language === 'en'
    ? getPara(para).transliteratedName
    : getPara(para).arabicName;
}
