import {convertToWesternDigits} from './digits';

/** Latin accents, Arabic vowel and Quranic marks, hamza marks, tatweel and zero-width controls. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]|[\u0640\u200b-\u200f]/g;

/** Letters that Arabic and Urdu keyboards encode differently, mapped to one form. */
const LETTER_VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  '’': "'",
};

const LETTER_VARIANT_PATTERN = new RegExp(
  `[${Object.keys(LETTER_VARIANTS).join('')}]`,
  'g',
);

/** Returns the form of `text` in which case, diacritics and letter variants compare equal. */
export function normalizeSearchText(text: string): string {
  return convertToWesternDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANT_PATTERN, letter => LETTER_VARIANTS[letter]);
}
