import rangeRight from 'lodash-es/rangeRight';
import {convertToHijri} from '../../utils/hijriDate';
import {
  countDaysBetween,
  type DateInterval,
  isDateInRange,
  type LocalDate,
  shiftDate,
} from '../../utils/localDate';
import type {FastLog} from './fastLog';
import {getLatestRamadanYear, getRamadanRange} from './ramadanDates';

/** The local moon sighting can move Ramadan by this many days. */
const SIGHTING_TOLERANCE_DAYS = 2;

export interface RamadanTally {
  hijriYear: number;
  fastedCount: number;
  dayCount: number;
}

function widenByTolerance({start, end}: DateInterval): DateInterval {
  return {
    start: shiftDate(start, -SIGHTING_TOLERANCE_DAYS),
    end: shiftDate(end, SIGHTING_TOLERANCE_DAYS),
  };
}

/** Whether a fast of kind `ramadan` on `date` counts in a tally. */
export function isCountedInRamadan(
  date: LocalDate,
  hijriOffset: number,
): boolean {
  const {year} = convertToHijri(date, hijriOffset);
  return isDateInRange(
    date,
    widenByTolerance(getRamadanRange(year, hijriOffset)),
  );
}

function isFastedRamadanDay(
  {kind, status, date}: FastLog,
  today: LocalDate,
): boolean {
  return kind === 'ramadan' && status === 'fasted' && date <= today;
}

export function calculateRamadanTally(
  fastLogs: FastLog[],
  hijriYear: number,
  today: LocalDate,
  hijriOffset: number,
): RamadanTally {
  const ramadan = getRamadanRange(hijriYear, hijriOffset);
  const countedRange = widenByTolerance(ramadan);
  const fastedCount = fastLogs.filter(
    fastLog =>
      isDateInRange(fastLog.date, countedRange) &&
      isFastedRamadanDay(fastLog, today),
  ).length;
  const monthDayCount = countDaysBetween(ramadan.start, ramadan.end) + 1;
  return {
    hijriYear,
    fastedCount,
    dayCount: Math.max(monthDayCount, fastedCount),
  };
}

/** Returns the tally of the latest Ramadan, or of the next one once an early fast counts in it. */
export function calculateLatestRamadanTally(
  fastLogs: FastLog[],
  today: LocalDate,
  hijriOffset: number,
): RamadanTally {
  const latestYear = getLatestRamadanYear(today, hijriOffset);
  const nextTally = calculateRamadanTally(
    fastLogs,
    latestYear + 1,
    today,
    hijriOffset,
  );
  return nextTally.fastedCount > 0
    ? nextTally
    : calculateRamadanTally(fastLogs, latestYear, today, hijriOffset);
}

/** Lists the tallies of the Ramadans before `hijriYear` that have a fast, newest first. */
export function listEarlierRamadanTallies(
  fastLogs: FastLog[],
  hijriYear: number,
  today: LocalDate,
  hijriOffset: number,
): RamadanTally[] {
  const firstFast = fastLogs.find(fastLog =>
    isFastedRamadanDay(fastLog, today),
  );
  if (!firstFast) {
    return [];
  }
  return rangeRight(
    convertToHijri(firstFast.date, hijriOffset).year,
    hijriYear,
    1,
  )
    .map(year => calculateRamadanTally(fastLogs, year, today, hijriOffset))
    .filter(tally => tally.fastedCount > 0);
}
