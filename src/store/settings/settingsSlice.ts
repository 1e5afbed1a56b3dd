import {createSlice} from '@reduxjs/toolkit';
import {filterChanges} from '../../model/recordChange';
import {
  createDefaultSettings,
  type Settings,
} from '../../model/settings/settings';
import {changesCommitted, snapshotLoaded} from '../recordActions';
import type {RootState} from '../storeTypes';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('en', 'UTC'),
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(snapshotLoaded, (_state, {payload}) => payload.settings)
      .addCase(
        changesCommitted,
        (state, {payload}) =>
          filterChanges(payload, 'settings').at(-1)?.next ?? state,
      );
  },
});

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectHijriOffset(state: RootState): number {
  return state.settings.hijriOffset;
}
