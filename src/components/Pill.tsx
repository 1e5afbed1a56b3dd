import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {
  radiusScale,
  spacingScale,
  type Tone,
  tones,
} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';
import {layoutStyles} from './layoutStyles';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconId;
  testID?: string;
}

const Pill: React.FC<PillProps> = ({label, tone, icon, testID}) => {
  const palette = usePalette();
  const {foreground, container} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: palette[container]}]}>
      {icon && <Icon id={icon} color={foreground} size={14} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        style={layoutStyles.shrink}
        testID={testID}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.xxs,
    borderRadius: radiusScale.card,
  },
});

export default Pill;
