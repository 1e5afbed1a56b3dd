import React from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  countPrayedFard,
  FARD_PRAYERS,
  type PrayerLogStatus,
} from '../../model/prayer/prayerLog';
import {
  selectIsExcused,
  selectRecentDayStatuses,
} from '../../store/prayer/prayerSelectors';
import {
  type ColorRole,
  radiusScale,
  spacingScale,
} from '../../utils/designTokens';
import {type LocalDate, parseLocalDate} from '../../utils/localDate';
import GridText from '../GridText';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';
import {describePrayerDay} from './describePrayerDay';
import {STATUS_APPEARANCES} from './statusAppearance';

function getDotColor(
  status: PrayerLogStatus | undefined,
  isSelected: boolean,
): ColorRole {
  if (!status) {
    return isSelected ? 'brandHighlight' : 'divider';
  }
  return isSelected && status === 'on_time'
    ? 'onBrandPositive'
    : STATUS_APPEARANCES[status].fillColor;
}

interface DatePickerCellProps {
  date: LocalDate;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

const DatePickerCell: React.FC<DatePickerCellProps> = ({
  date,
  isSelected,
  onSelect,
}) => {
  const palette = usePalette();
  const {
    t,
    direction,
    formatWeekday,
    formatDigits,
    formatGregorianDate,
    formatList,
  } = useLocalization();
  const statuses = useAppSelector(
    state => selectRecentDayStatuses(state, date),
    shallowEqual,
  );
  const isExcused = useAppSelector(state => selectIsExcused(state, date));

  return (
    <TouchTarget
      role="radio"
      aria-label={formatList([
        formatGregorianDate(date, 'weekday'),
        describePrayerDay(t, countPrayedFard(statuses), isExcused),
      ])}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        {backgroundColor: isSelected ? palette.selection : palette.surface},
      ]}>
      <GridText
        variant="footnote"
        typeface="compact"
        color={isSelected ? 'onBrandMuted' : 'textMuted'}>
        {formatWeekday(date)}
      </GridText>
      <GridText
        variant="subheading"
        typeface="numeric"
        color={isSelected ? 'onBrand' : 'text'}>
        {formatDigits(parseLocalDate(date).day)}
      </GridText>
      <View style={[styles.dots, layoutStyles.centered, {direction}]}>
        {isExcused ? (
          <Icon
            id="excused"
            color={isSelected ? 'onBrand' : 'info'}
            size={10}
          />
        ) : (
          FARD_PRAYERS.map(prayer => (
            <View
              key={prayer}
              style={[
                styles.dot,
                {
                  backgroundColor:
                    palette[getDotColor(statuses[prayer], isSelected)],
                },
              ]}
            />
          ))
        )}
      </View>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  cell: {
    width: 48,
    paddingVertical: spacingScale.sm,
    borderRadius: radiusScale.button,
  },
  dots: {flexDirection: 'row', gap: spacingScale.xxs, height: 10},
  dot: {width: 5, height: 5, borderRadius: radiusScale.full},
});

export default React.memo(DatePickerCell);
