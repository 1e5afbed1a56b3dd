import React from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {
  type ColorRole,
  MIN_TOUCH_SIZE,
  radiusScale,
} from '../utils/designTokens';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';
import TouchTarget from './TouchTarget';

interface IconButtonProps {
  icon: IconId;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorRole;
  containerColor?: ColorRole;
  isDisabled?: boolean;
  /** The value that the button changes, which screen readers then speak. */
  valueText?: string;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon,
  accessibilityLabel,
  onPress,
  color = 'textMuted',
  containerColor,
  isDisabled = false,
  valueText,
}) => {
  const palette = usePalette();
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        containerColor && {backgroundColor: palette[containerColor]},
        isDisabled && styles.disabled,
      ]}>
      <Icon id={icon} color={color} size={22} />
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: radiusScale.full,
  },
  disabled: {opacity: 0.3},
});

export default IconButton;
