import type {Language} from './language';

const ARABIC_SCRIPT_LETTER =
  /[\u0621-\u064a\u066e-\u06d3\ufb50-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_LETTER = /[A-Za-z\u00c0-\u02af\u0370-\u052f\u0900-\u1fff]/;
/** Letters that Urdu keyboards encode differently, and the short vowels of a quoted text. */
const ARABIC_ONLY_CHARACTER = /[يكةىه\u064b-\u0652]/;
const URDU_ONLY_LETTER = /[ٹڈڑںھہےکگیپچ]/;

/**
 * Returns the language whose font and direction suit `text`, judged by its first
 * letter, or `defaultLanguage` when it has no letter.
 */
export function detectTextLanguage(
  text: string,
  defaultLanguage: Language,
): Language {
  const rtlIndex = text.search(ARABIC_SCRIPT_LETTER);
  const ltrIndex = text.search(LEFT_TO_RIGHT_LETTER);
  if (rtlIndex === -1) {
    return ltrIndex === -1 ? defaultLanguage : 'en';
  }
  if (ltrIndex !== -1 && ltrIndex < rtlIndex) {
    return 'en';
  }
  const isUrdu =
    URDU_ONLY_LETTER.test(text) ||
    (defaultLanguage === 'ur' && !ARABIC_ONLY_CHARACTER.test(text));
  return isUrdu ? 'ur' : 'ar';
}

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT_LETTER.test(text);
}
