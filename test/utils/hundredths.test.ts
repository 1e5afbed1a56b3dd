import {sumDecimals, toHundredths} from '../../src/utils/hundredths';

it.each([
  [19.99, 1999],
  [4.35, 435],
  [99_999_999_999.99, 9_999_999_999_999],
])('converts %d to %d hundredths', (value, expectedHundredths) => {
  expect(toHundredths(value)).toBe(expectedHundredths);
});

it('adds decimals without a binary rounding error', () => {
  expect(sumDecimals([19.99, 4.35])).toBe(24.34);
});

it('sums an empty list to 0', () => {
  expect(sumDecimals([])).toBe(0);
});
