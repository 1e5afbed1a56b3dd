import memoize from 'lodash-es/memoize';
import {
  type DateParts,
  type DateInterval,
  fromDayNumber,
  type LocalDate,
  MS_PER_DAY,
  parseFormattedDate,
  toDayNumber,
} from './localDate';

export type HijriDate = DateParts;

export const HIJRI_MONTH = {
  muharram: 1,
  ramadan: 9,
  shawwal: 10,
  dhulHijjah: 12,
} as const;

export const MAX_HIJRI_OFFSET = 2;

const MEAN_MONTH_DAY_COUNT = 29.530588;

/** A day in the middle of Muharram 1448, from which other months are estimated. */
const REFERENCE = {year: 1448, dayNumber: toDayNumber('2026-06-30')};

// The calendar is named in the locale because Android rejects it as an option.
const ummAlQuraFormatter = new Intl.DateTimeFormat(
  'en-US-u-ca-islamic-umalqura',
  {timeZone: 'UTC', year: 'numeric', month: 'numeric', day: 'numeric'},
);

// Memoized because each call crosses into Java on Android.
const convertDayNumber = memoize((dayNumber: number): HijriDate => {
  const noon = new Date((dayNumber + 0.5) * MS_PER_DAY);
  return parseFormattedDate(ummAlQuraFormatter.format(noon));
});

export function convertToHijri(
  date: LocalDate,
  hijriOffset: number,
): HijriDate {
  return convertDayNumber(toDayNumber(date) + hijriOffset);
}

export function isRamadan(date: LocalDate, hijriOffset: number): boolean {
  return convertToHijri(date, hijriOffset).month === HIJRI_MONTH.ramadan;
}

/** A `month` above 12 carries into the next year, and `day` 0 is the previous month's last day. */
export function convertFromHijri(
  {year, month, day}: HijriDate,
  hijriOffset: number,
): LocalDate {
  const monthCount = (year - REFERENCE.year) * 12 + month - 1;
  const midMonthDayNumber =
    REFERENCE.dayNumber + Math.round(monthCount * MEAN_MONTH_DAY_COUNT);
  const midMonthDay = convertDayNumber(midMonthDayNumber).day;
  return fromDayNumber(midMonthDayNumber - midMonthDay + day - hijriOffset);
}

export function getHijriMonthRange(
  year: number,
  month: number,
  hijriOffset: number,
): DateInterval {
  return {
    start: convertFromHijri({year, month, day: 1}, hijriOffset),
    end: convertFromHijri({year, month: month + 1, day: 0}, hijriOffset),
  };
}

export function getHijriYearRange(
  year: number,
  hijriOffset: number,
): DateInterval {
  return {
    start: convertFromHijri({year, month: 1, day: 1}, hijriOffset),
    end: convertFromHijri({year: year + 1, month: 1, day: 0}, hijriOffset),
  };
}
