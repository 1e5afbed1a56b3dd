import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, radiusScale} from '../utils/designTokens';
import AppText from './AppText';
import type {ChoiceProps} from './choiceOption';
import {layoutStyles} from './layoutStyles';
import TouchTarget from './TouchTarget';

const ChoiceChips = <Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.ReactNode => {
  const palette = usePalette();
  const selectedStyle = {
    backgroundColor: palette.primary,
    borderColor: palette.primary,
  };
  const unselectedStyle = {
    backgroundColor: palette.surface,
    borderColor: palette.divider,
  };

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={layoutStyles.wrappingRow}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              isCentered>
              {option.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radiusScale.full,
  },
});

export default ChoiceChips;
