export const LANGUAGES = ['en', 'ur', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  ur: 'اردو',
  ar: 'العربية',
};

/** Returns the language of a BCP 47 `locale`, or English when it is unsupported. */
export function matchLanguage(locale: string): Language {
  const [languageSubtag] = locale.split('-');
  return LANGUAGES.find(language => language === languageSubtag) ?? 'en';
}

export function isRtlLanguage(language: Language): boolean {
  return language !== 'en';
}

/** Returns the weekday that starts a week, where 0 is Sunday. */
export function getFirstWeekday(language: Language): number {
  return language === 'ar' ? 6 : 1;
}
