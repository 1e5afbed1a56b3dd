import {useNavigation} from '@react-navigation/native';
import React from 'react';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import Pill from '../../components/Pill';
import BookmarkCard from '../../components/Quran/BookmarkCard';
import CompletedCycleCard from '../../components/Quran/CompletedCycleCard';
import CycleActionsCard from '../../components/Quran/CycleActionsCard';
import DailyGoalCard from '../../components/Quran/DailyGoalCard';
import ParaGridCard from '../../components/Quran/ParaGridCard';
import RecentReadings from '../../components/Quran/RecentReadings';
import TouchTarget from '../../components/TouchTarget';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useParaSummaries} from '../../hooks/useParaSummaries';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';

const QuranScreen: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const cycle = useAppSelector(selectCurrentCycle);
  const ordinal = useAppSelector(state =>
    Math.max(state.quran.cycles.length, 1),
  );
  const paras = useParaSummaries();

  return (
    <ScreenLayout
      title={t('tabs.quran')}
      headerAccessory={
        <TouchTarget
          accessibilityHint={t('quran.khatm.history')}
          onPress={() => navigation.navigate('KhatmHistory')}>
          <Pill
            label={t('quran.khatm.ordinal', {ordinal})}
            icon="history"
            tone="primary"
          />
        </TouchTarget>
      }>
      <ScreenScrollView>
        {cycle?.completedAt ? (
          <CompletedCycleCard
            startedAt={cycle.startedAt}
            completedAt={cycle.completedAt}
          />
        ) : (
          <BookmarkCard />
        )}
        <DailyGoalCard />
        <ParaGridCard paras={paras} />
        {!cycle?.completedAt && <CycleActionsCard paras={paras} />}
        <RecentReadings />
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default QuranScreen;
