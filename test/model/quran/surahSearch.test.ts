import {getSurahName, SURAHS} from '../../../src/model/quran/quranTables';
import {searchSurahs} from '../../../src/model/quran/surahSearch';

it.each(['', '  ', 'surah', 'سورة'])('lists all 114 surahs for "%s"', query => {
  expect(searchSurahs(query)).toHaveLength(114);
});

it.each(['36', '٣٦', '۳۶', ' 36 ', 'Surah 36'])(
  'finds a surah by the number "%s"',
  query => {
    expect(searchSurahs(query)).toEqual([36]);
  },
);

it('lists the numbers that start with the typed digits', () => {
  expect(searchSurahs('11')).toEqual([11, 110, 111, 112, 113, 114]);
});

it.each(['115', '0', 'xyz', '%'])('finds nothing for "%s"', query => {
  expect(searchSurahs(query)).toEqual([]);
});

it.each([
  ['Al Fatihah', 1],
  ['Fateha', 1],
  ['baqarah', 2],
  ['albaqara', 2],
  ['Suratul Baqarah', 2],
  ['Bakra', 2],
  ['Aal-e-Imran', 3],
  ["Ali 'Imran", 3],
  ['Al-Nisa', 4],
  ['Ma’idah', 5],
  ['Taubah', 9],
  ['Yousuf', 12],
  ['Bani Israel', 17],
  ['Kahaf', 18],
  ['Mariam', 19],
  ['Mominoon', 23],
  ['Noor', 24],
  ['Surah Yaseen', 36],
  ['Ya-Sīn', 36],
  ['Mohammed', 47],
  ['Zariyat', 51],
  ['Al-Rahman', 55],
  ['Rehman', 55],
  ['Waqiah', 56],
  ['Juma', 62],
  ['Muzammil', 73],
  ['Mudassir', 74],
  ['Dahr', 76],
  ['Fajar', 89],
  ['Al-Layl', 92],
  ['Dhuha', 93],
  ['Inshirah', 94],
  ['Zilzal', 99],
  ['Quraysh', 106],
  ['Kausar', 108],
  ['Lahab', 111],
  ['Ikhlaas', 112],
  ['Naas', 114],
])('lists the transliteration "%s" first as surah %i', (query, surah) => {
  expect(searchSurahs(query)[0]).toBe(surah);
});

it.each([
  ['البقره', 2],
  ['سورۃ بقرہ', 2],
  ['ال عمران', 3],
  ['الاسراء', 17],
  ['بنی اسرائیل', 17],
  ['الْكَهْف', 18],
  ['کہف', 18],
  ['ياسين', 36],
  ['یٰسین', 36],
  ['ص', 38],
  ['رحمان', 55],
  ['سورة الملك', 67],
])('lists the Arabic or Urdu name "%s" first as surah %i', (query, surah) => {
  expect(searchSurahs(query)[0]).toBe(surah);
});

it.each(['al', 'al-', 'al-b', 'al-baq', 'baqar'])(
  'keeps Al-Baqara listed at the partial name "%s"',
  query => {
    expect(searchSurahs(query)).toContain(2);
  },
);

it.each(['en', 'ar', 'ur'])(
  'lists each surah first under its displayed name in %s',
  language => {
    const mismatchedSurahs = SURAHS.map(({surah}) => surah).filter(
      surah => searchSurahs(getSurahName(surah, language))[0] !== surah,
    );

    expect(mismatchedSurahs).toEqual([]);
  },
);
