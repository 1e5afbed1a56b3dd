import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {getNonFastingDay} from '../../model/fasting/fastingOccasions';
import {countDaysBetween, type LocalDate} from '../../utils/localDate';
import AppText from '../AppText';
import Card from '../Card';
import Divider from '../Divider';
import IconButton from '../IconButton';
import Notice from '../Notice';
import RevealedView from '../RevealedView';
import SectionHeading from '../SectionHeading';
import DayFastRow from './DayFastRow';
import DayPrayerSummary from './DayPrayerSummary';
import DayReadingRow from './DayReadingRow';

interface DaySummaryCardProps {
  date: LocalDate;
}

const DaySummaryCard: React.FC<DaySummaryCardProps> = ({date}) => {
  const {t, today, hijriOffset, formatGregorianDate, formatHijriDate} =
    useLocalization();
  const navigation = useNavigation();
  const nonFastingDay = getNonFastingDay(date, hijriOffset);
  const isFuture = date > today;

  return (
    <Card>
      <SectionHeading
        title={formatGregorianDate(date, 'weekday')}
        subtitle={formatHijriDate(date)}>
        {!isFuture && (
          <IconButton
            icon="edit"
            color="primary"
            accessibilityLabel={t('calendar.editPrayers')}
            onPress={() => navigation.navigate('PrayerDaySheet', {date})}
          />
        )}
      </SectionHeading>
      {nonFastingDay && (
        <Notice
          tone="accent"
          icon="witr"
          message={t(`fasting.nonFastingDays.${nonFastingDay}`)}
        />
      )}
      {isFuture ? (
        <AppText color="textMuted">
          {t('calendar.futureDay', {count: countDaysBetween(today, date)})}
        </AppText>
      ) : (
        <>
          <RevealedView key={date} isRevealed={date !== today}>
            <DayPrayerSummary date={date} />
          </RevealedView>
          <View>
            <Divider />
            <DayFastRow date={date} />
            <Divider />
            <DayReadingRow date={date} />
          </View>
        </>
      )}
    </Card>
  );
};

export default React.memo(DaySummaryCard);
