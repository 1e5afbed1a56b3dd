import {convertToWesternDigits} from './digits';

export type NumberParseError =
  | 'inputErrors.required'
  | 'inputErrors.notANumber'
  | 'inputErrors.tooManyDecimals'
  | 'inputErrors.misplacedSeparator';

export type NumberParseResult =
  | {value: number; error?: undefined}
  | {value?: undefined; error: NumberParseError};

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Groups of three, or the South Asian groups of two before a final three. */
const COMMA_GROUPED =
  /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$|^[1-9]\d?(,\d{2})+,\d{3}(\.\d*)?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
/** Points are grouping only where they cannot be a decimal point: `1.250,50` or `1.250.000`. */
const POINT_GROUPED = /^[1-9]\d{0,2}((\.\d{3})+,\d+|(\.\d{3}){2,})$/;

function normalizeCharacters(text: string): string {
  return convertToWesternDigits(text)
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(/\s/g, ' ')
    .replaceAll('٫', '.')
    .replace(/[٬،]/g, ',');
}

/** Removes valid group separators and writes a decimal comma as a point. */
function normalizeSeparators(text: string): string {
  if (COMMA_GROUPED.test(text)) {
    return text.replaceAll(',', '');
  }
  if (SPACE_GROUPED.test(text) || POINT_GROUPED.test(text)) {
    const groupSeparator = text.includes(' ') ? ' ' : '.';
    return text.replaceAll(groupSeparator, '').replace(',', '.');
  }
  return text.replace(',', '.');
}

/** Parses a number of at most 2 decimals, typed in Western, Arabic-Indic or Urdu digits. */
export function parseNumberInput(input: string): NumberParseResult {
  const text = normalizeCharacters(input);
  if (text === '') {
    return {error: 'inputErrors.required'};
  }
  if (!/^-?[\d., ]+$/.test(text) || !/\d/.test(text)) {
    return {error: 'inputErrors.notANumber'};
  }
  const magnitude = normalizeSeparators(text.replace('-', ''));
  if (!/^\d*\.?\d*$/.test(magnitude)) {
    return {error: 'inputErrors.misplacedSeparator'};
  }
  if (/\.\d{3}/.test(magnitude)) {
    return {error: 'inputErrors.tooManyDecimals'};
  }
  // Subtracting from 0 reads "-0" as 0, not as negative zero.
  return {
    value: text.startsWith('-') ? 0 - Number(magnitude) : Number(magnitude),
  };
}
