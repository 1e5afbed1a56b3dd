import {StackActions, useNavigation} from '@react-navigation/native';
import type {Goal} from '../model/goals/goal';
import {saveGoal} from '../store/goals/goalsThunks';
import {useCommitAndClose} from './useCommitAndClose';

/** Returns a function that saves a goal and closes the sheet, into the celebration if that completes it. */
export function useGoalSaver(
  storedGoal: Goal | undefined,
): (goal: Goal) => void {
  const commitAndClose = useCommitAndClose();
  const navigation = useNavigation();

  return goal => {
    const isNewlyCompleted =
      goal.status === 'completed' && storedGoal?.status !== 'completed';
    const celebrate = (): void =>
      navigation.dispatch(StackActions.replace('GoalCelebration', {goal}));
    commitAndClose(saveGoal(goal), isNewlyCompleted ? celebrate : undefined);
  };
}
