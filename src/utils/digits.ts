const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const URDU_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export function convertToWesternDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, digit => String(URDU_DIGITS.indexOf(digit)));
}

export function convertToArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, digit => ARABIC_INDIC_DIGITS[Number(digit)]);
}

/** Returns the Arabic and Urdu forms of `character`, or none unless it is a Western digit. */
export function listDigitVariants(character: string): string[] {
  return /\d/.test(character)
    ? [ARABIC_INDIC_DIGITS, URDU_DIGITS].map(
        digits => digits[Number(character)],
      )
    : [];
}
