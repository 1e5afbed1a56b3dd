import {z} from 'zod/v3';
import {roundToHundredths} from '../utils/hundredths';
import {isLocalDate, type LocalDate} from '../utils/localDate';
import {type ValidationMessage, withMessage} from './recordValidation';

const MAX_TITLE_LENGTH = 200;
const MAX_NOTE_LENGTH = 2_000;
const MAX_BODY_LENGTH = 100_000;

/** The exclusive upper bound of amounts and goal targets. */
export const QUANTITY_LIMIT = 100_000_000_000;

type FieldSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

function createTextSchema(
  maxLength: number,
  message: ValidationMessage,
): FieldSchema<string> {
  return (
    z
      .string()
      .max(maxLength, withMessage(message))
      // The SQLite driver truncates text at a NUL character.
      .refine(
        text => !text.includes('\0'),
        withMessage('inputErrors.nullCharacter'),
      )
  );
}

/** Accepts null or an omitted field, and yields null for both. */
export function allowAbsent<Value>(
  schema: FieldSchema<Value>,
): FieldSchema<Value | null> {
  return schema.nullable().default(null) as FieldSchema<Value | null>;
}

export function requireText(schema: FieldSchema<string>): FieldSchema<string> {
  return schema.refine(
    text => text.trim() !== '',
    withMessage('inputErrors.required'),
  );
}

export const titleSchema = createTextSchema(
  MAX_TITLE_LENGTH,
  'inputErrors.titleTooLong',
);
export const noteSchema = createTextSchema(
  MAX_NOTE_LENGTH,
  'inputErrors.noteTooLong',
);
export const bodySchema = createTextSchema(
  MAX_BODY_LENGTH,
  'inputErrors.bodyTooLong',
);

export const idSchema = z
  .string()
  .regex(/^[^\0]+$/, withMessage('inputErrors.invalid'));

export const dateSchema = z
  .string()
  .refine(isLocalDate, withMessage('inputErrors.invalidDate'));

export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, withMessage('inputErrors.invalidTime'));

/** Normalized to UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z
  .string()
  .datetime({offset: true, ...withMessage('inputErrors.invalidDate')})
  .pipe(z.coerce.date())
  .transform(instant => instant.toISOString());

/** A number from 0 up to `QUANTITY_LIMIT` with at most 2 decimals. */
export const quantitySchema = z
  .number()
  .nonnegative(withMessage('inputErrors.negative'))
  .lt(QUANTITY_LIMIT, withMessage('inputErrors.numberTooLarge'))
  .refine(
    value => roundToHundredths(value) === value,
    withMessage('inputErrors.tooManyDecimals'),
  );

export const positiveQuantitySchema = z
  .number()
  .positive(withMessage('inputErrors.notPositive'))
  .pipe(quantitySchema);

/** A form refuses a date changed to the future, but keeps the `storedDate` of an existing record. */
export function checkFormDate(
  date: LocalDate,
  today: LocalDate,
  storedDate?: LocalDate,
): ValidationMessage | undefined {
  return date > today && date !== storedDate
    ? 'inputErrors.futureDate'
    : undefined;
}

/** Returns a form's optional text without surrounding spaces, or null when it is blank. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
