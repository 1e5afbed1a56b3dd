import sortBy from 'lodash-es/sortBy';
import {
  convertToHijri,
  getHijriMonthRange,
  HIJRI_MONTH,
  isRamadan,
} from '../../utils/hijriDate';
import {
  type DateInterval,
  DAYS_PER_WEEK,
  getWeekday,
  isDateInRange,
  listDates,
  type LocalDate,
  shiftDate,
} from '../../utils/localDate';
import type {FastLog} from './fastLog';
import {getNextRamadanRange} from './ramadanDates';

export type NonFastingDay = 'eidAlFitr' | 'eidAlAdha' | 'tashriq';

/** In the order in which they are named when several fall on one date. */
const SUNNAH_FASTS = [
  'arafah',
  'ashura',
  'whiteDays',
  'shawwal',
  'monday',
  'thursday',
] as const;

export type SunnahFast = (typeof SUNNAH_FASTS)[number];

export const SHAWWAL_FAST_COUNT = 6;

export interface FastingOccasion extends DateInterval {
  id: SunnahFast | 'ramadan';
}

export function getNonFastingDay(
  date: LocalDate,
  hijriOffset: number,
): NonFastingDay | null {
  const {month, day} = convertToHijri(date, hijriOffset);
  if (month === HIJRI_MONTH.shawwal && day === 1) {
    return 'eidAlFitr';
  }
  if (month === HIJRI_MONTH.dhulHijjah && day >= 10 && day <= 13) {
    return day === 10 ? 'eidAlAdha' : 'tashriq';
  }
  return null;
}

function allowsVoluntaryFast(date: LocalDate, hijriOffset: number): boolean {
  return !isRamadan(date, hijriOffset) && !getNonFastingDay(date, hijriOffset);
}

/** Counts the voluntary fasts from 2 Shawwal of this Hijri year, up to six. */
export function countShawwalFasts(
  fastLogs: FastLog[],
  today: LocalDate,
  hijriOffset: number,
): number {
  const {year} = convertToHijri(today, hijriOffset);
  const shawwal = getHijriMonthRange(year, HIJRI_MONTH.shawwal, hijriOffset);
  if (!isDateInRange(today, shawwal)) {
    return 0;
  }
  const fasts = fastLogs.filter(
    ({date, kind, status}) =>
      date > shawwal.start &&
      date <= today &&
      kind === 'voluntary' &&
      status === 'fasted',
  );
  return Math.min(fasts.length, SHAWWAL_FAST_COUNT);
}

/** The Hijri days of each sunnah fast. `lastDay` 30 stands for the end of the month. */
const HIJRI_FASTS = {
  arafah: {month: HIJRI_MONTH.dhulHijjah, firstDay: 9, lastDay: 9},
  ashura: {month: HIJRI_MONTH.muharram, firstDay: 9, lastDay: 10},
  shawwal: {month: HIJRI_MONTH.shawwal, firstDay: 2, lastDay: 30},
};

const WHITE_DAYS = {firstDay: 13, lastDay: 15};

const WEEKDAY_FASTS = {monday: 1, thursday: 4};

/** Ramadan and Eid al-Fitr exclude at most five consecutive occurrences of a weekday. */
const WEEKDAY_SEARCH_DAYS = 6 * DAYS_PER_WEEK;

/** Lists the occurrences of `fast` around `today`, oldest first, as their consecutive dates. */
function listOccurrences(
  fast: SunnahFast,
  today: LocalDate,
  hijriOffset: number,
): LocalDate[][] {
  const {year, month: currentMonth} = convertToHijri(today, hijriOffset);
  const listHijriDays = (
    month: number,
    days: {firstDay: number; lastDay: number},
  ): LocalDate[] =>
    listDates(getHijriMonthRange(year, month, hijriOffset)).slice(
      days.firstDay - 1,
      days.lastDay,
    );

  switch (fast) {
    case 'monday':
    case 'thursday':
      return listDates({
        start: today,
        end: shiftDate(today, WEEKDAY_SEARCH_DAYS),
      })
        .filter(date => getWeekday(date) === WEEKDAY_FASTS[fast])
        .map(date => [date]);
    case 'whiteDays':
      return [0, 1, 2].map(monthOffset =>
        listHijriDays(currentMonth + monthOffset, WHITE_DAYS),
      );
    default:
      return [0, 12].map(monthOffset =>
        listHijriDays(HIJRI_FASTS[fast].month + monthOffset, HIJRI_FASTS[fast]),
      );
  }
}

function findNextOccasion(
  fast: SunnahFast,
  today: LocalDate,
  hijriOffset: number,
): FastingOccasion[] {
  return listOccurrences(fast, today, hijriOffset)
    .map(dates => dates.filter(date => allowsVoluntaryFast(date, hijriOffset)))
    .filter(dates => dates.some(date => date >= today))
    .slice(0, 1)
    .map(dates => ({id: fast, start: dates[0], end: dates[dates.length - 1]}));
}

/** Lists the current or next occurrence of each sunnah fast and the next Ramadan, soonest first. */
export function listUpcomingFasts(
  today: LocalDate,
  hijriOffset: number,
): FastingOccasion[] {
  const occasions: FastingOccasion[] = [
    {id: 'ramadan', ...getNextRamadanRange(today, hijriOffset)},
    ...SUNNAH_FASTS.flatMap(fast => findNextOccasion(fast, today, hijriOffset)),
  ];
  return sortBy(occasions, occasion =>
    occasion.start < today ? today : occasion.start,
  );
}
