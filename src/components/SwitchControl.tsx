import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import {radiusScale} from '../utils/designTokens';
import TouchTarget from './TouchTarget';

const THUMB_TRAVEL = 20;

export interface SwitchControlProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
  testID?: string;
}

/** Unlike the platform's switch, this one mirrors as soon as the language changes. */
const SwitchControl: React.FC<SwitchControlProps> = ({
  accessibilityLabel,
  isOn,
  onChange,
  isDisabled = false,
  testID,
}) => {
  const palette = usePalette();
  const {direction} = useLocalization();
  const onOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? onOffset : 0, {duration: 160})}],
  }));

  return (
    <TouchTarget
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={isDisabled && styles.disabled}
      testID={testID}>
      <View
        style={[
          styles.track,
          {backgroundColor: isOn ? palette.primary : palette.outline},
        ]}>
        <Animated.View
          style={[
            styles.thumb,
            {backgroundColor: isOn ? palette.onPrimary : palette.onBrand},
            thumbStyle,
          ]}
        />
      </View>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: radiusScale.full},
  thumb: {width: 22, height: 22, borderRadius: radiusScale.full},
  disabled: {opacity: 0.4},
});

export default SwitchControl;
