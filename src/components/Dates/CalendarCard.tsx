import React from 'react';
import {StyleSheet} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {spacingScale} from '../../utils/designTokens';
import Card from '../Card';
import Legend, {type LegendItem} from '../Legend';

interface CalendarCardProps {
  legendItems: LegendItem[];
  /** A month grid. */
  children: React.ReactNode;
}

const CalendarCard: React.FC<CalendarCardProps> = ({legendItems, children}) => {
  const {t} = useLocalization();
  return (
    <Card style={styles.card}>
      {children}
      <Legend
        items={[
          ...legendItems,
          {label: t('fasting.kinds.ramadan'), color: 'accentFill'},
        ]}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacingScale.sm, paddingVertical: spacingScale.md},
});

export default CalendarCard;
