import React from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {radiusScale, spacingScale} from '../utils/designTokens';
import type {ChoiceProps} from './choiceOption';
import RadioGroup from './RadioGroup';

const SegmentedControl = <Value extends string | number>(
  props: ChoiceProps<Value>,
): React.ReactNode => {
  const palette = usePalette();
  return (
    <RadioGroup
      {...props}
      style={[styles.track, {backgroundColor: palette.background}]}
      optionStyle={styles.segment}
    />
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacingScale.xxs,
    borderRadius: radiusScale.button,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacingScale.xs,
    borderRadius: radiusScale.input,
  },
});

export default SegmentedControl;
