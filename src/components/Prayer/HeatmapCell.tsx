import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {FARD_PRAYERS} from '../../model/prayer/prayerLog';

const MIN_OPACITY = 0.15;

interface HeatmapCellProps {
  /** Null leaves the cell blank. */
  value: number | 'excused' | null;
}

/** Darker with each fard prayer prayed. An excused day is an outline. */
const HeatmapCell: React.FC<HeatmapCellProps> = ({value}) => {
  const palette = usePalette();
  if (value === 'excused') {
    return (
      <View
        style={[styles.cell, styles.outline, {borderColor: palette.info}]}
      />
    );
  }
  const opacity = value
    ? MIN_OPACITY + (1 - MIN_OPACITY) * (value / FARD_PRAYERS.length) ** 2
    : 1;
  return (
    <View
      style={[
        styles.cell,
        value !== null && {
          opacity,
          backgroundColor: value ? palette.primary : palette.divider,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  cell: {width: '100%', aspectRatio: 1, borderRadius: 3},
  outline: {borderWidth: 1},
});

export default React.memo(HeatmapCell);
