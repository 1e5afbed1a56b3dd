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
import {
  type ParaSummary,
  sumRemainingPages,
  UNREAD_PARAS,
} from './cycleProgress';
import type {QuranGoal, QuranGoalUnit, ReadingFields} from './quranRecords';
import {getPara} from './quranTables';

export const PACE_DAY_COUNT = 14;

export function sumPages(readings: ReadingFields[]): number {
  return sumDecimals(readings.map(reading => reading.pages));
}

/** In paras, a reading counts as its pages divided by its para's page count. */
function sumDayReadings(
  readings: ReadingFields[],
  unit: QuranGoalUnit,
  date: LocalDate,
): number {
  const dayReadings = readings.filter(reading => reading.date === date);
  return unit === 'pages'
    ? sumPages(dayReadings)
    : sumBy(dayReadings, ({para, pages}) => pages / getPara(para).pageCount);
}

export function calculateDailyProgress(
  readings: ReadingFields[],
  unit: QuranGoalUnit,
  today: LocalDate,
): number {
  return roundToHundredths(sumDayReadings(readings, unit, today));
}

/** Returns the pages of the last reading day before `today` as a goal. `readings` is ordered by date. */
export function inferDailyGoal(
  readings: ReadingFields[],
  today: LocalDate,
): QuranGoal | null {
  const lastDate = readings.filter(({date}) => date < today).at(-1)?.date;
  return lastDate
    ? {unit: 'pages', dailyTarget: sumDayReadings(readings, 'pages', lastDate)}
    : null;
}

/** Returns the remaining pages of `paras`, taken in order, that add up to `paraCount` paras. */
function convertParasToPages(paraCount: number, paras: ParaSummary[]): number {
  let remainingParaCount = paraCount;
  let totalPages = 0;
  for (const {pageCount, remainingPages} of paras) {
    const pages = Math.min(remainingPages, remainingParaCount * pageCount);
    totalPages += pages;
    remainingParaCount -= pages / pageCount;
  }
  return totalPages;
}

/**
 * Returns the pages that a new reading of `para` starts with: the rest of the daily
 * goal, or the whole goal once it is met, and no more than remain from `para` on.
 */
export function suggestPageCount(
  readings: ReadingFields[],
  {unit, dailyTarget}: QuranGoal,
  paras: ParaSummary[],
  para: number,
  today: LocalDate,
): number {
  const isGoalMet =
    calculateDailyProgress(readings, unit, today) >= dailyTarget;
  const shortfall = isGoalMet
    ? dailyTarget
    : dailyTarget - sumDayReadings(readings, unit, today);
  const isRereading = paras[para - 1].remainingPages === 0;
  const followingParas = (isRereading ? UNREAD_PARAS : paras).slice(para - 1);
  return roundToHundredths(
    unit === 'paras'
      ? convertParasToPages(shortfall, followingParas)
      : Math.min(shortfall, sumRemainingPages(followingParas)),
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
