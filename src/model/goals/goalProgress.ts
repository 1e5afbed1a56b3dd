import sortBy from 'lodash-es/sortBy';
import {sumDecimals} from '../../utils/hundredths';
import type {Goal, GoalStatus} from './goal';

/** Caps the progress at the target, and completes or reactivates a goal that is not archived. */
export function settleGoal(goal: Goal, timestamp: string): Goal {
  const progress = Math.min(goal.progress, goal.target);
  const isReached = progress >= goal.target;
  const openStatus = isReached ? 'completed' : 'active';
  return {
    ...goal,
    progress,
    status: goal.status === 'archived' ? 'archived' : openStatus,
    completedAt: isReached ? (goal.completedAt ?? timestamp) : null,
  };
}

export function addGoalProgress(
  goal: Goal,
  amount: number,
  timestamp: string,
): Goal {
  return settleGoal(
    {...goal, progress: sumDecimals([goal.progress, amount])},
    timestamp,
  );
}

export function getRemainingProgress({target, progress}: Goal): number {
  return sumDecimals([target, -progress]);
}

/** Active goals are ordered by due date, undated ones last; completed goals newest first. */
export function groupGoalsByStatus(goals: Goal[]): Record<GoalStatus, Goal[]> {
  const filterGoals = (status: GoalStatus): Goal[] =>
    goals.filter(goal => goal.status === status);
  return {
    active: sortBy(filterGoals('active'), 'dueDate'),
    completed: sortBy(filterGoals('completed'), 'completedAt').reverse(),
    archived: filterGoals('archived'),
  };
}
