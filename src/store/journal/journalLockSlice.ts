import {createSlice} from '@reduxjs/toolkit';
import type {RootState} from '../storeTypes';

export const journalLockSlice = createSlice({
  name: 'journalLock',
  initialState: {isUnlocked: false},
  reducers: {
    journalUnlocked: state => {
      state.isUnlocked = true;
    },
    journalLocked: state => {
      state.isUnlocked = false;
    },
  },
});

export const {journalUnlocked, journalLocked} = journalLockSlice.actions;

export function selectIsJournalLocked(state: RootState): boolean {
  return state.settings.journalLock && !state.journalLock.isUnlocked;
}
