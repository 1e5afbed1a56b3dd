import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {spacingScale} from '../../utils/designTokens';
import {getFirstWeekday} from '../../utils/language';
import {
  type DateInterval,
  getMonthRange,
  isDateInRange,
  listWeeks,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../../utils/localDate';
import AppText from '../AppText';
import GridText from '../GridText';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';
import DayCell, {type DayAppearance} from './DayCell';
import MonthChooser from './MonthChooser';
import PeriodPager from './PeriodPager';

interface MonthGridProps {
  /** Any date of the month to show. */
  month: LocalDate;
  onMonthChange(month: LocalDate): void;
  onDatePress(date: LocalDate): void;
  selectedDate?: LocalDate | null;
  /** Dates outside it cannot be pressed. */
  enabledRange?: Partial<DateInterval>;
  getAppearance?(date: LocalDate): DayAppearance;
}

/** A Gregorian month with the Hijri day under each date and Ramadan highlighted. */
const MonthGrid: React.FC<MonthGridProps> = ({
  month,
  onMonthChange,
  onDatePress,
  selectedDate,
  enabledRange,
  getAppearance,
}) => {
  const {t, language, formatMonthAndYear, formatHijriMonths, formatWeekday} =
    useLocalization();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const monthRange = getMonthRange(month);
  const weeks = listWeeks(monthRange, getFirstWeekday(language));
  const pressableRange = {start: MIN_DATE, end: MAX_DATE, ...enabledRange};

  if (isChoosingMonth) {
    const handleMonthChoice = (chosenMonth: LocalDate): void => {
      setIsChoosingMonth(false);
      onMonthChange(chosenMonth);
    };
    return (
      <MonthChooser month={monthRange.start} onChoose={handleMonthChoice} />
    );
  }

  return (
    <View style={styles.grid}>
      <PeriodPager
        previousLabel={t('dates.previousMonth')}
        nextLabel={t('dates.nextMonth')}
        hasPrevious={monthRange.start > MIN_DATE}
        hasNext={monthRange.end < MAX_DATE}
        onStep={step => onMonthChange(getMonthRange(month, step).start)}>
        <TouchTarget
          accessibilityHint={t('dates.chooseMonth')}
          onPress={() => setIsChoosingMonth(true)}
          testID="month-title">
          <View style={[styles.week, layoutStyles.centered]}>
            <AppText
              variant="subheading"
              isCentered
              style={layoutStyles.shrink}>
              {formatMonthAndYear(month)}
            </AppText>
            <Icon id="expand" color="textMuted" size={14} />
          </View>
          <AppText variant="caption" color="textMuted" isCentered>
            {formatHijriMonths(monthRange)}
          </AppText>
        </TouchTarget>
      </PeriodPager>
      <View aria-hidden style={styles.weekdays} testID="weekday-row">
        {weeks[0].map(date => (
          <GridText
            key={date}
            variant="footnote"
            typeface="compact"
            color="textMuted"
            style={layoutStyles.fill}>
            {formatWeekday(date)}
          </GridText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week} testID="week-row">
          {week.map(date => (
            <View key={date} style={styles.column}>
              {isDateInRange(date, monthRange) && (
                <DayCell
                  date={date}
                  appearance={getAppearance?.(date)}
                  isSelected={date === selectedDate}
                  isDisabled={!isDateInRange(date, pressableRange)}
                  onPress={onDatePress}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {gap: spacingScale.xs},
  week: {flexDirection: 'row', gap: spacingScale.xs},
  // The names take the gaps between the columns too, which the longest Urdu one needs.
  weekdays: {
    flexDirection: 'row',
    marginHorizontal: -spacingScale.xxs,
    paddingTop: spacingScale.xs,
  },
  column: {flex: 1, flexDirection: 'row'},
});

export default MonthGrid;
