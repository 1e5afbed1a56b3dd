import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {type ColorRole, radiusScale} from '../utils/designTokens';

interface ProgressBarProps {
  /** 0 to 1. A larger value draws a full bar. */
  fraction: number;
  color?: ColorRole;
}

/** Decorative: the same value always stands beside it as text. */
const ProgressBar: React.FC<ProgressBarProps> = ({
  fraction,
  color = 'primary',
}) => {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: palette.divider}]}>
      <View
        style={[
          styles.bar,
          {
            width: `${Math.min(fraction, 1) * 100}%`,
            backgroundColor: palette[color],
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radiusScale.full},
});

export default ProgressBar;
