import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {countPrayedFard, FARD_PRAYERS} from '../../model/prayer/prayerLog';
import {
  selectIsExcused,
  selectRecentDayStatuses,
} from '../../store/prayer/prayerSelectors';
import {spacingScale} from '../../utils/designTokens';
import type {LocalDate} from '../../utils/localDate';
import GridText from '../GridText';
import Icon from '../Icon';
import {describePrayerDay} from '../Prayer/describePrayerDay';
import StatusCircle from '../Prayer/StatusCircle';
import ProgressRing from '../ProgressRing';

const CIRCLE_SIZE = 32;

interface StreakDayProps {
  date: LocalDate;
}

const StreakDay: React.FC<StreakDayProps> = ({date}) => {
  const {t, today, formatWeekday, formatList, formatRelativeDate} =
    useLocalization();
  const prayedCount = useAppSelector(state =>
    countPrayedFard(selectRecentDayStatuses(state, date)),
  );
  const isExcused = useAppSelector(state => selectIsExcused(state, date));
  const isComplete = !isExcused && prayedCount === FARD_PRAYERS.length;

  return (
    <View
      accessible
      aria-label={formatList([
        formatRelativeDate(date, 'weekday'),
        describePrayerDay(t, prayedCount, isExcused),
      ])}
      style={styles.day}>
      {isComplete ? (
        <StatusCircle status="on_time" size={CIRCLE_SIZE} />
      ) : (
        <ProgressRing
          fraction={isExcused ? 0 : prayedCount / FARD_PRAYERS.length}
          size={CIRCLE_SIZE}
          strokeWidth={3.5}
          color="primary"
          trackColor={isExcused ? 'infoFill' : 'divider'}>
          {isExcused && <Icon id="excused" color="info" size={13} />}
        </ProgressRing>
      )}
      <GridText
        variant={date === today ? 'footnoteStrong' : 'footnote'}
        typeface="compact"
        color={date === today ? 'text' : 'textMuted'}>
        {formatWeekday(date)}
      </GridText>
    </View>
  );
};

const styles = StyleSheet.create({
  day: {flex: 1, alignItems: 'center', gap: spacingScale.xs},
});

export default React.memo(StreakDay);
