import {
  convertToHijri,
  getHijriMonthRange,
  HIJRI_MONTH,
  isRamadan,
} from '../../utils/hijriDate';
import {
  countDaysBetween,
  type DateInterval,
  type LocalDate,
  shiftDate,
} from '../../utils/localDate';

export function getRamadanRange(
  hijriYear: number,
  hijriOffset: number,
): DateInterval {
  return getHijriMonthRange(hijriYear, HIJRI_MONTH.ramadan, hijriOffset);
}

/** Returns the Hijri year of the last Ramadan that started on or before `date`. */
export function getLatestRamadanYear(
  date: LocalDate,
  hijriOffset: number,
): number {
  const {year, month} = convertToHijri(date, hijriOffset);
  return month >= HIJRI_MONTH.ramadan ? year : year - 1;
}

/** Returns the first Ramadan that starts after `date`. */
export function getNextRamadanRange(
  date: LocalDate,
  hijriOffset: number,
): DateInterval {
  return getRamadanRange(
    getLatestRamadanYear(date, hijriOffset) + 1,
    hijriOffset,
  );
}

export function isRamadanEve(date: LocalDate, hijriOffset: number): boolean {
  return (
    !isRamadan(date, hijriOffset) && isRamadan(shiftDate(date, 1), hijriOffset)
  );
}

/** Whether `date` is within a day of the first or the last day of Ramadan. */
export function isNearRamadanBoundary(
  date: LocalDate,
  hijriOffset: number,
): boolean {
  const {year} = convertToHijri(date, hijriOffset);
  const {start, end} = getRamadanRange(year, hijriOffset);
  return [start, end].some(
    boundary => Math.abs(countDaysBetween(boundary, date)) <= 1,
  );
}

export function countDaysUntilRamadan(
  date: LocalDate,
  hijriOffset: number,
): number {
  return countDaysBetween(date, getNextRamadanRange(date, hijriOffset).start);
}

/** Returns the last day of the Ramadan that `date` is in, or else of the next one. */
export function getComingRamadanEnd(
  date: LocalDate,
  hijriOffset: number,
): LocalDate {
  const {end} = getRamadanRange(
    getLatestRamadanYear(date, hijriOffset),
    hijriOffset,
  );
  return date <= end ? end : getNextRamadanRange(date, hijriOffset).end;
}
