import {createSlice} from '@reduxjs/toolkit';
import type {RootState} from '../storeTypes';

export const journalLockSlice = createSlice({
  name: 'journalLock',
  initialState: {isAuthenticated: false},
  reducers: {
    journalUnlocked: state => {
      state.isAuthenticated = true;
    },
    journalLocked: state => {
      state.isAuthenticated = false;
    },
  },
});

export const {journalUnlocked, journalLocked} = journalLockSlice.actions;

export function selectIsJournalLocked(state: RootState): boolean {
  return state.settings.journalLock && !state.journalLock.isAuthenticated;
}
