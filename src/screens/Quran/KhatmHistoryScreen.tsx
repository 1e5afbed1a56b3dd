import React from 'react';
import EmptyState from '../../components/EmptyState';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenList from '../../components/Layout/ScreenList';
import KhatmCard from '../../components/Quran/KhatmCard';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import type {RootScreenProps} from '../../types/routes';

const KhatmHistoryScreen: React.FC<RootScreenProps<'KhatmHistory'>> = ({
  navigation,
}) => {
  const {t} = useLocalization();
  const cycles = useAppSelector(state => state.quran.cycles);
  const hasHistory =
    cycles.length > 1 || cycles.some(cycle => cycle.completedAt);

  return (
    <ScreenLayout title={t('quran.khatm.history')} hasBackButton>
      <ScreenList
        data={hasHistory ? [...cycles].reverse() : []}
        renderItem={({item, index}) => (
          <KhatmCard
            cycle={item}
            ordinal={cycles.length - index}
            isCurrent={index === 0}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('quran.khatm.emptyTitle')}
            message={t('quran.khatm.emptyMessage')}
            action={{
              label: t('quran.khatm.emptyAction'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </ScreenLayout>
  );
};

export default KhatmHistoryScreen;
