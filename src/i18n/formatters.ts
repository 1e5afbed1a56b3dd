import type {TFunction} from 'i18next';
import {convertToHijri} from '../utils/hijriDate';
import type {Language} from '../utils/language';
import {
  countDaysBetween,
  type DateInterval,
  getWeekday,
  type LocalDate,
  parseLocalDate,
} from '../utils/localDate';
import {formatDecimal, formatMoney, localizeDigits} from './numberFormat';

/**
 * `full`: Friday, 19 February 2027. `weekday`: Friday, 19 February.
 * `long`: 19 February. `short`: 19 Feb. The last three add any year but today's.
 */
export type GregorianDateStyle = 'full' | 'weekday' | 'long' | 'short';

export interface Formatters {
  formatCount(value: number): string;
  /** Formats without group separators, for years, times and the text of inputs. */
  formatDigits(value: number | string): string;
  /** Formats a whole percentage, or a dash for null. */
  formatPercent(percent: number | null): string;
  formatAmount(amount: number, currency: string): string;
  formatList(items: string[]): string;
  /** Joins the parts of one line of details, omitting the absent ones. */
  joinDetails(parts: (string | false | null | undefined)[]): string;
  formatGregorianDate(date: LocalDate, style: GregorianDateStyle): string;
  /** Formats as "Today" or "Yesterday" where that applies. */
  formatRelativeDate(date: LocalDate, style: GregorianDateStyle): string;
  formatDateRange(range: DateInterval): string;
  formatMonthName(date: LocalDate, style: 'long' | 'short'): string;
  formatMonthAndYear(date: LocalDate): string;
  formatWeekday(date: LocalDate): string;
  formatHijriDay(date: LocalDate): string;
  formatHijriDate(date: LocalDate): string;
  /** Names the Hijri months that `range` spans. */
  formatHijriMonths(range: DateInterval): string;
  formatDuration(minuteCount: number): string;
}

export interface FormatterOptions {
  language: Language;
  today: LocalDate;
  hijriOffset: number;
}

export function createFormatters(
  t: TFunction,
  {language, today, hijriOffset}: FormatterOptions,
): Formatters {
  const names = t('dates.names', {returnObjects: true});
  const formatDigits: Formatters['formatDigits'] = value =>
    localizeDigits(value, language);
  const formatList: Formatters['formatList'] = items =>
    items.join(t('common.listSeparator'));

  const formatMonthName: Formatters['formatMonthName'] = (date, style) =>
    (style === 'short' ? names.shortMonths : names.months)[
      parseLocalDate(date).month - 1
    ];

  const formatGregorianDate: Formatters['formatGregorianDate'] = (
    date,
    style,
  ) => {
    const {year, day} = parseLocalDate(date);
    const dayAndMonth = `${formatDigits(day)} ${formatMonthName(date, style === 'short' ? 'short' : 'long')}`;
    const hasYear = style === 'full' || year !== parseLocalDate(today).year;
    const text = hasYear ? `${dayAndMonth} ${formatDigits(year)}` : dayAndMonth;
    return style === 'full' || style === 'weekday'
      ? formatList([names.weekdays[getWeekday(date)], text])
      : text;
  };

  const formatHijriDay: Formatters['formatHijriDay'] = date => {
    const {month, day} = convertToHijri(date, hijriOffset);
    return `${formatDigits(day)} ${names.hijriMonths[month - 1]}`;
  };

  return {
    formatDigits,
    formatList,
    formatMonthName,
    formatGregorianDate,
    formatHijriDay,
    joinDetails: parts =>
      parts.filter(Boolean).join(t('common.detailSeparator')),
    formatCount: value => formatDecimal(value, language),
    formatPercent: percent =>
      percent === null ? '–' : t('common.percent', {percent}),
    formatAmount: (amount, currency) =>
      t('common.amount', {amount: formatMoney(amount, language), currency}),
    formatRelativeDate: (date, style) =>
      [t('dates.today'), t('dates.yesterday')][countDaysBetween(date, today)] ??
      formatGregorianDate(date, style),
    formatDateRange: ({start, end}) =>
      start === end
        ? formatGregorianDate(start, 'weekday')
        : `${formatGregorianDate(start, 'short')} – ${formatGregorianDate(end, 'short')}`,
    formatMonthAndYear: date =>
      `${formatMonthName(date, 'long')} ${formatDigits(parseLocalDate(date).year)}`,
    formatWeekday: date => names.shortWeekdays[getWeekday(date)],
    formatHijriDate: date =>
      `${formatHijriDay(date)} ${formatDigits(convertToHijri(date, hijriOffset).year)}`,
    formatHijriMonths: ({start, end}) => {
      const first = convertToHijri(start, hijriOffset);
      const last = convertToHijri(end, hijriOffset);
      const lastText = `${names.hijriMonths[last.month - 1]} ${formatDigits(last.year)}`;
      const firstYear =
        first.year === last.year ? '' : ` ${formatDigits(first.year)}`;
      return first.month === last.month
        ? lastText
        : `${names.hijriMonths[first.month - 1]}${firstYear} – ${lastText}`;
    },
    formatDuration: minuteCount =>
      t('dates.duration', {
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      }),
  };
}
