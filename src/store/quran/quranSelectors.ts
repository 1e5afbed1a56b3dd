import type {QuranCycle, QuranGoal} from '../../model/quran/quranRecords';
import {
  calculateDailyProgress,
  calculateReadingPace,
} from '../../model/quran/readingProgress';
import type {RootState} from '../storeTypes';

export function selectCurrentCycle(state: RootState): QuranCycle | null {
  return state.quran.cycles.at(-1) ?? null;
}

export function selectQuranGoal(state: RootState): QuranGoal | null {
  return state.quran.goal;
}

/** In the unit of the daily goal, or in pages without one. */
export function selectDailyProgress({quran, today}: RootState): number {
  return calculateDailyProgress(
    quran.recentReadings,
    quran.goal?.unit ?? 'pages',
    today,
  );
}

export function selectReadingPace({quran, today}: RootState): number {
  return calculateReadingPace(
    quran.recentReadings,
    quran.cycles.at(0)?.startedAt ?? today,
    today,
  );
}
