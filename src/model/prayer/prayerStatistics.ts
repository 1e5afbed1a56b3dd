import sumBy from 'lodash-es/sumBy';
import {
  fromDayNumber,
  getTrailingRange,
  listDates,
  type LocalDate,
  toDayNumber,
} from '../../utils/localDate';
import {calculateStreak, type Streak} from '../streak';
import type {PrayerDayTally} from './prayerDayTally';
import {
  type DayStatusMap,
  FARD_PRAYERS,
  type FardPrayer,
  isPrayed,
} from './prayerLog';

export interface PrayerHistory {
  tallies: PrayerDayTally[];
  /** Day numbers. */
  excusedDays: ReadonlySet<number>;
  today: LocalDate;
}

export type StatusesByDate = Partial<Record<LocalDate, DayStatusMap>>;

export function calculatePrayerStreak({
  tallies,
  excusedDays,
  today,
}: PrayerHistory): Streak {
  const completeDays = tallies
    .filter(tally => tally.prayedCount === FARD_PRAYERS.length)
    .map(tally => tally.dayNumber);
  return calculateStreak(completeDays, excusedDays, toDayNumber(today));
}

export function getFirstLogDate({tallies}: PrayerHistory): LocalDate | null {
  return tallies.length > 0 ? fromDayNumber(tallies[0].dayNumber) : null;
}

/** Lists the last `dayCount` dates, without excused days and days before the first log. */
export function listCountedDates(
  history: PrayerHistory,
  dayCount: number,
): LocalDate[] {
  const firstLogDate = getFirstLogDate(history);
  return listDates(getTrailingRange(history.today, dayCount)).filter(
    date =>
      firstLogDate !== null &&
      date >= firstLogDate &&
      !history.excusedDays.has(toDayNumber(date)),
  );
}

/** Returns the whole percentage of `prayers` prayed on `dates`, or null without a date. */
export function calculatePrayerRate(
  statusesByDate: StatusesByDate,
  dates: LocalDate[],
  prayers: readonly FardPrayer[] = FARD_PRAYERS,
): number | null {
  if (dates.length === 0) {
    return null;
  }
  const prayedCount = sumBy(
    dates,
    date =>
      prayers.filter(prayer => isPrayed(statusesByDate[date]?.[prayer])).length,
  );
  return Math.round((100 * prayedCount) / (prayers.length * dates.length));
}

export function countMakeupPrayers({
  tallies,
  excusedDays,
  today,
}: PrayerHistory): number {
  const todayNumber = toDayNumber(today);
  return sumBy(tallies, ({dayNumber, missedCount}) =>
    missedCount > 0 && dayNumber <= todayNumber && !excusedDays.has(dayNumber)
      ? missedCount
      : 0,
  );
}
