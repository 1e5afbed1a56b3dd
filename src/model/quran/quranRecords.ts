import {z} from 'zod/v3';
import {countDaysBetween, type LocalDate} from '../../utils/localDate';
import {
  allowAbsent,
  dateSchema,
  idSchema,
  positiveQuantitySchema,
} from '../fieldSchemas';
import {createRecordId} from '../recordId';
import {withMessage} from '../recordValidation';
import {checkBookmark} from './bookmark';
import {MUSHAF_PAGE_COUNT, PARA_COUNT, SURAH_COUNT} from './quranTables';

const PARA_STATES = ['not_started', 'in_progress', 'complete'] as const;
export const QURAN_GOAL_UNITS = ['pages', 'paras'] as const;

export type ParaState = (typeof PARA_STATES)[number];
export type QuranGoalUnit = (typeof QURAN_GOAL_UNITS)[number];

const paraSchema = z.number().int().min(1).max(PARA_COUNT);

const surahSchema = z.number().int().min(1).max(SURAH_COUNT);

const pageCountSchema = positiveQuantitySchema.refine(
  pages => pages <= MUSHAF_PAGE_COUNT,
  withMessage('inputErrors.tooManyPages'),
);

export const quranCycleSchema = z
  .object({
    id: idSchema,
    startedAt: dateSchema,
    completedAt: allowAbsent(dateSchema),
    bookmarkPara: paraSchema,
    bookmarkSurah: allowAbsent(surahSchema),
    bookmarkAyah: allowAbsent(
      z.number().int(withMessage('inputErrors.notWholeNumber')),
    ),
    targetDate: allowAbsent(dateSchema),
  })
  .superRefine((cycle, context) => {
    const message = checkBookmark(cycle);
    if (message) {
      context.addIssue({
        code: 'custom',
        ...withMessage(message, 'bookmarkAyah'),
      });
    }
  });

export const paraProgressSchema = z.object({
  cycleId: idSchema,
  para: paraSchema,
  state: z.enum(PARA_STATES),
});

export const readingLogSchema = z.object({
  id: idSchema,
  cycleId: idSchema,
  date: dateSchema,
  para: paraSchema,
  pages: pageCountSchema,
});

export const quranGoalSchema = z
  .object({unit: z.enum(QURAN_GOAL_UNITS), dailyTarget: positiveQuantitySchema})
  .refine(
    ({unit, dailyTarget}) =>
      unit !== 'pages' || dailyTarget <= MUSHAF_PAGE_COUNT,
    withMessage('inputErrors.tooManyPages', 'dailyTarget'),
  )
  .refine(
    ({unit, dailyTarget}) => unit !== 'paras' || dailyTarget <= PARA_COUNT,
    withMessage('inputErrors.tooManyParas', 'dailyTarget'),
  );

export type QuranCycle = z.infer<typeof quranCycleSchema>;
export type ParaProgress = z.infer<typeof paraProgressSchema>;
export type ReadingLog = z.infer<typeof readingLogSchema>;
export type QuranGoal = z.infer<typeof quranGoalSchema>;

/** A reading before it is assigned to the current cycle. */
export type ReadingFields = Pick<ReadingLog, 'date' | 'para' | 'pages'>;

export function createQuranCycle(startedAt: LocalDate): QuranCycle {
  return {
    id: createRecordId(),
    startedAt,
    completedAt: null,
    bookmarkPara: 1,
    bookmarkSurah: null,
    bookmarkAyah: null,
    targetDate: null,
  };
}

/** Counts the first and the last day. */
export function countCycleDays(
  startedAt: LocalDate,
  completedAt: LocalDate,
): number {
  return Math.max(countDaysBetween(startedAt, completedAt), 0) + 1;
}
