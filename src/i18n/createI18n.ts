// Hermes lacks Intl.PluralRules, without which i18next selects the wrong Arabic plurals.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from '../utils/language';
import ar from './locales/ar';
import en from './locales/en';
import ur from './locales/ur';
import {formatDecimal} from './numberFormat';

const TRANSLATIONS = {en, ur, ar};

/** Returns an instance for `language`, in which `{{value, number}}` uses that language's digits. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {[language]: {translation: TRANSLATIONS[language]}},
    initAsync: false,
    // React renders text, not markup.
    interpolation: {escapeValue: false},
  });
  instance.services.formatter?.add('number', value =>
    formatDecimal(value, language),
  );
  return instance;
}
