import type {TranslationKey} from '../../i18n/translationKey';
import type {Goal} from '../../model/goals/goal';
import {settleGoal} from '../../model/goals/goalProgress';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';

function commitGoal(
  id: string,
  next: Goal | null,
  undoMessage?: TranslationKey,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const previous = getState().goals.find(goal => goal.id === id) ?? null;
    return dispatch(
      commitChanges([{collection: 'goals', previous, next}], undoMessage),
    );
  };
}

export function saveGoal(goal: Goal): AppThunk<boolean> {
  return commitGoal(goal.id, goal);
}

export function archiveGoal(goal: Goal): AppThunk<boolean> {
  return commitGoal(
    goal.id,
    {...goal, status: 'archived'},
    'goals.undo.archived',
  );
}

export function restoreGoal(goal: Goal): AppThunk<boolean> {
  return (dispatch, _getState, {clock}) =>
    dispatch(
      commitGoal(
        goal.id,
        settleGoal({...goal, status: 'active'}, clock.getTimestamp()),
        'goals.undo.restored',
      ),
    );
}

export function deleteGoal(goal: Goal): AppThunk<boolean> {
  return commitGoal(goal.id, null, 'goals.undo.deleted');
}
