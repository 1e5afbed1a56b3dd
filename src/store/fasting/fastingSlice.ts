import {createSlice} from '@reduxjs/toolkit';
import type {FastLog} from '../../model/fasting/fastLog';
import {filterChanges} from '../../model/recordChange';
import {changesCommitted, snapshotLoaded} from '../recordActions';
import {applySortedChange} from '../sortedRecords';

/** Every fast, oldest first. */
const initialState: FastLog[] = [];

export const fastingSlice = createSlice({
  name: 'fastLogs',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(snapshotLoaded, (_state, {payload}) => payload.fastLogs)
      .addCase(changesCommitted, (state, {payload}) => {
        for (const change of filterChanges(payload, 'fastLogs')) {
          applySortedChange(state, change, fastLog => fastLog.date);
        }
      });
  },
});
