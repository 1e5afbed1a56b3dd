import {createSlice} from '@reduxjs/toolkit';
import type {Goal} from '../../model/goals/goal';
import {filterChanges} from '../../model/recordChange';
import {changesCommitted, snapshotLoaded} from '../recordActions';
import {applySortedChange} from '../sortedRecords';

/** Every goal, ordered by id. */
const initialState: Goal[] = [];

export const goalsSlice = createSlice({
  name: 'goals',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(snapshotLoaded, (_state, {payload}) => payload.goals)
      .addCase(changesCommitted, (state, {payload}) => {
        for (const change of filterChanges(payload, 'goals')) {
          applySortedChange(state, change, goal => goal.id);
        }
      });
  },
});
