import {useNavigation} from '@react-navigation/native';
import React, {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {
  JOURNAL_CATEGORIES,
  type JournalCategory,
} from '../../model/journal/journalEntry';
import {spacingScale} from '../../utils/designTokens';
import {getMonthRange} from '../../utils/localDate';
import ChoiceChips from '../ChoiceChips';
import {buildOptions} from '../choiceOption';
import EmptyState from '../EmptyState';
import GroupLabel from '../GroupLabel';
import IconButton from '../IconButton';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenList from '../Layout/ScreenList';
import {layoutStyles} from '../layoutStyles';
import SearchInput from '../SearchInput';
import DraftNotice from './DraftNotice';
import EntryCard from './EntryCard';

/** A search can read every entry, so it waits for a pause in typing. */
const SEARCH_DELAY_MS = 250;

const JournalList: React.FC = () => {
  const {t, formatMonthAndYear} = useLocalization();
  const navigation = useNavigation();
  const [category, setCategory] = useState<JournalCategory | 'all'>('all');
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const debouncedQuery = useDebouncedValue(query ?? '', SEARCH_DELAY_MS);
  const searchText = query ? debouncedQuery : '';
  const {rows, loadNextPage} = usePagedQuery(
    'journal',
    useCallback(
      (repository, limit) =>
        repository.readJournalEntries(
          {category: category === 'all' ? null : category, searchText},
          limit,
        ),
      [category, searchText],
    ),
  );
  const isEmpty = rows.length === 0 && category === 'all' && query === null;

  const openEditor = (): void =>
    navigation.navigate('JournalEditor', {entryId: null});
  const clearFilters = (): void => {
    setCategory('all');
    setQuery(null);
  };
  const startsMonth = (index: number): boolean =>
    index === 0 || getMonthRange(rows[index].date).end < rows[index - 1].date;

  return (
    <ScreenLayout
      title={t('tabs.journal')}
      headerAccessory={
        !isEmpty && (
          <IconButton
            icon={query === null ? 'search' : 'close'}
            accessibilityLabel={t(
              query === null ? 'journal.search' : 'journal.closeSearch',
            )}
            onPress={() => setQuery(query === null ? '' : null)}
          />
        )
      }
      floatingAction={
        isEmpty || query !== null
          ? undefined
          : {label: t('journal.newEntry'), icon: 'add', onPress: openEditor}
      }>
      <View style={[layoutStyles.content, styles.filters]}>
        {query !== null && (
          <SearchInput
            label={t('journal.search')}
            query={query}
            onChange={setQuery}
            autoFocus
          />
        )}
        {!isEmpty && (
          <ChoiceChips
            accessibilityLabel={t('common.category')}
            options={buildOptions(
              ['all', ...JOURNAL_CATEGORIES] as const,
              value =>
                value === 'all'
                  ? t('common.all')
                  : t(`journal.categories.${value}`),
            )}
            value={category}
            onChange={setCategory}
          />
        )}
        <DraftNotice />
      </View>
      <ScreenList
        data={rows}
        initialNumToRender={6}
        onEndReached={loadNextPage}
        renderItem={({item, index}) => (
          <View style={layoutStyles.stack}>
            {startsMonth(index) && (
              <GroupLabel text={formatMonthAndYear(item.date)} />
            )}
            <EntryCard entry={item} />
          </View>
        )}
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon="reflection"
              title={t('journal.empty.title')}
              message={t('journal.empty.message')}
              action={{
                label: t('journal.empty.action'),
                icon: 'edit',
                onPress: openEditor,
              }}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('common.noMatch.title')}
              message={t('journal.noMatch')}
              action={{
                label: t('common.showAll'),
                variant: 'tonal',
                onPress: clearFilters,
              }}
            />
          )
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  filters: {gap: spacingScale.sm, paddingBottom: spacingScale.sm},
});

export default JournalList;
