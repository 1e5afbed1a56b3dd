import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import React, {useEffect, useMemo} from 'react';
import {useLocalization} from '../contexts/LocalizationContext';
import {useAppColorScheme, usePalette} from '../contexts/ThemeContext';
import {useAppStateListener} from '../hooks/useAppStateListener';
import {useAppDispatch} from '../hooks/useAppStore';
import {useTodayRefresh} from '../hooks/useTodayRefresh';
import {useUndoTimeout} from '../hooks/useUndoTimeout';
import {writeErrorDismissed} from '../store/feedbackSlice';
import {journalLocked} from '../store/journal/journalLockSlice';
import RootNavigator from './RootNavigator';

const JOURNAL_ROUTE_NAMES = ['Journal', 'JournalEditor'];

const NavigationRoot: React.FC = () => {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const {direction} = useLocalization();
  const container = useNavigationContainerRef();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: palette.background},
    }),
    [colorScheme, palette],
  );

  useTodayRefresh();
  useUndoTimeout();

  // The device prompt can also report `background`, but the journal is still locked while it shows.
  useAppStateListener(status => {
    if (status === 'background') {
      dispatch(journalLocked());
    }
  });

  // The recovery screen unmounts the navigator, which leaves the journal without a route change.
  useEffect(
    () => () => {
      dispatch(journalLocked());
    },
    [dispatch],
  );

  const handleRouteChange = (): void => {
    dispatch(writeErrorDismissed());
    if (
      !JOURNAL_ROUTE_NAMES.includes(container.getCurrentRoute()?.name ?? '')
    ) {
      dispatch(journalLocked());
    }
  };

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      direction={direction}
      onStateChange={handleRouteChange}>
      <RootNavigator />
    </NavigationContainer>
  );
};

export default NavigationRoot;
