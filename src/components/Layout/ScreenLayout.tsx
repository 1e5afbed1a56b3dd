import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import React, {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../../contexts/ThemeContext';
import {elevationStyles, spacingScale} from '../../utils/designTokens';
import ActionButton, {type ActionButtonProps} from '../ActionButton';
import {layoutStyles} from '../layoutStyles';
import ScreenHeader, {type ScreenHeaderProps} from './ScreenHeader';
import UndoSnackbar from './UndoSnackbar';
import WriteErrorNotice from './WriteErrorNotice';

interface ScreenLayoutProps extends Partial<ScreenHeaderProps> {
  floatingAction?: ActionButtonProps;
  children: React.ReactNode;
}

/** The frame of every screen. Without a `title`, the content starts under the status bar. */
const ScreenLayout: React.FC<ScreenLayoutProps> = ({
  title,
  floatingAction,
  children,
  ...headerProps
}) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: palette.background,
    paddingTop: title === undefined ? 0 : insets.top,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layoutStyles.fill, frameStyle]}>
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      <View
        style={[
          layoutStyles.fill,
          !hasTabBar && {marginBottom: insets.bottom},
        ]}>
        {children}
        <View style={[layoutStyles.content, styles.overlay]}>
          <WriteErrorNotice />
          <UndoSnackbar />
          {floatingAction && (
            <ActionButton {...floatingAction} style={styles.floatingButton} />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: spacingScale.lg,
    gap: spacingScale.md,
    pointerEvents: 'box-none',
  },
  floatingButton: {...elevationStyles.raised, alignSelf: 'flex-end'},
});

export default ScreenLayout;
