import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import {
  buildDayStatusMap,
  countPrayedFard,
  type DayStatusMap,
  FARD_PRAYERS,
  listUnsetFardPrayers,
} from '../../model/prayer/prayerLog';
import {
  calculatePrayerRate,
  calculatePrayerStreak,
  countMakeupPrayers,
  getFirstLogDate,
  listCountedDates,
  type PrayerHistory,
  type StatusesByDate,
} from '../../model/prayer/prayerStatistics';
import {type LocalDate, shiftDate, toDayNumber} from '../../utils/localDate';
import type {RootState} from '../storeTypes';
import {selectToday} from '../todaySlice';

const NO_STATUSES: DayStatusMap = {};

const selectExcusedDayNumbers = createSelector(
  [(state: RootState) => state.prayer.excusedDays],
  (excusedDays): ReadonlySet<number> =>
    new Set(excusedDays.map(day => toDayNumber(day.date))),
);

export const selectPrayerHistory = createSelector(
  [
    (state: RootState) => state.prayer.tallies,
    selectExcusedDayNumbers,
    selectToday,
  ],
  (tallies, excusedDays, today): PrayerHistory => ({
    tallies,
    excusedDays,
    today,
  }),
);

/** The statuses of today and the 30 days before it. */
export const selectRecentStatuses = createSelector(
  [(state: RootState) => state.prayer.recentLogs],
  (logs): StatusesByDate => mapValues(groupBy(logs, 'date'), buildDayStatusMap),
);

export const selectPrayerStreak = createSelector(
  [selectPrayerHistory],
  calculatePrayerStreak,
);

export const selectMakeupPrayerCount = createSelector(
  [selectPrayerHistory],
  countMakeupPrayers,
);

export const selectPrayerRates = createSelector(
  [selectPrayerHistory, selectRecentStatuses],
  (history, statuses) => ({
    7: calculatePrayerRate(statuses, listCountedDates(history, 7)),
    30: calculatePrayerRate(statuses, listCountedDates(history, 30)),
  }),
);

export const selectRatesByPrayer = createSelector(
  [selectPrayerHistory, selectRecentStatuses],
  (history, statuses) => {
    const dates = listCountedDates(history, 30);
    return FARD_PRAYERS.map(prayer => ({
      prayer,
      rate: calculatePrayerRate(statuses, dates, [prayer]),
    }));
  },
);

/** `date` is today or one of the 30 days before it. */
export function selectRecentDayStatuses(
  state: RootState,
  date: LocalDate,
): DayStatusMap {
  return selectRecentStatuses(state)[date] ?? NO_STATUSES;
}

export function selectIsExcused(state: RootState, date: LocalDate): boolean {
  return selectExcusedDayNumbers(state).has(toDayNumber(date));
}

/** Counts yesterday's unset fard prayers, unless it is excused or precedes the first log. */
export function selectYesterdayUnsetCount(state: RootState): number {
  const yesterday = shiftDate(state.today, -1);
  const firstLogDate = getFirstLogDate(selectPrayerHistory(state));
  if (
    !firstLogDate ||
    yesterday < firstLogDate ||
    selectIsExcused(state, yesterday)
  ) {
    return 0;
  }
  return listUnsetFardPrayers(selectRecentDayStatuses(state, yesterday)).length;
}

/** Whether yesterday was excused and today is neither excused nor has a fard prayer prayed. */
export function selectCanContinueExcuse(state: RootState): boolean {
  const {today} = state;
  return (
    selectIsExcused(state, shiftDate(today, -1)) &&
    !selectIsExcused(state, today) &&
    countPrayedFard(selectRecentDayStatuses(state, today)) === 0
  );
}
