import React, {useCallback} from 'react';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import GroupLabel from '../../components/GroupLabel';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenList from '../../components/Layout/ScreenList';
import PreferenceRow from '../../components/PreferenceRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import type {PrayerLog} from '../../model/prayer/prayerLog';
import {selectMakeupPrayerCount} from '../../store/prayer/prayerSelectors';
import {makeUpPrayer} from '../../store/prayer/prayerThunks';
import type {RootScreenProps} from '../../types/routes';

const MakeupPrayersScreen: React.FC<RootScreenProps<'MakeupPrayers'>> = ({
  navigation,
}) => {
  const {t, today, formatRelativeDate, formatList} = useLocalization();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectMakeupPrayerCount);
  const {rows, loadNextPage} = usePagedQuery(
    'prayer',
    useCallback(
      (repository, limit) => repository.readMissedPrayerLogs(today, limit),
      [today],
    ),
  );

  const renderLog = (log: PrayerLog): React.ReactElement => {
    const name = t(`prayer.names.${log.prayer}`);
    const dateText = formatRelativeDate(log.date, 'long');
    return (
      <Card hasRows>
        <PreferenceRow
          icon={log.prayer}
          badgeTone="info"
          title={name}
          subtitle={dateText}>
          <ActionButton
            label={t('prayer.makeup.action')}
            accessibilityLabel={formatList([
              t('prayer.makeup.action'),
              name,
              dateText,
            ])}
            icon="check"
            variant="tonal"
            isCompact
            onPress={() => dispatch(makeUpPrayer(log))}
          />
        </PreferenceRow>
      </Card>
    );
  };

  return (
    <ScreenLayout title={t('prayer.makeup.title')} hasBackButton>
      <ScreenList
        data={rows}
        renderItem={({item}) => renderLog(item)}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          count > 0 ? (
            <GroupLabel text={t('prayer.makeup.count', {count})} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkAll"
            title={t('prayer.makeup.emptyTitle')}
            message={t('prayer.makeup.emptyMessage')}
            action={{
              label: t('prayer.makeup.emptyAction'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </ScreenLayout>
  );
};

export default MakeupPrayersScreen;
