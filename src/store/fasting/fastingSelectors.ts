import {createSelector} from '@reduxjs/toolkit';
import {
  countShawwalFasts,
  listUpcomingFasts,
} from '../../model/fasting/fastingOccasions';
import {calculateFastingStreak} from '../../model/fasting/fastingStreak';
import {type FastLog, findFastLog} from '../../model/fasting/fastLog';
import {calculateMakeupLedger} from '../../model/fasting/makeupFasts';
import {
  calculateLatestRamadanTally,
  listEarlierRamadanTallies,
} from '../../model/fasting/ramadanTally';
import type {LocalDate} from '../../utils/localDate';
import {selectHijriOffset} from '../settings/settingsSlice';
import type {RootState} from '../storeTypes';
import {selectToday} from '../todaySlice';

export function selectFastLogs(state: RootState): FastLog[] {
  return state.fastLogs;
}

export function selectFastLog(
  state: RootState,
  date: LocalDate,
): FastLog | null {
  return findFastLog(state.fastLogs, date);
}

export const selectFastingStreak = createSelector(
  [selectFastLogs, selectToday],
  calculateFastingStreak,
);

export const selectRamadanTally = createSelector(
  [selectFastLogs, selectToday, selectHijriOffset],
  calculateLatestRamadanTally,
);

export const selectEarlierRamadanTallies = createSelector(
  [
    selectFastLogs,
    (state: RootState) => selectRamadanTally(state).hijriYear,
    selectToday,
    selectHijriOffset,
  ],
  listEarlierRamadanTallies,
);

export const selectMakeupLedger = createSelector(
  [
    selectFastLogs,
    (state: RootState) => state.settings.priorMakeupFastCount,
    selectToday,
  ],
  calculateMakeupLedger,
);

export const selectShawwalFastCount = createSelector(
  [selectFastLogs, selectToday, selectHijriOffset],
  countShawwalFasts,
);

export const selectUpcomingFasts = createSelector(
  [selectToday, selectHijriOffset],
  listUpcomingFasts,
);
