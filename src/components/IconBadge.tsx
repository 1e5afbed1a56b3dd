import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {
  type ColorRole,
  radiusScale,
  type Tone,
  tones,
} from '../utils/designTokens';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';
import {layoutStyles} from './layoutStyles';

interface IconBadgeProps {
  icon: IconId;
  tone: Tone;
  containerColor?: ColorRole;
}

const IconBadge: React.FC<IconBadgeProps> = ({
  icon,
  tone,
  containerColor = tones[tone].container,
}) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.badge,
        layoutStyles.centered,
        {backgroundColor: palette[containerColor]},
      ]}>
      <Icon id={icon} color={tones[tone].foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {width: 40, height: 40, borderRadius: radiusScale.input},
});

export default IconBadge;
