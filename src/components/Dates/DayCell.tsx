import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {type ColorRole, radiusScale} from '../../utils/designTokens';
import {convertToHijri, HIJRI_MONTH} from '../../utils/hijriDate';
import {type LocalDate, parseLocalDate} from '../../utils/localDate';
import GridText from '../GridText';
import Icon from '../Icon';
import type {IconId} from '../iconGlyphs';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';

export interface DayAppearance {
  /** Read after the date by screen readers. */
  description?: string;
  containerColor?: ColorRole;
  textColor?: ColorRole;
  /** Drawn under the Hijri day. */
  icon?: IconId;
  iconColor?: ColorRole;
}

const SELECTED_APPEARANCE: DayAppearance = {
  containerColor: 'selection',
  textColor: 'onBrand',
  iconColor: 'onBrand',
};

interface DayCellProps {
  date: LocalDate;
  /** Undefined in a grid without icons, whose cells are shorter. */
  appearance?: DayAppearance;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(date: LocalDate): void;
}

const DayCell: React.FC<DayCellProps> = ({
  date,
  appearance,
  isSelected,
  isDisabled,
  onPress,
}) => {
  const palette = usePalette();
  const {
    today,
    hijriOffset,
    formatDigits,
    formatList,
    formatGregorianDate,
    formatHijriDay,
  } = useLocalization();
  const hijriDate = convertToHijri(date, hijriOffset);
  const {
    description,
    containerColor = hijriDate.month === HIJRI_MONTH.ramadan
      ? 'accentContainer'
      : 'surface',
    textColor,
    icon,
    iconColor = textColor,
  } = {...appearance, ...(isSelected && SELECTED_APPEARANCE)};
  const dateNames = [
    formatGregorianDate(date, 'weekday'),
    formatHijriDay(date),
  ];

  return (
    <TouchTarget
      aria-label={formatList(
        description ? [...dateNames, description] : dateNames,
      )}
      aria-selected={isSelected}
      hitSlop={2}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        {
          backgroundColor: palette[containerColor],
          borderColor: palette[date === today ? 'accentFill' : containerColor],
        },
      ]}>
      <GridText
        variant={isDisabled ? 'body' : 'label'}
        typeface="numeric"
        color={textColor ?? (isDisabled ? 'textMuted' : 'text')}>
        {formatDigits(parseLocalDate(date).day)}
      </GridText>
      <GridText
        variant="footnote"
        typeface="numeric"
        color={textColor ?? 'textMuted'}
        style={styles.hijriDay}>
        {formatDigits(hijriDate.day)}
      </GridText>
      {appearance && (
        <View style={[styles.icon, layoutStyles.centered]}>
          {icon && (
            <Icon id={icon} color={iconColor} size={12} strokeWidth={2.6} />
          )}
        </View>
      )}
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  cell: {flex: 1, borderWidth: 2, borderRadius: radiusScale.input},
  hijriDay: {marginTop: -3},
  icon: {height: 12, marginBottom: 3},
});

export default DayCell;
