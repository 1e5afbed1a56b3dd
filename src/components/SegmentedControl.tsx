import React from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {radiusScale, spacingScale} from '../utils/designTokens';
import type {ChoiceProps} from './choiceOption';
import RadioGroup from './RadioGroup';

/** More segments than this share the width by the length of their labels. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

const SegmentedControl = <Value extends string | number>(
  props: ChoiceProps<Value>,
): React.ReactNode => {
  const palette = usePalette();
  return (
    <RadioGroup
      {...props}
      style={[styles.track, {backgroundColor: palette.background}]}
      optionStyle={[
        styles.segment,
        props.options.length <= MAX_EQUAL_SEGMENT_COUNT && styles.equalWidth,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacingScale.xxs,
    borderRadius: radiusScale.button,
  },
  equalWidth: {flexBasis: 0},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacingScale.xs,
    borderRadius: radiusScale.input,
  },
});

export default SegmentedControl;
