import {createSlice} from '@reduxjs/toolkit';
import mapValues from 'lodash-es/mapValues';
import {listSubjects, type Subject} from '../model/recordChange';
import {changesCommitted, snapshotLoaded} from './recordActions';

const initialState: Record<Subject, number> = {
  settings: 0,
  prayer: 0,
  fasting: 0,
  quran: 0,
  journal: 0,
  journalDraft: 0,
  goals: 0,
  charity: 0,
};

/** Counts the writes to each subject, so that repository queries know when to run again. */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(snapshotLoaded, state =>
        mapValues(state, revision => revision + 1),
      )
      .addCase(changesCommitted, (state, {payload}) => {
        for (const subject of listSubjects(payload)) {
          state[subject] += 1;
        }
      });
  },
});
