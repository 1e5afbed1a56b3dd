import {z} from 'zod/v3';
import type {LocalDate} from '../../utils/localDate';
import {parseNumberInput} from '../../utils/numberParser';
import {positiveQuantitySchema} from '../fieldSchemas';
import {createRecordId} from '../recordId';
import {validateFormRecord, type ValidationResult} from '../recordValidation';
import {type Goal, type GoalCategory, goalSchema} from './goal';
import {settleGoal} from './goalProgress';

export interface GoalFormValues {
  title: string;
  category: GoalCategory;
  target: string;
  unit: string;
  progress: string;
  dueDate: LocalDate | null;
}

/** A blank progress is 0. `storedGoal` is undefined for a new goal. */
export function parseGoalForm(
  values: GoalFormValues,
  storedGoal: Goal | undefined,
  timestamp: string,
): ValidationResult<Goal> {
  const target = parseNumberInput(values.target);
  const progress = parseNumberInput(values.progress.trim() || '0');
  const goal: Goal = {
    id: createRecordId(),
    status: 'active',
    completedAt: null,
    ...storedGoal,
    ...values,
    title: values.title.trim(),
    unit: values.unit.trim(),
    target: target.value ?? 0,
    progress: progress.value ?? 0,
  };
  const result = validateFormRecord(goalSchema, settleGoal(goal, timestamp), {
    target: target.error,
    progress: progress.error,
  });
  // An invalid target is reported on its own field, and not again as the progress that it caps.
  return result.errors?.target
    ? {errors: {...result.errors, progress: progress.error}}
    : result;
}

const progressIncrementSchema = z.object({amount: positiveQuantitySchema});

export function parseProgressForm({
  amount,
}: {
  amount: string;
}): ValidationResult<{amount: number}> {
  const {value, error} = parseNumberInput(amount);
  return validateFormRecord(
    progressIncrementSchema,
    {amount: value},
    {amount: error},
  );
}
