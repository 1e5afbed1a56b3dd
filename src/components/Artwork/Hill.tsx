import React from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {ColorRole} from '../../utils/designTokens';
import {layoutStyles} from '../layoutStyles';

/** Outlines in a 390 × 90 view box. */
const HILL_PATHS = {
  far: 'M0 38Q90 10 190 28T390 0V90H0z',
  near: 'M0 56Q110 48 220 30T390 26V90H0z',
  centered: 'M0 16Q195-16 390 16V90H0z',
};

interface HillProps {
  shape: keyof typeof HILL_PATHS;
  color: ColorRole;
  height: DimensionValue;
}

/** A hill along the bottom edge of its parent, stretched to the parent's width. */
const Hill: React.FC<HillProps> = ({shape, color, height}) => {
  const palette = usePalette();
  const {direction} = useLocalization();
  return (
    <View
      style={[
        styles.hill,
        {height},
        direction === 'rtl' && layoutStyles.mirrored,
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 90"
        preserveAspectRatio="none">
        <Path
          d={HILL_PATHS[shape]}
          fill={palette[color]}
          opacity={shape === 'far' ? 0.55 : 1}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  hill: {position: 'absolute', start: 0, end: 0, bottom: 0},
});

export default Hill;
