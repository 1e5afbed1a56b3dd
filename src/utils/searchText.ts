import escapeRegExp from 'lodash-es/escapeRegExp';
import {convertToWesternDigits, listDigitVariants} from './digits';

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

/** A longer search word is cut here, because engines limit the size of a regular expression. */
const MAX_WORD_LENGTH = 500;

function decomposeText(text: string): string {
  return text.toLowerCase().normalize('NFD');
}

/** Returns the form of `text` in which case, diacritics and letter variants compare equal. */
export function normalizeSearchText(text: string): string {
  return decomposeText(convertToWesternDigits(text))
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANT_PATTERN, letter => LETTER_VARIANTS[letter]);
}

/** Returns the pattern of every character that normalizes to `character`. */
function buildCharacterPattern(character: string): string {
  const letterVariants = Object.keys(LETTER_VARIANTS).filter(
    variant => LETTER_VARIANTS[variant] === character,
  );
  const variants = [...letterVariants, ...listDigitVariants(character)];
  return `[${escapeRegExp(character)}${variants.join('')}]`;
}

/**
 * Returns a test for texts whose normalized form holds every word of `searchText`.
 * The variants go into the patterns, so a long text is scanned but not rewritten.
 */
export function createWordMatcher(
  searchText: string,
): (text: string) => boolean {
  const wordPatterns = normalizeSearchText(searchText)
    .split(/\s+/)
    .map(word => {
      const characters = word.slice(0, MAX_WORD_LENGTH).split('');
      return new RegExp(
        characters
          .map(buildCharacterPattern)
          .join(`(?:${IGNORED_CHARACTERS.source})*`),
      );
    });
  return text => {
    const decomposedText = decomposeText(text);
    return wordPatterns.every(pattern => pattern.test(decomposedText));
  };
}
