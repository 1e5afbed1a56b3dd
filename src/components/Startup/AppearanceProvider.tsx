import React from 'react';
import {LocalizationProvider} from '../../contexts/LocalizationContext';
import {ThemeProvider} from '../../contexts/ThemeContext';
import type {FormatterOptions} from '../../i18n/formatters';
import type {ThemePreference} from '../../model/settings/settings';
import RootView from './RootView';

interface AppearanceProviderProps extends FormatterOptions {
  theme: ThemePreference;
  children: React.ReactNode;
}

const AppearanceProvider: React.FC<AppearanceProviderProps> = ({
  theme,
  children,
  ...options
}) => (
  <ThemeProvider preference={theme}>
    <LocalizationProvider {...options}>
      <RootView>{children}</RootView>
    </LocalizationProvider>
  </ThemeProvider>
);

export default AppearanceProvider;
