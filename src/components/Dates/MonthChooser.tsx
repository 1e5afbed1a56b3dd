import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {
  buildLocalDate,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
  parseLocalDate,
} from '../../utils/localDate';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import PeriodPager from './PeriodPager';

interface MonthChooserProps {
  /** The first date of the current month. */
  month: LocalDate;
  onChoose(month: LocalDate): void;
}

const MonthChooser: React.FC<MonthChooserProps> = ({month, onChoose}) => {
  const {t, formatDigits, formatMonthName} = useLocalization();
  const [year, setYear] = useState(parseLocalDate(month).year);
  const months = Array.from({length: 12}, (_, index) =>
    buildLocalDate({year, month: index + 1, day: 1}),
  );

  return (
    <View style={layoutStyles.stack}>
      <PeriodPager
        previousLabel={t('dates.previousYear')}
        nextLabel={t('dates.nextYear')}
        hasPrevious={year > parseLocalDate(MIN_DATE).year}
        hasNext={year < parseLocalDate(MAX_DATE).year}
        onStep={step => setYear(year + step)}>
        <AppText variant="subheading" typeface="numeric" isCentered>
          {formatDigits(year)}
        </AppText>
      </PeriodPager>
      <View style={layoutStyles.wrappingRow}>
        {months.map(date => (
          <ActionButton
            key={date}
            label={formatMonthName(date, 'short')}
            variant={date === month ? 'filled' : 'neutral'}
            onPress={() => onChoose(date)}
            style={styles.month}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({month: {flexBasis: '30%', flexGrow: 1}});

export default MonthChooser;
