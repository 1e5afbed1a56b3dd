import React, {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import type {ThemePreference} from '../model/settings/settings';
import {type ColorScheme, type Palette, palettes} from '../utils/designTokens';

const ThemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  preference: ThemePreference;
  children: React.ReactNode;
}

export const ThemeProvider: React.FC<ThemeProviderProps> = ({
  preference,
  children,
}) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={preference === 'system' ? systemScheme : preference}>
      {children}
    </ThemeContext>
  );
};

export function useAppColorScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return palettes[useAppColorScheme()];
}
