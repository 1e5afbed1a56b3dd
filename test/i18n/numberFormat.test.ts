import {formatDecimal, formatMoney} from '../../src/i18n/numberFormat';

it.each([
  [0, 'en', '0'],
  [999, 'en', '999'],
  [1250.5, 'en', '1,250.5'],
  [1.4999, 'en', '1.5'],
  [1250.5, 'ur', '1,250.5'],
  [1234567.25, 'ar', '١٬٢٣٤٬٥٦٧٫٢٥'],
])('formats the decimal %d in %s as %s', (value, language, expectedText) => {
  expect(formatDecimal(value, language)).toBe(expectedText);
});

it.each([
  [1250, 'en', '1,250'],
  [1250.5, 'en', '1,250.50'],
  [99_999_999_999.99, 'en', '99,999,999,999.99'],
  [123.5, 'ar', '١٢٣٫٥٠'],
])('formats the amount %d in %s as %s', (value, language, expectedText) => {
  expect(formatMoney(value, language)).toBe(expectedText);
});
