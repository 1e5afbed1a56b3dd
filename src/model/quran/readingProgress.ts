import sumBy from 'lodash-es/sumBy';
import {roundToHundredths, sumDecimals} from '../../utils/hundredths';
import {
  countDaysBetween,
  getTrailingRange,
  isDateInRange,
  type LocalDate,
  MAX_DATE,
  shiftDate,
} from '../../utils/localDate';
import type {QuranGoal, QuranGoalUnit, ReadingFields} from './quranRecords';
import {getPara, MUSHAF_PAGE_COUNT} from './quranTables';

export const PACE_DAY_COUNT = 14;

export function sumPages(readings: ReadingFields[]): number {
  return sumDecimals(readings.map(reading => reading.pages));
}

/** In paras, a reading counts as its pages divided by its para's page count. */
export function calculateDailyProgress(
  readings: ReadingFields[],
  unit: QuranGoalUnit,
  today: LocalDate,
): number {
  const todayReadings = readings.filter(reading => reading.date === today);
  return unit === 'pages'
    ? sumPages(todayReadings)
    : roundToHundredths(
        sumBy(
          todayReadings,
          ({para, pages}) => pages / getPara(para).pageCount,
        ),
      );
}

/**
 * Returns the pages that a new reading of `para` starts with: the rest of the daily
 * goal, the whole goal once it is met, or without a goal the last reading's pages.
 */
export function suggestPageCount(
  readings: ReadingFields[],
  goal: QuranGoal | null,
  para: number,
  today: LocalDate,
): number | null {
  if (!goal) {
    return readings.at(-1)?.pages ?? null;
  }
  const shortfall =
    goal.dailyTarget - calculateDailyProgress(readings, goal.unit, today);
  const pagesPerUnit = goal.unit === 'paras' ? getPara(para).pageCount : 1;
  return Math.min(
    roundToHundredths(
      (shortfall > 0 ? shortfall : goal.dailyTarget) * pagesPerUnit,
    ),
    MUSHAF_PAGE_COUNT,
  );
}

/**
 * Returns the pages a day over the last 14 days. `readings` is ordered by date. Days
 * before both `firstCycleStart` and the first reading are left out.
 */
export function calculateReadingPace(
  readings: ReadingFields[],
  firstCycleStart: LocalDate,
  today: LocalDate,
): number {
  const paceRange = getTrailingRange(today, PACE_DAY_COUNT);
  const paceReadings = readings.filter(reading =>
    isDateInRange(reading.date, paceRange),
  );
  const elapsedDayCount = Math.max(
    countDaysBetween(firstCycleStart, today),
    countDaysBetween(paceReadings.at(0)?.date ?? today, today),
  );
  return sumPages(paceReadings) / Math.min(elapsedDayCount + 1, PACE_DAY_COUNT);
}

/** Returns null when no page remains or `pagesPerDay` reaches no supported date. */
export function projectFinishDate(
  remainingPages: number,
  pagesPerDay: number,
  today: LocalDate,
): LocalDate | null {
  const dayCount = Math.ceil(remainingPages / pagesPerDay);
  return remainingPages > 0 && dayCount <= countDaysBetween(today, MAX_DATE)
    ? shiftDate(today, dayCount)
    : null;
}

/** Counts today as a reading day. Returns null once `targetDate` has passed. */
export function calculateRequiredPace(
  remainingPages: number,
  targetDate: LocalDate,
  today: LocalDate,
): number | null {
  return targetDate < today
    ? null
    : Math.ceil(remainingPages / (countDaysBetween(today, targetDate) + 1));
}
