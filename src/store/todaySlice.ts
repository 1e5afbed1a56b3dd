import {createSlice} from '@reduxjs/toolkit';
import {type LocalDate, MIN_DATE} from '../utils/localDate';
import {snapshotLoaded} from './recordActions';
import type {RootState} from './storeTypes';

export const todaySlice = createSlice({
  name: 'today',
  initialState: MIN_DATE,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(snapshotLoaded, (_state, {payload}) => payload.today);
  },
});

export function selectToday(state: RootState): LocalDate {
  return state.today;
}
