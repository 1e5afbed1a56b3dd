import React, {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {findTally} from '../../model/prayer/prayerDayTally';
import {FARD_PRAYERS} from '../../model/prayer/prayerLog';
import {getFirstLogDate} from '../../model/prayer/prayerStatistics';
import {selectPrayerHistory} from '../../store/prayer/prayerSelectors';
import {getFirstWeekday} from '../../utils/language';
import {
  getMonthRange,
  isDateInRange,
  listWeeks,
  type LocalDate,
  toDayNumber,
} from '../../utils/localDate';
import AppText from '../AppText';
import Card from '../Card';
import PeriodPager from '../Dates/PeriodPager';
import {layoutStyles} from '../layoutStyles';
import SectionHeading from '../SectionHeading';
import HeatmapCell from './HeatmapCell';

const PAGE_MONTH_COUNT = 4;

const HistoryHeatmapCard: React.FC = () => {
  const {t, today, language, formatMonthAndYear} = useLocalization();
  const history = useAppSelector(selectPrayerHistory);
  const [monthOffset, setMonthOffset] = useState(0);

  const start = getMonthRange(today, monthOffset + 1 - PAGE_MONTH_COUNT).start;
  const end = monthOffset === 0 ? today : getMonthRange(today, monthOffset).end;
  const weeks = useMemo(
    () => listWeeks({start, end}, getFirstWeekday(language)),
    [start, end, language],
  );

  const getCellValue = (date: LocalDate): number | 'excused' | null => {
    if (!isDateInRange(date, {start, end})) {
      return null;
    }
    return history.excusedDays.has(toDayNumber(date))
      ? 'excused'
      : findTally(history.tallies, date).prayedCount;
  };
  const cellValues = weeks.map(week => week.map(getCellValue));
  const completeDayCount = cellValues
    .flat()
    .filter(value => value === FARD_PRAYERS.length).length;

  return (
    <Card style={layoutStyles.stack}>
      <SectionHeading title={t('prayer.history')}>
        <AppText variant="caption" color="textMuted">
          {t('prayer.completeDayCount', {count: completeDayCount})}
        </AppText>
      </SectionHeading>
      <View aria-hidden style={styles.weeks}>
        {cellValues.map((weekValues, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {weekValues.map((value, dayIndex) => (
              <HeatmapCell key={dayIndex} value={value} />
            ))}
          </View>
        ))}
      </View>
      <PeriodPager
        previousLabel={t('prayer.earlierMonths')}
        nextLabel={t('prayer.laterMonths')}
        hasPrevious={(getFirstLogDate(history) ?? today) < start}
        hasNext={monthOffset < 0}
        onStep={step => setMonthOffset(monthOffset + step * PAGE_MONTH_COUNT)}>
        <AppText variant="caption" color="textMuted" isCentered>
          {`${formatMonthAndYear(start)} – ${formatMonthAndYear(end)}`}
        </AppText>
      </PeriodPager>
    </Card>
  );
};

const styles = StyleSheet.create({
  weeks: {flexDirection: 'row', gap: 3},
  week: {flex: 1, gap: 3},
});

export default React.memo(HistoryHeatmapCard);
