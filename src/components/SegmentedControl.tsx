import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {radiusScale, spacingScale} from '../utils/designTokens';
import AppText from './AppText';
import type {ChoiceProps} from './choiceOption';
import TouchTarget from './TouchTarget';

const SegmentedControl = <Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.ReactNode => {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, {backgroundColor: palette.background}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: palette.primary},
            ]}>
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
  track: {
    flexDirection: 'row',
    padding: spacingScale.xxs,
    borderRadius: radiusScale.button,
  },
  segment: {
    flex: 1,
    paddingHorizontal: spacingScale.xs,
    borderRadius: radiusScale.input,
  },
});

export default SegmentedControl;
