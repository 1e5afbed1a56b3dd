import React, {useEffect} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {
  MAX_CONTENT_WIDTH,
  radiusScale,
  spacingScale,
} from '../../utils/designTokens';
import AppText from '../AppText';
import FocusedStatusBar from '../FocusedStatusBar';
import IconButton from '../IconButton';
import {layoutStyles} from '../layoutStyles';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 260;

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  titleAccessory?: React.ReactNode;
  /** Takes the full height, so that a filtered list does not resize the sheet. */
  isFullHeight?: boolean;
  onClose(): void;
  children: React.ReactNode;
}

/** A panel with a title band that slides over a scrim and stays above the keyboard. */
const SheetFrame: React.FC<SheetFrameProps> = ({
  title,
  subtitle,
  titleAccessory,
  isFullHeight = false,
  onClose,
  children,
}) => {
  const {t} = useLocalization();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    offset.set(
      withTiming(0, {
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        {
          backgroundColor: palette.scrim,
          paddingTop: insets.top + spacingScale.md,
        },
      ]}>
      <FocusedStatusBar />
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          {backgroundColor: palette.surface, paddingBottom: insets.bottom},
          slideStyle,
        ]}>
        <View
          style={[
            layoutStyles.row,
            styles.titleBand,
            {backgroundColor: palette.sheetHeader},
          ]}>
          <View style={layoutStyles.fill}>
            <AppText role="heading" variant="subheading" color="onBrand">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="onBrandMuted">
                {subtitle}
              </AppText>
            )}
          </View>
          {titleAccessory}
          <IconButton
            icon="close"
            color="onBrand"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View style={[layoutStyles.shrink, isFullHeight && styles.fullHeight]}>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  scrim: {justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopStartRadius: radiusScale.sheet,
    borderTopEndRadius: radiusScale.sheet,
  },
  fullHeight: {flexGrow: 1},
  titleBand: {
    minHeight: 72,
    paddingStart: 20,
    paddingEnd: spacingScale.sm,
    paddingVertical: spacingScale.md,
  },
});

export default SheetFrame;
