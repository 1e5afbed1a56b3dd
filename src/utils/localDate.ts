import chunk from 'lodash-es/chunk';

/** A calendar date as `YYYY-MM-DD`. Dates compare chronologically as strings. */
export type LocalDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** Both ends are inclusive. */
export interface DateInterval {
  start: LocalDate;
  end: LocalDate;
}

/** The supported dates, all inside the range of the Umm al-Qura tables. */
export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '2149-12-31';

export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Returns the days since 1970-01-01. The arithmetic is in UTC, so daylight saving has no effect. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || text < MIN_DATE || text > MAX_DATE) {
    return false;
  }
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function parseLocalDate(date: LocalDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}

/** A `month` or `day` outside its range carries into the next field. */
export function buildLocalDate({year, month, day}: DateParts): LocalDate {
  return fromDayNumber(Date.UTC(year, month - 1, day) / MS_PER_DAY);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `end` minus `start` in days. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

/** Returns the weekday, where 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the latest date on or before `date` that falls on `firstWeekday`. */
function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const weekdayIndex =
    (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return shiftDate(date, -weekdayIndex);
}

/** Returns the Gregorian month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateInterval {
  const {year, month} = parseLocalDate(date);
  return {
    start: buildLocalDate({year, month: month + monthOffset, day: 1}),
    end: buildLocalDate({year, month: month + monthOffset + 1, day: 0}),
  };
}

/** Returns the `dayCount` days that end on `end`. */
export function getTrailingRange(
  end: LocalDate,
  dayCount: number,
): DateInterval {
  return {start: shiftDate(end, 1 - dayCount), end};
}

export function listDates({start, end}: DateInterval): LocalDate[] {
  return Array.from({length: countDaysBetween(start, end) + 1}, (_, index) =>
    shiftDate(start, index),
  );
}

/** Lists the whole weeks that cover `range`, each starting on `firstWeekday`. */
export function listWeeks(
  range: DateInterval,
  firstWeekday: number,
): LocalDate[][] {
  const start = getWeekStart(range.start, firstWeekday);
  const end = shiftDate(
    getWeekStart(range.end, firstWeekday),
    DAYS_PER_WEEK - 1,
  );
  return chunk(listDates({start, end}), DAYS_PER_WEEK);
}

export function isDateInRange(date: LocalDate, range: DateInterval): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns the date of `instant` in `timeZone`, by default the device's current zone. */
export function getDateOfInstant(instant: Date, timeZone?: string): LocalDate {
  // Hermes caches the zone behind Date's local getters; a new formatter reads the current one.
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(instant);
  return buildLocalDate(parseFormattedDate(text));
}

/** Parses a numeric `en-US` date. Hermes implements `formatToParts` unreliably. */
export function parseFormattedDate(text: string): DateParts {
  const digitGroups = text.match(/\d+/g);
  if (digitGroups?.length !== 3) {
    throw new Error(`Expected month, day and year in text "${text}"`);
  }
  const [month, day, year] = digitGroups.map(Number);
  return {year, month, day};
}
