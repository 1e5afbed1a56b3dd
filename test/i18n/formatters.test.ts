import {createI18n} from '../../src/i18n/createI18n';
import {createFormatters} from '../../src/i18n/formatters';

function buildFormatters({
  language = 'en',
  today = '2027-01-10',
  hijriOffset = 0,
} = {}) {
  return createFormatters(createI18n(language).t, {
    language,
    today,
    hijriOffset,
  });
}

describe('formatGregorianDate', () => {
  it.each([
    ['2027-02-19', 'full', 'Friday, 19 February 2027'],
    ['2027-02-19', 'weekday', 'Friday, 19 February'],
    ['2027-02-19', 'long', '19 February'],
    ['2027-02-19', 'short', '19 Feb'],
    ['2026-12-31', 'short', '31 Dec 2026'],
  ])('writes %s, seen in 2027, as %s: %s', (date, style, expectedText) => {
    const {formatGregorianDate} = buildFormatters({today: '2027-01-10'});

    expect(formatGregorianDate(date, style)).toBe(expectedText);
  });

  it.each([
    ['ar', 'الجمعة، ١٩ فبراير ٢٠٢٧'],
    ['ur', 'جمعہ، 19 فروری 2027'],
  ])('uses the names and digits of %s', (language, expectedText) => {
    const {formatGregorianDate} = buildFormatters({language});

    expect(formatGregorianDate('2027-02-19', 'full')).toBe(expectedText);
  });

  it('is not moved by the Hijri offset', () => {
    const {formatGregorianDate} = buildFormatters({hijriOffset: -1});

    expect(formatGregorianDate('2026-02-19', 'full')).toBe(
      'Thursday, 19 February 2026',
    );
  });
});

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', '8 Jan'],
  ['2027-01-11', '11 Jan'],
])('writes %s relative to 2027-01-10 as %s', (date, expectedText) => {
  const {formatRelativeDate} = buildFormatters({today: '2027-01-10'});

  expect(formatRelativeDate(date, 'short')).toBe(expectedText);
});

it.each([
  ['2027-01-21', '2027-01-23', '21 Jan – 23 Jan'],
  ['2027-01-11', '2027-01-11', 'Monday, 11 January'],
])('writes the range %s to %s as %s', (start, end, expectedText) => {
  expect(buildFormatters().formatDateRange({start, end})).toBe(expectedText);
});

it.each([
  ['2026-02-18', "29 Sha'ban 1447"],
  ['2026-02-19', '1 Ramadan 1447'],
  ['2026-03-20', '30 Ramadan 1447'],
])('writes %s with offset -1 as %s', (date, expectedText) => {
  const {formatHijriDate} = buildFormatters({hijriOffset: -1});

  expect(formatHijriDate(date)).toBe(expectedText);
});

it.each([
  ['2025-02-01', '2025-02-28', "Sha'ban 1446"],
  ['2027-02-01', '2027-02-28', "Sha'ban – Ramadan 1448"],
  ['2027-06-01', '2027-06-30', 'Dhul Hijjah 1448 – Muharram 1449'],
])('names the Hijri months of %s to %s as %s', (start, end, expectedText) => {
  expect(buildFormatters().formatHijriMonths({start, end})).toBe(expectedText);
});

it.each([
  ['en', 60, '60%'],
  ['en', 0, '0%'],
  ['en', null, '–'],
  ['ar', 60, '٦٠٪'],
])('writes a percentage in %s: %s is %s', (language, percent, expectedText) => {
  expect(buildFormatters({language}).formatPercent(percent)).toBe(expectedText);
});

it('writes a duration in hours and minutes', () => {
  expect(buildFormatters().formatDuration(785)).toBe('13 h 5 min');
});

it('writes a time of day in Arabic-Indic digits', () => {
  expect(buildFormatters({language: 'ar'}).formatDigits('05:30')).toBe('٠٥:٣٠');
});

it('omits the absent parts of a line of details', () => {
  const {joinDetails} = buildFormatters();

  expect(joinDetails(['Fasted', null, false, '', 'Ramadan'])).toBe(
    'Fasted · Ramadan',
  );
});
