import type {TFunction} from 'i18next';
import React, {createContext, useMemo} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {
  createFormatters,
  type FormatterOptions,
  type Formatters,
} from '../i18n/formatters';
import type {LayoutDirection} from '../services/LayoutDirectionService';
import {isRtlLanguage} from '../utils/language';
import {useRequiredContext} from './useRequiredContext';

export interface Localization extends FormatterOptions, Formatters {
  t: TFunction;
  direction: LayoutDirection;
}

const LocalizationContext = createContext<Localization | null>(null);
LocalizationContext.displayName = 'LocalizationContext';

interface LocalizationProviderProps extends FormatterOptions {
  children: React.ReactNode;
}

const FormatterProvider: React.FC<LocalizationProviderProps> = ({
  language,
  today,
  hijriOffset,
  children,
}) => {
  const {t} = useTranslation();
  const localization = useMemo((): Localization => {
    const options = {language, today, hijriOffset};
    const direction = isRtlLanguage(language) ? 'rtl' : 'ltr';
    return {t, direction, ...options, ...createFormatters(t, options)};
  }, [t, language, today, hijriOffset]);
  return (
    <LocalizationContext value={localization}>{children}</LocalizationContext>
  );
};

export const LocalizationProvider: React.FC<
  LocalizationProviderProps
> = props => {
  const i18n = useMemo(() => createI18n(props.language), [props.language]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterProvider {...props} />
    </I18nextProvider>
  );
};

/** Returns the translations and formatters, with the language and calendar that they use. */
export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext);
}
