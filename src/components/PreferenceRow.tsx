import React from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorRole, spacingScale, type Tone} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import type {IconId} from './iconGlyphs';
import {layoutStyles} from './layoutStyles';

export interface PreferenceRowProps {
  title: string;
  subtitle?: string;
  icon?: IconId;
  /** Draws the icon on a badge of this tone. */
  badgeTone?: Tone;
  /** The colour of the title and of a plain icon. */
  color?: ColorRole;
  titleTestID?: string;
  /** The control or value at the end of the row. */
  children?: React.ReactNode;
}

const PreferenceRow: React.FC<PreferenceRowProps> = ({
  title,
  subtitle,
  icon,
  badgeTone,
  color,
  titleTestID,
  children,
}) => (
  <View style={[layoutStyles.wideRow, styles.row]}>
    {icon &&
      (badgeTone ? (
        <IconBadge icon={icon} tone={badgeTone} />
      ) : (
        <Icon id={icon} color={color ?? 'primary'} />
      ))}
    <View style={layoutStyles.fill}>
      <AppText variant="label" color={color} testID={titleTestID}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {minHeight: 60, paddingVertical: spacingScale.sm},
});

export default PreferenceRow;
