import fc from 'fast-check';
import {formatDecimal, formatMoney} from '../../src/i18n/numberFormat';
import {LANGUAGES} from '../../src/utils/language';
import {parseNumberInput} from '../../src/utils/numberParser';
import {PROPERTY_OPTIONS} from './propertyOptions';

const OPTIONS = {...PROPERTY_OPTIONS, numRuns: 2000};

const quantityArbitrary = fc
  .oneof(fc.nat(999_999), fc.integer({min: 0, max: 9_999_999_999_999}))
  .map(hundredths => hundredths / 100);

it('returns a finite number or an error for any text', () => {
  const numericText = fc.string({unit: fc.constantFrom(...'019٣۴.,٫٬ -e')});

  fc.assert(
    fc.property(fc.oneof(numericText, fc.string({unit: 'binary'})), text => {
      const {value, error} = parseNumberInput(text);

      expect(Number.isFinite(value)).toBe(error === undefined);
    }),
    OPTIONS,
  );
});

it.each([
  ['formatDecimal', formatDecimal],
  ['formatMoney', formatMoney],
])('reads back what %s writes in any language', (_name, formatValue) => {
  fc.assert(
    fc.property(
      quantityArbitrary,
      fc.constantFrom(...LANGUAGES),
      (value, language) => {
        expect(parseNumberInput(formatValue(value, language))).toEqual({value});
      },
    ),
    OPTIONS,
  );
});
