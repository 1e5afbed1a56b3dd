import paraTable from '../../assets/quran/paras.json';
import surahTable from '../../assets/quran/surahs.json';
import type {Language} from '../../utils/language';

export type Para = (typeof paraTable)[number];
export type Surah = (typeof surahTable)[number];

export const PARAS: readonly Para[] = paraTable;
export const SURAHS: readonly Surah[] = surahTable;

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

export function getParaName(para: number, language: Language): string {
  return language === 'en'
    ? getPara(para).transliteratedName
    : getPara(para).arabicName;
}
