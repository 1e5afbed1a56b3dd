import {StyleSheet} from 'react-native';

/** Aligns the three status columns of the day editor's heading and rows. */
export const statusColumnStyles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: 6,
    width: '54%',
    minWidth: 144,
    maxWidth: 240,
  },
});
