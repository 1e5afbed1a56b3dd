import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {radiusScale, spacingScale} from '../utils/designTokens';
import Icon from './Icon';
import {layoutStyles} from './layoutStyles';
import TouchTarget from './TouchTarget';

interface OptionCardProps {
  accessibilityLabel: string;
  isSelected: boolean;
  onPress(): void;
  children: React.ReactNode;
}

/** A large radio button. */
const OptionCard: React.FC<OptionCardProps> = ({
  accessibilityLabel,
  isSelected,
  onPress,
  children,
}) => {
  const palette = usePalette();
  const cardColors = isSelected
    ? {backgroundColor: palette.primaryContainer, borderColor: palette.primary}
    : {backgroundColor: palette.surface, borderColor: palette.divider};
  const radioColors = isSelected
    ? {backgroundColor: palette.primary, borderColor: palette.primary}
    : {borderColor: palette.outline};

  return (
    <TouchTarget
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[layoutStyles.wideRow, styles.card, cardColors]}>
      <View style={[layoutStyles.wideRow, layoutStyles.fill]}>{children}</View>
      <View style={[styles.radio, layoutStyles.centered, radioColors]}>
        {isSelected && (
          <Icon id="check" color="onPrimary" size={14} strokeWidth={3} />
        )}
      </View>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    paddingHorizontal: spacingScale.lg,
    borderWidth: 1.5,
    borderRadius: radiusScale.button,
  },
  radio: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: radiusScale.full,
  },
});

export default OptionCard;
