import type {z} from 'zod/v3';
import type {NumberParseError} from '../utils/numberParser';

/** The translation key of a validation error. */
export type ValidationMessage =
  | NumberParseError
  | 'inputErrors.invalid'
  | 'inputErrors.invalidDate'
  | 'inputErrors.invalidTime'
  | 'inputErrors.futureDate'
  | 'inputErrors.duplicate'
  | 'inputErrors.unknownCycle'
  | 'inputErrors.notPositive'
  | 'inputErrors.negative'
  | 'inputErrors.notWholeNumber'
  | 'inputErrors.numberTooLarge'
  | 'inputErrors.titleTooLong'
  | 'inputErrors.noteTooLong'
  | 'inputErrors.bodyTooLong'
  | 'inputErrors.nullCharacter'
  | 'inputErrors.iftarNotAfterSuhoor'
  | 'inputErrors.makeupCountTooLarge'
  | 'inputErrors.tooManyPages'
  | 'inputErrors.tooManyParas'
  | 'inputErrors.ayahWithoutSurah'
  | 'inputErrors.ayahOutOfRange'
  | 'inputErrors.bookmarkOutsidePara'
  | 'inputErrors.progressAboveTarget'
  | 'inputErrors.goalStatusMismatch'
  | 'inputErrors.obligationMismatch'
  | 'inputErrors.invalidCurrency';

export type FieldErrorMap<Fields> = Partial<
  Record<keyof Fields, ValidationMessage>
>;

export type ValidationResult<Valid> =
  | {record: Valid; errors?: undefined}
  | {record?: undefined; errors: FieldErrorMap<Valid>};

/** Returns the zod options of a check, so that `message` is type-checked. */
export function withMessage(
  message: ValidationMessage,
  field?: string,
): {message: ValidationMessage; path?: string[]} {
  return field ? {message, path: [field]} : {message};
}

/** Gives a translation key to each issue whose check declares no message. */
export const mapIssueToMessage: z.ZodErrorMap = (_issue, {data}) =>
  withMessage(
    data === undefined || data === null
      ? 'inputErrors.required'
      : 'inputErrors.invalid',
  );

/** Applies `schema` to `candidate` and reports the first error of each field. */
export function validateRecord<Valid>(
  schema: z.ZodType<Valid, z.ZodTypeDef, unknown>,
  candidate: unknown,
): ValidationResult<Valid> {
  const result = schema.safeParse(candidate, {errorMap: mapIssueToMessage});
  if (result.success) {
    return {record: result.data};
  }
  const errors: FieldErrorMap<Valid> = {};
  for (const {path, message} of result.error.issues) {
    errors[path[0] as keyof Valid] ??= message as ValidationMessage;
  }
  return {errors};
}

/**
 * Validates a form's record. `inputErrors` holds the errors found while parsing
 * the form's text, which replace the schema's errors for the same fields.
 */
export function validateFormRecord<Valid>(
  schema: z.ZodType<Valid, z.ZodTypeDef, unknown>,
  candidate: unknown,
  inputErrors: FieldErrorMap<Valid>,
): ValidationResult<Valid> {
  const result = validateRecord(schema, candidate);
  const inputErrorEntries = Object.entries(inputErrors).filter(
    ([, message]) => message,
  );
  return inputErrorEntries.length === 0
    ? result
    : {
        errors: {
          ...result.errors,
          ...Object.fromEntries(inputErrorEntries),
        } as FieldErrorMap<Valid>,
      };
}
