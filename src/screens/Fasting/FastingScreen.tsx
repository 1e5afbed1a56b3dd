import {useNavigation} from '@react-navigation/native';
import React from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import EarlierRamadansCard from '../../components/Fasting/EarlierRamadansCard';
import FastingCalendarCard from '../../components/Fasting/FastingCalendarCard';
import RamadanCard from '../../components/Fasting/RamadanCard';
import UpcomingFastsCard from '../../components/Fasting/UpcomingFastsCard';
import {useMakeupSummary} from '../../components/Fasting/useMakeupSummary';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import NavigationRow from '../../components/NavigationRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';

const FastingScreen: React.FC = () => {
  const {t, today} = useLocalization();
  const navigation = useNavigation();
  const isEmpty = useAppSelector(state => state.fastLogs.length === 0);
  const makeupSummary = useMakeupSummary();

  return (
    <ScreenLayout title={t('fasting.title')} hasBackButton>
      <ScreenScrollView>
        <RamadanCard />
        {isEmpty && (
          <Card>
            <EmptyState
              icon="fasting"
              isCompact
              title={t('fasting.empty.title')}
              message={t('fasting.empty.message')}
              action={{
                label: t('fasting.empty.action'),
                icon: 'add',
                onPress: () => navigation.navigate('FastSheet', {date: today}),
              }}
            />
          </Card>
        )}
        <FastingCalendarCard />
        <Card hasRows>
          <NavigationRow
            {...makeupSummary}
            icon="history"
            badgeTone="info"
            titleTestID="makeup-fast-count"
            onPress={() => navigation.navigate('MakeupFasts')}
          />
        </Card>
        <UpcomingFastsCard />
        <EarlierRamadansCard />
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default FastingScreen;
