import {StyleSheet} from 'react-native';
import {spacingScale} from '../../utils/designTokens';

/** Aligns the rows of the fasting and Quran tiles. */
export const tileStyles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 0,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.md,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 50,
  },
});
