import React from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import AppText from './AppText';
import type {ChoiceProps} from './choiceOption';
import TouchTarget from './TouchTarget';

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

/** The behaviour that SegmentedControl and ChoiceChips share. */
const RadioGroup = <Value,>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
  optionStyle,
}: RadioGroupProps<Value>): React.ReactNode => {
  const palette = usePalette();
  const selectedStyle = {
    backgroundColor: palette.primary,
    borderColor: palette.primary,
  };

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={style}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[optionStyle, isSelected && selectedStyle]}>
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

export default RadioGroup;
