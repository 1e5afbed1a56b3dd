import React from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '../utils/designTokens';

export interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of at least the minimum touch height that dims while it is pressed. */
const TouchTarget: React.FC<TouchTargetProps> = ({
  style,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pressed: {opacity: 0.65},
});

export default TouchTarget;
