import {createSlice} from '@reduxjs/toolkit';
import type {
  ParaProgress,
  QuranCycle,
  QuranGoal,
  ReadingLog,
} from '../../model/quran/quranRecords';
import {PACE_DAY_COUNT} from '../../model/quran/readingProgress';
import type {RecordChange} from '../../model/recordChange';
import type {Repository} from '../../services/db/Repository';
import {
  getTrailingRange,
  type LocalDate,
  MAX_DATE,
} from '../../utils/localDate';
import {changesCommitted, snapshotLoaded} from '../recordActions';
import {applySortedChange} from '../sortedRecords';

export interface QuranState {
  /** In creation order; the last is the current cycle. */
  cycles: QuranCycle[];
  /** The progress of the current cycle, ordered by para. */
  paraProgress: ParaProgress[];
  recentStart: LocalDate;
  /** The readings of all cycles from `recentStart` on, oldest first. */
  recentReadings: ReadingLog[];
  goal: QuranGoal | null;
}

const initialState: QuranState = {
  cycles: [],
  paraProgress: [],
  recentStart: MAX_DATE,
  recentReadings: [],
  goal: null,
};

export function readQuranState(
  repository: Repository,
  today: LocalDate,
): QuranState {
  const cycles = repository.readCollection('quranCycles');
  const currentCycle = cycles.at(-1);
  const recentStart = getTrailingRange(today, PACE_DAY_COUNT).start;
  return {
    cycles,
    paraProgress: currentCycle
      ? repository.readParaProgress(currentCycle.id)
      : [],
    recentStart,
    recentReadings: repository.readReadingLogs({
      start: recentStart,
      end: MAX_DATE,
    }),
    goal: repository.readCollection('quranGoal').at(0) ?? null,
  };
}

/** Only the undo of the first Quran action deletes a cycle, so no earlier cycle becomes current. */
function applyCycleChange(
  state: QuranState,
  {previous, next}: RecordChange<'quranCycles'>,
): void {
  if (previous && next) {
    state.cycles = state.cycles.map(cycle =>
      cycle.id === next.id ? next : cycle,
    );
  } else {
    state.cycles = next
      ? [...state.cycles, next]
      : state.cycles.filter(cycle => cycle.id !== previous?.id);
    state.paraProgress = [];
  }
}

function applyQuranChange(state: QuranState, change: RecordChange): void {
  switch (change.collection) {
    case 'quranCycles':
      applyCycleChange(state, change);
      break;
    case 'paraProgress':
      if (
        (change.next ?? change.previous)?.cycleId === state.cycles.at(-1)?.id
      ) {
        applySortedChange(
          state.paraProgress,
          change,
          progress => progress.para,
        );
      }
      break;
    case 'readingLogs': {
      const next =
        change.next && change.next.date >= state.recentStart
          ? change.next
          : null;
      applySortedChange(
        state.recentReadings,
        {previous: change.previous, next},
        reading => reading.date + reading.id,
      );
      break;
    }
    case 'quranGoal':
      state.goal = change.next;
      break;
  }
}

export const quranSlice = createSlice({
  name: 'quran',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(snapshotLoaded, (_state, {payload}) => payload.quran)
      .addCase(changesCommitted, (state, {payload}) => {
        payload.forEach(change => applyQuranChange(state, change));
      });
  },
});
