import React from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, radiusScale, spacingScale} from '../utils/designTokens';
import type {ChoiceProps} from './choiceOption';
import RadioGroup from './RadioGroup';

const ChoiceChips = <Value extends string | number>(
  props: ChoiceProps<Value>,
): React.ReactNode => {
  const palette = usePalette();
  return (
    <RadioGroup
      {...props}
      style={styles.chips}
      optionStyle={[
        styles.chip,
        {backgroundColor: palette.surface, borderColor: palette.divider},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.md - 1,
    borderWidth: 1,
    borderRadius: radiusScale.full,
  },
});

export default ChoiceChips;
