import {z} from 'zod/v3';
import {dateSchema} from '../../src/model/fieldSchemas';
import {THEME_PREFERENCES} from '../../src/model/settings/settings';
import type {PositionResult} from '../../src/services/LocationProvider';
import {LANGUAGES} from '../../src/utils/language';

const positionSchema = z.union([
  z
    .enum(['denied', 'timeout', 'unavailable'])
    .transform((status): PositionResult => ({status})),
  z
    .string()
    .regex(/^-?[\d.]+,-?[\d.]+$/)
    .transform((text): PositionResult => {
      const [latitude, longitude] = text.split(',').map(Number);
      return {status: 'located', coordinates: {latitude, longitude}};
    }),
]);

const flagSchema = z
  .enum(['true', 'false'])
  .default('false')
  .transform(text => text === 'true');

const previewOptionsSchema = z.object({
  date: dateSchema.optional(),
  sampleData: z.enum(['empty', 'ramadan', 'ten-years']).optional(),
  language: z.enum(LANGUAGES).default('en'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  journalLock: flagSchema,
  location: positionSchema.optional(),
  authResult: z
    .enum(['available', 'unavailable', 'cancelled', 'failed'])
    .default('available'),
  failWrites: flagSchema,
  failReads: flagSchema,
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Throws an error that names each invalid query parameter. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
}
