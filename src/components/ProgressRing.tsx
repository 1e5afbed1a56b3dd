import React from 'react';
import {StyleSheet, View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import type {ColorRole} from '../utils/designTokens';
import {layoutStyles} from './layoutStyles';

const FILL_DURATION_MS = 450;

interface ProgressRingProps {
  /** 0 to 1. A larger value draws a full ring. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorRole;
  trackColor: ColorRole;
  children?: React.ReactNode;
}

const ProgressRing: React.FC<ProgressRingProps> = ({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}) => {
  const palette = usePalette();
  const {direction} = useLocalization();
  const isMotionReduced = useReducedMotion();
  const fill = Math.min(fraction, 1) * 100;

  return (
    <View>
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        fill={fill}
        prefill={fill}
        duration={isMotionReduced ? 0 : FILL_DURATION_MS}
        rotation={0}
        lineCap="round"
        tintColor={palette[color]}
        backgroundColor={palette[trackColor]}
        style={direction === 'rtl' && layoutStyles.mirrored}
      />
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        {children}
      </View>
    </View>
  );
};

export default ProgressRing;
