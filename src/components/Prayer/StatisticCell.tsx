import React from 'react';
import {View} from 'react-native';
import type {ColorRole} from '../../utils/designTokens';
import AppText from '../AppText';
import GridText from '../GridText';
import {layoutStyles} from '../layoutStyles';

interface StatisticCellProps {
  value: string;
  label: string;
  color?: ColorRole;
  testID: string;
}

const StatisticCell: React.FC<StatisticCellProps> = ({
  value,
  label,
  color,
  testID,
}) => (
  <View accessible style={layoutStyles.fill}>
    <GridText
      variant="heading"
      typeface="numeric"
      color={color}
      testID={testID}>
      {value}
    </GridText>
    <AppText variant="caption" color="textMuted" isCentered>
      {label}
    </AppText>
  </View>
);

export default StatisticCell;
