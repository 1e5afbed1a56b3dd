import React, {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import type {ColorRole} from '../../utils/designTokens';

interface GradientFillProps {
  startColor: ColorRole;
  endColor: ColorRole;
  isDiagonal?: boolean;
}

/** Fills its parent, behind the siblings that follow it. */
const GradientFill: React.FC<GradientFillProps> = ({
  startColor,
  endColor,
  isDiagonal = false,
}) => {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={isDiagonal ? '1' : '0'}
            y2="1">
            <Stop offset="0" stopColor={palette[startColor]} />
            <Stop offset="1" stopColor={palette[endColor]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

export default React.memo(GradientFill);
