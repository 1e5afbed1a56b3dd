import {createI18n} from '../../src/i18n/createI18n';

it.each([
  ['en', 0, '0 days'],
  ['en', 1, '1 day'],
  ['en', 3650, '3,650 days'],
  ['ur', 12, '12 دن'],
  ['ar', 0, '٠ يوم'],
  ['ar', 1, 'يوم واحد'],
  ['ar', 2, 'يومان'],
  ['ar', 3, '٣ أيام'],
  ['ar', 11, '١١ يومًا'],
  ['ar', 100, '١٠٠ يوم'],
  ['ar', 103, '١٠٣ أيام'],
])('counts days in %s: %i is "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('dates.dayCount', {count})).toBe(expectedText);
});

it('does not escape interpolated text', () => {
  const text = createI18n('en').t('common.clearField', {name: "Sha'ban & <b>"});

  expect(text).toBe("Clear Sha'ban & <b>");
});

it('keeps the digits of one instance when another language is created', () => {
  const english = createI18n('en');
  createI18n('ar');

  expect(english.t('dates.dayCount', {count: 5})).toBe('5 days');
});
