import React from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {spacingScale} from '../../utils/designTokens';
import {layoutStyles} from '../layoutStyles';

/** Keeps the last row clear of a floating button or the snackbar. */
const BOTTOM_CLEARANCE = 88;

/** The virtualized list of a screen's cards. */
const ScreenList = <Item,>(props: FlatListProps<Item>): React.ReactNode => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    initialNumToRender={8}
    windowSize={5}
    onEndReachedThreshold={1}
    contentContainerStyle={[layoutStyles.content, styles.content]}
    ListHeaderComponentStyle={styles.header}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacingScale.sm, paddingBottom: BOTTOM_CLEARANCE},
  header: {gap: spacingScale.md, paddingBottom: spacingScale.xs},
});

export default ScreenList;
