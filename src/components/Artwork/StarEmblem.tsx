import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Polygon} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import type {ColorRole} from '../../utils/designTokens';
import {layoutStyles} from '../layoutStyles';
import {getStarPoints, SPARKLE_PATH, STAR_VIEW_BOX} from './shapePaths';

interface StarEmblemProps {
  size: number;
  fillColor: ColorRole;
  outlineColor: ColorRole;
  children: React.ReactNode;
}

/** The eight-pointed star inside two outlines, around an icon or a word. */
const StarEmblem: React.FC<StarEmblemProps> = ({
  size,
  fillColor,
  outlineColor,
  children,
}) => {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={size} height={size} viewBox={STAR_VIEW_BOX}>
        <Polygon
          points={getStarPoints(49)}
          fill="none"
          stroke={palette[outlineColor]}
          strokeWidth={0.6}
        />
        <Polygon
          points={getStarPoints(42)}
          fill="none"
          stroke={palette[outlineColor]}
          strokeWidth={0.8}
        />
        <Polygon points={getStarPoints(36)} fill={palette[fillColor]} />
        <Path
          d={SPARKLE_PATH}
          transform="translate(42 -40) scale(5)"
          fill={palette.accentFill}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(-43 36) scale(3)"
          fill={palette.accentFill}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({emblem: {alignSelf: 'center'}});

export default StarEmblem;
