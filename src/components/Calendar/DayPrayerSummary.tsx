import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useDayStatuses} from '../../hooks/useDayStatuses';
import {
  FARD_PRAYERS,
  NIGHT_PRAYERS,
  type Prayer,
} from '../../model/prayer/prayerLog';
import {selectIsExcused} from '../../store/prayer/prayerSelectors';
import {spacingScale} from '../../utils/designTokens';
import type {LocalDate} from '../../utils/localDate';
import AppText from '../AppText';
import GridText from '../GridText';
import {layoutStyles} from '../layoutStyles';
import StatusCircle from '../Prayer/StatusCircle';
import TouchTarget from '../TouchTarget';

interface DayPrayerSummaryProps {
  date: LocalDate;
}

const DayPrayerSummary: React.FC<DayPrayerSummaryProps> = ({date}) => {
  const {t, formatList, joinDetails} = useLocalization();
  const navigation = useNavigation();
  const statuses = useDayStatuses(date);
  const isExcused = useAppSelector(state => selectIsExcused(state, date));

  const describePrayer = (prayer: Prayer): string =>
    t('common.labeledValue', {
      label: t(`prayer.names.${prayer}`),
      value: t(`prayer.statuses.${statuses[prayer] ?? 'unset'}`),
    });
  const details = joinDetails([
    isExcused && t('prayer.excusedDay'),
    ...NIGHT_PRAYERS.filter(prayer => statuses[prayer]).map(describePrayer),
  ]);

  return (
    <TouchTarget
      aria-label={joinDetails([
        formatList(FARD_PRAYERS.map(describePrayer)),
        details,
      ])}
      onPress={() => navigation.navigate('PrayerDaySheet', {date})}
      style={layoutStyles.stack}>
      <View style={styles.prayers}>
        {FARD_PRAYERS.map(prayer => (
          <View key={prayer} style={styles.prayer}>
            <StatusCircle status={statuses[prayer]} size={38} />
            <GridText variant="footnote">
              {t(`prayer.names.${prayer}`)}
            </GridText>
          </View>
        ))}
      </View>
      {details !== '' && (
        <AppText variant="caption" color="textMuted" isCentered>
          {details}
        </AppText>
      )}
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  prayers: {flexDirection: 'row'},
  prayer: {flex: 1, alignItems: 'center', gap: spacingScale.xs},
});

export default DayPrayerSummary;
