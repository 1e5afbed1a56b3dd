import {getFirstWeekday, matchLanguage} from '../../src/utils/language';

it.each([
  ['ar-SA', 'ar'],
  ['ur', 'ur'],
  ['ur-Arab-PK', 'ur'],
  ['en-GB', 'en'],
  ['arn-CL', 'en'],
  ['fr-FR', 'en'],
])('matches the locale %s to %s', (locale, expectedLanguage) => {
  expect(matchLanguage(locale)).toBe(expectedLanguage);
});

it.each(['en', 'ur'])('starts the week on Monday in %s', language => {
  expect(getFirstWeekday(language)).toBe(1);
});

it('starts the week on Saturday in Arabic', () => {
  expect(getFirstWeekday('ar')).toBe(6);
});
