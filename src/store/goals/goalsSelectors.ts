import {createSelector} from '@reduxjs/toolkit';
import {groupGoalsByStatus} from '../../model/goals/goalProgress';
import type {RootState} from '../storeTypes';

export const selectGoalsByStatus = createSelector(
  [(state: RootState) => state.goals],
  groupGoalsByStatus,
);
