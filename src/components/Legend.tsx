import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {type ColorRole, radiusScale, spacingScale} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';

export interface LegendItem {
  label: string;
  color: ColorRole;
  /** Replaces the dot. */
  icon?: IconId;
}

interface LegendProps {
  items: LegendItem[];
}

const Legend: React.FC<LegendProps> = ({items}) => {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({label, color, icon}) => (
        <View key={label} style={styles.item}>
          {icon ? (
            <Icon id={icon} color={color} size={12} strokeWidth={2.6} />
          ) : (
            <View style={[styles.dot, {backgroundColor: palette[color]}]} />
          )}
          <AppText variant="footnote" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacingScale.md,
    paddingHorizontal: spacingScale.xl,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs},
  dot: {width: 8, height: 8, borderRadius: radiusScale.full},
});

export default Legend;
