import React, {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {RECENT_PRAYER_DAY_COUNT} from '../../store/prayer/prayerSlice';
import {spacingScale} from '../../utils/designTokens';
import {
  getTrailingRange,
  listDates,
  type LocalDate,
} from '../../utils/localDate';
import {FIXED_DIRECTION_STYLE} from '../layoutStyles';
import DatePickerCell from './DatePickerCell';

interface DatePickerRowProps {
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Today and the 30 days before it, scrolled to today. */
const DatePickerRow: React.FC<DatePickerRowProps> = ({
  selectedDate,
  onSelect,
}) => {
  const {t, today, direction} = useLocalization();
  const scrollView = useRef<ScrollView>(null);
  const dates = listDates(getTrailingRange(today, RECENT_PRAYER_DAY_COUNT));
  const isRtl = direction === 'rtl';

  const scrollToToday = (): void => {
    if (!isRtl) {
      scrollView.current?.scrollToEnd({animated: false});
    }
  };

  // Scroll offsets follow the launch direction, so the row stays left-to-right and the dates are reversed.
  return (
    <View
      role="radiogroup"
      aria-label={t('prayer.chooseDay')}
      style={[styles.row, FIXED_DIRECTION_STYLE]}>
      <ScrollView
        key={direction}
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToToday}
        onContentSizeChange={scrollToToday}
        contentContainerStyle={styles.cells}>
        {(isRtl ? dates.reverse() : dates).map(date => (
          <DatePickerCell
            key={date}
            date={date}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacingScale.lg},
  cells: {gap: 6, paddingHorizontal: spacingScale.lg},
});

export default DatePickerRow;
