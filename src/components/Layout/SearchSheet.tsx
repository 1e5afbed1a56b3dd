import React, {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useBackInterceptor} from '../../hooks/useBackInterceptor';
import {spacingScale} from '../../utils/designTokens';
import Divider from '../Divider';
import EmptyState from '../EmptyState';
import SearchInput from '../SearchInput';
import TouchTarget from '../TouchTarget';
import SheetFrame from './SheetFrame';

interface SearchSheetProps<Item> {
  title: string;
  searchLabel: string;
  findItems(query: string): Item[];
  renderItem(item: Item): React.ReactNode;
  onSelect(item: Item): void;
  onCancel(): void;
}

/** A searchable list that a sheet route shows instead of its form. Going back cancels it. */
const SearchSheet = <Item extends string | number>({
  title,
  searchLabel,
  findItems,
  renderItem,
  onSelect,
  onCancel,
}: SearchSheetProps<Item>): React.ReactNode => {
  const {t} = useLocalization();
  const [query, setQuery] = useState('');

  useBackInterceptor(() => {
    onCancel();
    return true;
  });

  return (
    <SheetFrame title={title} isFullHeight onClose={onCancel}>
      <View style={styles.search}>
        <SearchInput label={searchLabel} query={query} onChange={setQuery} />
      </View>
      <FlatList
        data={findItems(query)}
        keyExtractor={String}
        renderItem={({item}) => (
          <TouchTarget onPress={() => onSelect(item)}>
            {renderItem(item)}
          </TouchTarget>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            isCompact
            title={t('common.noMatch.title')}
            message={t('common.noMatch.message')}
          />
        }
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: 20,
    paddingTop: spacingScale.lg,
    paddingBottom: spacingScale.sm,
  },
  list: {flex: 1},
  rows: {paddingHorizontal: 20},
});

export default SearchSheet;
