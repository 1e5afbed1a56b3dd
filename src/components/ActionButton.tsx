import React from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {
  type ColorRole,
  MIN_TOUCH_SIZE,
  radiusScale,
  spacingScale,
  tones,
} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';
import {layoutStyles} from './layoutStyles';
import TouchTarget from './TouchTarget';

const BUTTON_COLORS = {
  filled: {foreground: 'onPrimary', container: 'primary'},
  destructive: {foreground: 'surface', container: 'error'},
  tonal: tones.primary,
  neutral: tones.neutral,
  info: tones.info,
  gold: tones.gold,
  text: {foreground: 'primary'},
  destructiveText: {foreground: 'error'},
  brandText: {foreground: 'onBrand'},
} as const satisfies Record<
  string,
  {foreground: ColorRole; container?: ColorRole}
>;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconId;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const ActionButton: React.FC<ActionButtonProps> = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
  testID,
}) => {
  const palette = usePalette();
  const {
    foreground,
    container,
  }: {foreground: ColorRole; container?: ColorRole} = BUTTON_COLORS[variant];

  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        container && {backgroundColor: palette[container]},
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {icon && !isBusy && (
        <Icon id={icon} color={foreground} size={isCompact ? 16 : 20} />
      )}
      <AppText
        variant={isCompact ? 'captionStrong' : 'label'}
        color={foreground}
        maxFontSizeMultiplier={isCompact ? 1.4 : 2}
        isCentered
        style={layoutStyles.shrink}>
        {label}
      </AppText>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    minHeight: 52,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.button,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.md,
  },
  disabled: {opacity: 0.45},
});

export default ActionButton;
