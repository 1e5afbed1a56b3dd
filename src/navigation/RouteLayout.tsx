import {useIsFocused} from '@react-navigation/native';
import React from 'react';
import {View} from 'react-native';
import {layoutStyles} from '../components/layoutStyles';

/** Keeps VoiceOver out of a screen that stays visible under a sheet. */
const RouteLayout: React.FC<React.PropsWithChildren> = ({children}) => {
  const isFocused = useIsFocused();
  return (
    <View
      aria-hidden={!isFocused}
      collapsable={false}
      style={layoutStyles.fill}>
      {children}
    </View>
  );
};

export default RouteLayout;
