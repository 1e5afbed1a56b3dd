import {useNavigation} from '@react-navigation/native';
import React from 'react';
import Card from '../../components/Card';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import NavigationRow from '../../components/NavigationRow';
import Pill from '../../components/Pill';
import ConsistencyCard from '../../components/Prayer/ConsistencyCard';
import DatePickerRow from '../../components/Prayer/DatePickerRow';
import HistoryHeatmapCard from '../../components/Prayer/HistoryHeatmapCard';
import PrayerDayEditor from '../../components/Prayer/PrayerDayEditor';
import RatesByPrayerCard from '../../components/Prayer/RatesByPrayerCard';
import SectionHeading from '../../components/SectionHeading';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useSelectedDate} from '../../hooks/useSelectedDate';
import {
  selectMakeupPrayerCount,
  selectPrayerStreak,
} from '../../store/prayer/prayerSelectors';

const PrayerScreen: React.FC = () => {
  const {t, formatRelativeDate, formatHijriDay} = useLocalization();
  const navigation = useNavigation();
  const [date, setDate] = useSelectedDate();
  const streakDayCount = useAppSelector(
    state => selectPrayerStreak(state).current,
  );
  const makeupCount = useAppSelector(selectMakeupPrayerCount);

  return (
    <ScreenLayout
      title={t('tabs.prayer')}
      headerAccessory={
        streakDayCount > 0 && (
          <Pill
            label={t('dates.dayCount', {count: streakDayCount})}
            icon="streak"
            tone="accent"
          />
        )
      }>
      <ScreenScrollView>
        <DatePickerRow selectedDate={date} onSelect={setDate} />
        <Card>
          <PrayerDayEditor
            date={date}
            heading={
              <SectionHeading
                title={formatRelativeDate(date, 'short')}
                subtitle={formatHijriDay(date)}
              />
            }
          />
        </Card>
        <ConsistencyCard />
        <RatesByPrayerCard />
        <HistoryHeatmapCard />
        <Card hasRows>
          <NavigationRow
            icon="history"
            badgeTone={makeupCount > 0 ? 'error' : 'primary'}
            title={t('prayer.makeup.title')}
            subtitle={t('prayer.makeup.count', {count: makeupCount})}
            onPress={() => navigation.navigate('MakeupPrayers')}
          />
        </Card>
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default PrayerScreen;
