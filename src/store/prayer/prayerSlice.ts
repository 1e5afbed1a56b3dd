import {createSlice} from '@reduxjs/toolkit';
import type {ExcusedDay} from '../../model/prayer/excusedDay';
import {
  adjustTally,
  findTally,
  type PrayerDayTally,
} from '../../model/prayer/prayerDayTally';
import type {PrayerLog} from '../../model/prayer/prayerLog';
import {filterChanges, type RecordChange} from '../../model/recordChange';
import type {Repository} from '../../services/db/Repository';
import {
  getTrailingRange,
  type LocalDate,
  MAX_DATE,
} from '../../utils/localDate';
import {changesCommitted, snapshotLoaded} from '../recordActions';
import {applySortedChange} from '../sortedRecords';

/** Today and the 30 days before it. */
export const RECENT_PRAYER_DAY_COUNT = 31;

export interface PrayerState {
  /** One tally for each date that has a log, oldest first. */
  tallies: PrayerDayTally[];
  recentStart: LocalDate;
  /** The logs from `recentStart` on, ordered by date and prayer. */
  recentLogs: PrayerLog[];
  /** Oldest first. */
  excusedDays: ExcusedDay[];
}

const initialState: PrayerState = {
  tallies: [],
  recentStart: MAX_DATE,
  recentLogs: [],
  excusedDays: [],
};

export function readPrayerState(
  repository: Repository,
  today: LocalDate,
): PrayerState {
  const recentStart = getTrailingRange(today, RECENT_PRAYER_DAY_COUNT).start;
  return {
    tallies: repository.readPrayerDayTallies(),
    recentStart,
    recentLogs: repository.readPrayerLogs({start: recentStart, end: MAX_DATE}),
    excusedDays: repository.readCollection('excusedDays'),
  };
}

function updateTallies(
  tallies: PrayerDayTally[],
  date: LocalDate,
  {previous, next}: RecordChange<'prayerLogs'>,
): void {
  const storedTally = findTally(tallies, date);
  const reducedTally = previous
    ? adjustTally(storedTally, previous, -1)
    : storedTally;
  const tally = next ? adjustTally(reducedTally, next, 1) : reducedTally;
  applySortedChange(
    tallies,
    {previous: storedTally, next: tally.logCount > 0 ? tally : null},
    ({dayNumber}) => dayNumber,
  );
}

function applyLogChange(
  state: PrayerState,
  change: RecordChange<'prayerLogs'>,
): void {
  const date = (change.next ?? change.previous)?.date;
  if (!date) {
    return;
  }
  updateTallies(state.tallies, date, change);
  if (date >= state.recentStart) {
    applySortedChange(state.recentLogs, change, log => log.date + log.prayer);
  }
}

export const prayerSlice = createSlice({
  name: 'prayer',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(snapshotLoaded, (_state, {payload}) => payload.prayer)
      .addCase(changesCommitted, (state, {payload}) => {
        for (const change of filterChanges(payload, 'prayerLogs')) {
          applyLogChange(state, change);
        }
        for (const change of filterChanges(payload, 'excusedDays')) {
          applySortedChange(state.excusedDays, change, day => day.date);
        }
      });
  },
});
