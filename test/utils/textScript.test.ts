import {detectTextLanguage} from '../../src/utils/textScript';

it.each([
  ['A quiet morning', 'ar', 'en'],
  ['رب زدني علما', 'en', 'ar'],
  ['والدین کے لیے', 'en', 'ur'],
  ['1. الحمد لله for today', 'en', 'ar'],
  ['Today: الحمد لله', 'ur', 'en'],
])(
  'reads "%s" in a %s UI as %s, by its first letter',
  (text, uiLanguage, expected) => {
    expect(detectTextLanguage(text, uiLanguage)).toBe(expected);
  },
);

it('gives text without a letter the language of the UI', () => {
  expect(detectTextLanguage('123 🙂', 'ur')).toBe('ur');
});

it('reads a word that both languages spell alike as Urdu in an Urdu UI', () => {
  expect(detectTextLanguage('افراد', 'ur')).toBe('ur');
});

it('reads a vowelled dua as Arabic in an Urdu UI', () => {
  expect(detectTextLanguage('رَبِّ اغْفِرْ', 'ur')).toBe('ar');
});
