import {z} from 'zod/v3';
import {MAX_HIJRI_OFFSET} from '../../utils/hijriDate';
import {type Language, LANGUAGES} from '../../utils/language';
import type {LocalDate} from '../../utils/localDate';
import {parseNumberInput} from '../../utils/numberParser';
import {allowAbsent, titleSchema} from '../fieldSchemas';
import {
  validateFormRecord,
  type ValidationResult,
  withMessage,
} from '../recordValidation';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const MAX_PRIOR_MAKEUP_FAST_COUNT = 99_999;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  hijriOffset: z.number().int().min(-MAX_HIJRI_OFFSET).max(MAX_HIJRI_OFFSET),
  locationEnabled: z.boolean(),
  city: allowAbsent(titleSchema),
  country: allowAbsent(titleSchema),
  countryCode: allowAbsent(z.string().regex(/^[A-Z]{2}$/)),
  timeZone: titleSchema,
  journalLock: z.boolean(),
  onboarded: z.boolean(),
  taraweehEnabled: allowAbsent(z.boolean()).transform(
    isEnabled => isEnabled ?? false,
  ),
  priorMakeupFastCount: allowAbsent(
    z
      .number()
      .int(withMessage('inputErrors.notWholeNumber'))
      .nonnegative(withMessage('inputErrors.negative'))
      .max(
        MAX_PRIOR_MAKEUP_FAST_COUNT,
        withMessage('inputErrors.makeupCountTooLarge'),
      ),
  ).transform(count => count ?? 0),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The last export that was not cancelled on this device. */
export interface LastExport {
  date: LocalDate;
}

export function createDefaultSettings(
  language: Language,
  timeZone: string,
): Settings {
  return {
    language,
    theme: 'system',
    hijriOffset: 0,
    locationEnabled: false,
    city: null,
    country: null,
    countryCode: null,
    timeZone,
    journalLock: false,
    onboarded: false,
    taraweehEnabled: false,
    priorMakeupFastCount: 0,
  };
}

export function parsePriorMakeupCountForm({
  count,
}: {
  count: string;
}): ValidationResult<Pick<Settings, 'priorMakeupFastCount'>> {
  const {value, error} = parseNumberInput(count);
  return validateFormRecord(
    settingsSchema.pick({priorMakeupFastCount: true}),
    {priorMakeupFastCount: value},
    {priorMakeupFastCount: error},
  );
}
