import {z} from 'zod/v3';
import {
  allowAbsent,
  dateSchema,
  idSchema,
  positiveQuantitySchema,
  quantitySchema,
  requireText,
  timestampSchema,
  titleSchema,
} from '../fieldSchemas';
import {withMessage} from '../recordValidation';

export const GOAL_CATEGORIES = [
  'quran',
  'prayer',
  'charity',
  'memorisation',
  'other',
] as const;
export const GOAL_STATUSES = ['active', 'completed', 'archived'] as const;

export type GoalCategory = (typeof GOAL_CATEGORIES)[number];
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export const goalSchema = z
  .object({
    id: idSchema,
    title: requireText(titleSchema),
    category: z.enum(GOAL_CATEGORIES),
    target: positiveQuantitySchema,
    unit: titleSchema,
    progress: quantitySchema,
    dueDate: allowAbsent(dateSchema),
    status: z.enum(GOAL_STATUSES),
    completedAt: allowAbsent(timestampSchema),
  })
  .refine(
    ({progress, target}) => progress <= target,
    withMessage('inputErrors.progressAboveTarget', 'progress'),
  )
  .refine(
    ({status, progress, target}) =>
      status === 'archived' || (status === 'completed') === progress >= target,
    withMessage('inputErrors.goalStatusMismatch', 'status'),
  );

export type Goal = z.infer<typeof goalSchema>;

/** The fields of a suggested goal. */
export type GoalTemplate = Pick<Goal, 'title' | 'category' | 'target' | 'unit'>;
