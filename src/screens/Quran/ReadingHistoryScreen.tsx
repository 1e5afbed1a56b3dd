import React, {useCallback} from 'react';
import {View} from 'react-native';
import Card from '../../components/Card';
import GroupLabel from '../../components/GroupLabel';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenList from '../../components/Layout/ScreenList';
import {layoutStyles} from '../../components/layoutStyles';
import NoReadingsState from '../../components/Quran/NoReadingsState';
import ReadingRow from '../../components/Quran/ReadingRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import type {RootScreenProps} from '../../types/routes';

const ReadingHistoryScreen: React.FC<RootScreenProps<'ReadingHistory'>> = ({
  route,
}) => {
  const {t, formatRelativeDate, formatHijriDay, joinDetails} =
    useLocalization();
  const {cycleId} = route.params;
  const cycles = useAppSelector(state => state.quran.cycles);
  const ordinal = cycles.findIndex(cycle => cycle.id === cycleId) + 1;
  const {rows, loadNextPage} = usePagedQuery(
    'quran',
    useCallback(
      (repository, limit) => repository.readLatestReadingLogs(limit, cycleId),
      [cycleId],
    ),
  );

  return (
    <ScreenLayout
      title={
        cycleId ? t('quran.khatm.ordinal', {ordinal}) : t('quran.history.title')
      }
      hasBackButton>
      <ScreenList
        data={rows}
        onEndReached={loadNextPage}
        renderItem={({item, index}) => (
          <View style={layoutStyles.stack}>
            {item.date !== rows[index - 1]?.date && (
              <GroupLabel
                text={joinDetails([
                  formatRelativeDate(item.date, 'weekday'),
                  formatHijriDay(item.date),
                ])}
              />
            )}
            <Card hasRows>
              <ReadingRow reading={item} />
            </Card>
          </View>
        )}
        ListEmptyComponent={
          <NoReadingsState hasAction={!cycleId || ordinal === cycles.length} />
        }
      />
    </ScreenLayout>
  );
};

export default ReadingHistoryScreen;
