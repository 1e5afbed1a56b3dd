import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {layoutStyles} from '../layoutStyles';
import {SPARKLE_PATH, STAR_VIEW_BOX} from './shapePaths';

const SPARKLE_COUNT = 26;
const BURST_DURATION_MS = 1400;

/** Steps of the golden angle spread the sparkles evenly without a visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const SPARKLE_TRANSFORMS = Array.from({length: SPARKLE_COUNT}, (_, index) => {
  const distance = 33 + (14 * index) / SPARKLE_COUNT;
  const x = distance * Math.cos(index * GOLDEN_ANGLE);
  const y = distance * Math.sin(index * GOLDEN_ANGLE);
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${1 + (index % 4) / 2})`;
});

interface SparkleBurstProps {
  size: number;
  /** Fades the sparkles out, rather than leaving them in position. */
  isTransient?: boolean;
}

/** Sparkles that fly out from the centre of the parent when mounted. */
const SparkleBurst: React.FC<SparkleBurstProps> = ({
  size,
  isTransient = false,
}) => {
  const palette = usePalette();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: BURST_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);

  const burstStyle = useAnimatedStyle(() => ({
    opacity: isTransient ? 1 - progress.get() ** 6 : progress.get(),
    transform: [
      {scale: 0.2 + 0.8 * progress.get()},
      {rotate: `${30 * progress.get()}deg`},
    ],
  }));

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.overlay]}>
      <Animated.View style={burstStyle}>
        <Svg width={size} height={size} viewBox={STAR_VIEW_BOX}>
          {SPARKLE_TRANSFORMS.map((transform, index) => (
            <Path
              key={transform}
              d={SPARKLE_PATH}
              transform={transform}
              fill={
                index % 3 === 0 ? palette.onBrandPositive : palette.accentFill
              }
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});

export default SparkleBurst;
