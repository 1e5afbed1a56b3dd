import {useNavigation} from '@react-navigation/native';
import React, {useCallback, useState} from 'react';
import CharityCard from '../../components/Charity/CharityCard';
import YearTotals from '../../components/Charity/YearTotals';
import ChoiceChips from '../../components/ChoiceChips';
import {buildOptions} from '../../components/choiceOption';
import EmptyState from '../../components/EmptyState';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenList from '../../components/Layout/ScreenList';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {OBLIGATIONS} from '../../model/charity/charityRecord';

const FILTERS = ['all', ...OBLIGATIONS] as const;

const CharityScreen: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const firstRecordDate = useRepositoryQuery(
    'charity',
    useCallback(repository => repository.readFirstCharityDate(), []),
  );
  const {rows, loadNextPage} = usePagedQuery(
    'charity',
    useCallback(
      (repository, limit) =>
        repository.readCharityRecords(filter === 'all' ? null : filter, limit),
      [filter],
    ),
  );

  // A filter could hide the new record after the save.
  const openNewRecordSheet = (): void => {
    setFilter('all');
    navigation.navigate('CharitySheet', {});
  };
  const addAction = {
    label: t('charity.add'),
    icon: 'add',
    onPress: openNewRecordSheet,
  } as const;

  if (firstRecordDate === null) {
    return (
      <ScreenLayout title={t('charity.title')} hasBackButton>
        <ScreenScrollView>
          <EmptyState
            icon="charity"
            title={t('charity.empty.title')}
            message={t('charity.empty.message')}
            action={addAction}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('charity.title')}
      hasBackButton
      floatingAction={addAction}>
      <ScreenList
        data={rows}
        onEndReached={loadNextPage}
        renderItem={({item}) => <CharityCard record={item} />}
        ListHeaderComponent={
          <>
            <YearTotals firstRecordDate={firstRecordDate} />
            <ChoiceChips
              accessibilityLabel={t('common.type')}
              options={buildOptions(FILTERS, value =>
                value === 'all'
                  ? t('common.all')
                  : t(`charity.obligations.${value}`),
              )}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            isCompact
            title={t('common.noMatch.title')}
            message={t('charity.noMatch')}
            action={{
              label: t('common.showAll'),
              variant: 'tonal',
              onPress: () => setFilter('all'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
};

export default CharityScreen;
