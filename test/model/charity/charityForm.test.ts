import {parseCharityForm} from '../../../src/model/charity/charityForm';
import {buildCharityRecord} from '../../support/recordBuilders';

function parseCharityFields(fields, storedRecord?) {
  const values = {
    type: 'sadqa',
    amount: '20',
    currency: 'USD',
    date: '2027-01-10',
    note: '',
    ...fields,
  };
  return parseCharityForm(values, storedRecord, '2027-01-10');
}

it.each([
  ['zakat', 'obligatory'],
  ['fitrana', 'obligatory'],
  ['sadqa', 'voluntary'],
])('records %s as %s', (type, expectedObligation) => {
  expect(parseCharityFields({type}).record.obligation).toBe(expectedObligation);
});

it.each([
  ['١٢٣٫٥٠', '123.50'],
  ['۱۲۳.۵۰', '123.50'],
  ['123,50', '123.50'],
  ['1,250', '1250.00'],
  ['١٬٢٥٠', '1250.00'],
  ['1,25,000', '125000.00'],
  [' 0.01 ', '0.01'],
  ['99999999999.99', '99999999999.99'],
])('reads the amount "%s" as %s', (amount, expectedAmount) => {
  expect(parseCharityFields({amount}).record.amount).toBe(expectedAmount);
});

it.each([
  ['', 'inputErrors.required'],
  ['0', 'inputErrors.notPositive'],
  ['-5', 'inputErrors.notPositive'],
  ['12.505', 'inputErrors.tooManyDecimals'],
  ['0,125', 'inputErrors.tooManyDecimals'],
  ['1e3', 'inputErrors.notANumber'],
  ['1,2,3', 'inputErrors.misplacedSeparator'],
  ['100000000000', 'inputErrors.numberTooLarge'],
  ['1000000000000000000000', 'inputErrors.numberTooLarge'],
])('refuses the amount "%s" with %s', (amount, expectedError) => {
  expect(parseCharityFields({amount}).errors).toEqual({amount: expectedError});
});

it('stores a blank note as absent', () => {
  expect(parseCharityFields({note: ' \n'}).record.note).toBeNull();
});

it('accepts a note of 2,000 characters', () => {
  expect(parseCharityFields({note: 'a'.repeat(2000)}).errors).toBeUndefined();
});

it('refuses a note of 2,001 characters', () => {
  expect(parseCharityFields({note: 'a'.repeat(2001)}).errors).toEqual({
    note: 'inputErrors.noteTooLong',
  });
});

it('refuses a future date', () => {
  expect(parseCharityFields({date: '2027-01-11'}).errors).toEqual({
    date: 'inputErrors.futureDate',
  });
});

it('keeps the id and the future date of a stored record', () => {
  const storedRecord = buildCharityRecord({id: 'record-1', date: '2027-01-11'});

  expect(
    parseCharityFields({date: '2027-01-11'}, storedRecord).record,
  ).toMatchObject({id: 'record-1', date: '2027-01-11'});
});
