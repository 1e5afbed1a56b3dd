import React from 'react';
import {StatusBar, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppColorScheme, usePalette} from '../../contexts/ThemeContext';
import {layoutStyles} from '../layoutStyles';

/** Applies the direction at once; the platform's own setting follows only at the next launch. */
const RootView: React.FC<React.PropsWithChildren> = ({children}) => {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const {direction} = useLocalization();

  return (
    <View
      style={[
        layoutStyles.fill,
        {direction, backgroundColor: palette.background},
      ]}
      testID="app-root">
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </View>
  );
};

export default RootView;
