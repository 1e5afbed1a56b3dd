import clamp from 'lodash-es/clamp';
import type {LocalDate} from '../../utils/localDate';
import {parseNumberInput} from '../../utils/numberParser';
import {checkFormDate, QUANTITY_LIMIT, trimToNull} from '../fieldSchemas';
import {createRecordId} from '../recordId';
import {validateFormRecord, type ValidationResult} from '../recordValidation';
import {
  type CharityRecord,
  charityRecordSchema,
  getObligation,
} from './charityRecord';

export interface CharityFormValues extends Pick<
  CharityRecord,
  'type' | 'amount' | 'currency' | 'date'
> {
  note: string;
}

/** `storedRecord` is undefined for a new record. */
export function parseCharityForm(
  values: CharityFormValues,
  storedRecord: CharityRecord | undefined,
  today: LocalDate,
): ValidationResult<CharityRecord> {
  const amount = parseNumberInput(values.amount);
  const candidate = {
    ...values,
    id: storedRecord?.id ?? createRecordId(),
    obligation: getObligation(values.type),
    // Unclamped, `toFixed` writes a magnitude of 1e21 or more with an exponent.
    amount: clamp(amount.value ?? 0, 0, QUANTITY_LIMIT).toFixed(2),
    note: trimToNull(values.note),
  };
  return validateFormRecord(charityRecordSchema, candidate, {
    amount: amount.error,
    date: checkFormDate(values.date, today, storedRecord?.date),
  });
}
