import {useIsFocused} from '@react-navigation/native';
import React from 'react';
import {StatusBar} from 'react-native';

/** Light status bar content while a screen with a dark top has the focus. */
const FocusedStatusBar: React.FC = () =>
  useIsFocused() && <StatusBar barStyle="light-content" />;

export default FocusedStatusBar;
