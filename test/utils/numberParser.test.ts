import {parseNumberInput} from '../../src/utils/numberParser';

it.each([
  ['123.50', 123.5],
  ['١٢٣٫٥٠', 123.5],
  ['۱۲۳.۵۰', 123.5],
  ['123,50', 123.5],
  ['1,250', 1250],
  ['١٬٢٥٠', 1250],
  ['١،٢٥٠', 1250],
  ['1,25,000', 125000],
  ['1,250.75', 1250.75],
  ['1.250,75', 1250.75],
  ['1 250,75', 1250.75],
  ['1.250.000', 1250000],
  ['.5', 0.5],
  ['5.', 5],
  ['007', 7],
  ['-5', -5],
  ['-0', 0],
])('reads "%s" as %d', (input, value) => {
  expect(parseNumberInput(input)).toEqual({value});
});

it('ignores surrounding spaces', () => {
  expect(parseNumberInput(' \u00a012 \n')).toEqual({value: 12});
});

it('ignores the direction marks of pasted text', () => {
  expect(parseNumberInput('\u200f١٢\u200e')).toEqual({value: 12});
});

it.each([
  ['', 'inputErrors.required'],
  ['   ', 'inputErrors.required'],
  ['12.505', 'inputErrors.tooManyDecimals'],
  ['0,125', 'inputErrors.tooManyDecimals'],
  ['1,250.505', 'inputErrors.tooManyDecimals'],
  ['1e3', 'inputErrors.notANumber'],
  ['0x10', 'inputErrors.notANumber'],
  ['Infinity', 'inputErrors.notANumber'],
  ['$5', 'inputErrors.notANumber'],
  ['.', 'inputErrors.notANumber'],
  ['5-', 'inputErrors.notANumber'],
  ['1,2,3', 'inputErrors.misplacedSeparator'],
  ['1.2.3', 'inputErrors.misplacedSeparator'],
  ['12,34.5', 'inputErrors.misplacedSeparator'],
  ['1 2', 'inputErrors.misplacedSeparator'],
])('rejects "%s" with %s', (input, error) => {
  expect(parseNumberInput(input)).toEqual({error});
});
