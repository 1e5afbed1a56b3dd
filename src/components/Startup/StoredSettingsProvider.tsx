import React, {useLayoutEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectSettings} from '../../store/settings/settingsSlice';
import {selectToday} from '../../store/todaySlice';
import {isRtlLanguage} from '../../utils/language';
import AppearanceProvider from './AppearanceProvider';

/** Applies the stored language, theme and Hijri offset. */
const StoredSettingsProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const {layoutDirection} = useServices();
  const {language, theme, hijriOffset} = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);

  useLayoutEffect(() => {
    layoutDirection.setDirection(isRtlLanguage(language) ? 'rtl' : 'ltr');
  }, [layoutDirection, language]);

  return (
    <AppearanceProvider
      language={language}
      theme={theme}
      hijriOffset={hijriOffset}
      today={today}>
      {children}
    </AppearanceProvider>
  );
};

export default StoredSettingsProvider;
