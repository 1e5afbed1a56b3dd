import {convertToArabicIndicDigits} from '../utils/digits';
import type {Language} from '../utils/language';

/** Writes the digits and separators of a numeric `text` as `language` does. */
export function localizeDigits(
  text: string | number,
  language: Language,
): string {
  return language === 'ar'
    ? convertToArabicIndicDigits(String(text))
        .replaceAll(',', '٬')
        .replace('.', '٫')
    : String(text);
}

function groupThousands(text: string): string {
  return text.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Rounds to at most 2 decimals: 1250.5 gives "1,250.5". */
export function formatDecimal(value: number, language: Language): string {
  return localizeDigits(
    groupThousands(String(Number(value.toFixed(2)))),
    language,
  );
}

/** Shows both decimals or none: 1250.5 gives "1,250.50" and 1250 gives "1,250". */
export function formatMoney(value: number, language: Language): string {
  return localizeDigits(
    groupThousands(value.toFixed(Number.isInteger(value) ? 0 : 2)),
    language,
  );
}
