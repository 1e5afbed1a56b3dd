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
