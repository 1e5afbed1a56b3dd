import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import type {PrayerLogStatus} from '../../model/prayer/prayerLog';
import {radiusScale} from '../../utils/designTokens';
import Icon from '../Icon';
import type {IconId} from '../iconGlyphs';
import {layoutStyles} from '../layoutStyles';
import {STATUS_APPEARANCES} from './statusAppearance';

interface StatusCircleProps {
  status: PrayerLogStatus | undefined;
  size: number;
  /** Replaces the icon of the status. */
  icon?: IconId;
}

/** Filled in the colour of `status`, or dashed while the prayer is unset. */
const StatusCircle: React.FC<StatusCircleProps> = ({status, size, icon}) => {
  const palette = usePalette();
  const appearance = status && STATUS_APPEARANCES[status];
  const iconId = icon ?? appearance?.icon;

  return (
    <View
      style={[
        styles.circle,
        layoutStyles.centered,
        {
          width: size,
          height: size,
          backgroundColor: palette[appearance?.fillColor ?? 'surface'],
          borderColor: palette.outline,
        },
        !status && styles.unset,
      ]}>
      {iconId && (
        <Icon
          id={iconId}
          color={appearance?.onFillColor ?? 'textMuted'}
          size={size / 2}
          strokeWidth={icon ? 2 : 3}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {borderRadius: radiusScale.full},
  unset: {borderWidth: 1.2, borderStyle: 'dashed'},
});

export default StatusCircle;
