import {z} from 'zod/v3';
import {
  allowAbsent,
  dateSchema,
  idSchema,
  noteSchema,
  positiveQuantitySchema,
} from '../fieldSchemas';
import {withMessage} from '../recordValidation';

export const CHARITY_TYPES = ['zakat', 'fitrana', 'sadqa'] as const;
export const OBLIGATIONS = ['obligatory', 'voluntary'] as const;

export type CharityType = (typeof CHARITY_TYPES)[number];
export type Obligation = (typeof OBLIGATIONS)[number];

export function getObligation(type: CharityType): Obligation {
  return type === 'sadqa' ? 'voluntary' : 'obligatory';
}

/** A decimal string, normalized to 2 decimals. */
const amountSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, withMessage('inputErrors.notANumber'))
  .transform(Number)
  .pipe(positiveQuantitySchema)
  .transform(amount => amount.toFixed(2));

export const charityRecordSchema = z
  .object({
    id: idSchema,
    type: z.enum(CHARITY_TYPES),
    obligation: z.enum(OBLIGATIONS),
    amount: amountSchema,
    // Any well-formed code is valid, so that a record outlives its currency.
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/, withMessage('inputErrors.invalidCurrency')),
    date: dateSchema,
    note: allowAbsent(noteSchema),
  })
  .refine(
    ({type, obligation}) => obligation === getObligation(type),
    withMessage('inputErrors.obligationMismatch', 'obligation'),
  );

export type CharityRecord = z.infer<typeof charityRecordSchema>;
