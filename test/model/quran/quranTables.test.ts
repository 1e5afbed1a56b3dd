import sumBy from 'lodash-es/sumBy';
import {
  getSurahName,
  PARAS,
  SURAHS,
} from '../../../src/model/quran/quranTables';

it('divides 604 pages among 30 paras', () => {
  expect(PARAS).toHaveLength(30);
  expect(sumBy(PARAS, 'pageCount')).toBe(604);
});

it('divides 6,236 ayahs among 114 surahs', () => {
  expect(SURAHS).toHaveLength(114);
  expect(sumBy(SURAHS, 'ayahCount')).toBe(6236);
});

it.each([
  ['en', 'Al-Isra'],
  ['ar', 'الإسراء'],
  ['ur', 'بني إسرائيل'],
])('names surah 17 in %s as %s', (language, expectedName) => {
  expect(getSurahName(17, language)).toBe(expectedName);
});
