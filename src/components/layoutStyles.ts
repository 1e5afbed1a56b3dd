import {StyleSheet, type ViewStyle} from 'react-native';
import {MAX_CONTENT_WIDTH, spacingScale} from '../utils/designTokens';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  mirrored: {transform: [{scaleX: -1}]},
  centered: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm},
  wideRow: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.md},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacingScale.sm,
  },
  /** Children of equal height, side by side. */
  columns: {flexDirection: 'row', gap: spacingScale.md},
  stack: {gap: spacingScale.sm},
  wideStack: {gap: spacingScale.md},
  /** The centred column that holds a screen's content. */
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacingScale.lg,
  },
});

/** For a subtree that cannot mirror itself, and whose data is reversed instead. */
export const FIXED_DIRECTION_STYLE: ViewStyle = {direction: 'ltr'};
