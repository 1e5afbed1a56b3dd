import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorRole} from '../../utils/designTokens';
import IconButton from '../IconButton';
import {layoutStyles} from '../layoutStyles';

interface PeriodPagerProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  color?: ColorRole;
  /** The name of the current period. */
  children: React.ReactNode;
}

const PeriodPager: React.FC<PeriodPagerProps> = ({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  color,
  children,
}) => (
  <View style={styles.pager}>
    <IconButton
      icon="previous"
      color={color}
      accessibilityLabel={previousLabel}
      isDisabled={!hasPrevious}
      onPress={() => onStep(-1)}
    />
    <View style={layoutStyles.fill}>{children}</View>
    <IconButton
      icon="next"
      color={color}
      accessibilityLabel={nextLabel}
      isDisabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center'},
});

export default PeriodPager;
