import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectPrayerRates,
  selectPrayerStreak,
} from '../../store/prayer/prayerSelectors';
import Card from '../Card';
import {buildOptions} from '../choiceOption';
import SectionHeading from '../SectionHeading';
import SegmentedControl from '../SegmentedControl';
import PrayerBarChart from './PrayerBarChart';
import StatisticCell from './StatisticCell';

const WINDOW_DAY_COUNTS = [7, 30] as const;

const ConsistencyCard: React.FC = () => {
  const {t, formatCount, formatPercent} = useLocalization();
  const streak = useAppSelector(selectPrayerStreak);
  const rates = useAppSelector(selectPrayerRates);
  const [dayCount, setDayCount] =
    useState<(typeof WINDOW_DAY_COUNTS)[number]>(7);

  return (
    <Card>
      <SectionHeading title={t('prayer.consistency')} />
      <View style={styles.statistics}>
        <StatisticCell
          value={formatCount(streak.current)}
          label={t('prayer.streak')}
          color="primary"
          testID="prayer-streak"
        />
        <StatisticCell
          value={formatCount(streak.best)}
          label={t('prayer.best')}
          testID="prayer-best-streak"
        />
        {WINDOW_DAY_COUNTS.map(count => (
          <StatisticCell
            key={count}
            value={formatPercent(rates[count])}
            label={t('dates.dayCount', {count})}
            testID={`prayer-rate-${count}`}
          />
        ))}
      </View>
      <SegmentedControl
        accessibilityLabel={t('prayer.chartPeriod')}
        options={buildOptions(WINDOW_DAY_COUNTS, count =>
          t('dates.dayCount', {count}),
        )}
        value={dayCount}
        onChange={setDayCount}
      />
      <PrayerBarChart dayCount={dayCount} />
    </Card>
  );
};

const styles = StyleSheet.create({statistics: {flexDirection: 'row'}});

export default React.memo(ConsistencyCard);
