import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {OBLIGATIONS} from '../../model/charity/charityRecord';
import type {CurrencyTotal} from '../../model/charity/charityTotals';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import {layoutStyles} from '../layoutStyles';

interface OtherCurrencyCardProps {
  totals: CurrencyTotal;
}

const OtherCurrencyCard: React.FC<OtherCurrencyCardProps> = ({totals}) => {
  const {t, formatAmount} = useLocalization();
  const {currency} = totals;

  return (
    <Card style={[layoutStyles.wrappingRow, styles.card]}>
      <AppText
        variant="subheading"
        typeface="numeric"
        testID={`charity-total-${currency}`}>
        {formatAmount(totals.total, currency)}
      </AppText>
      <View>
        {OBLIGATIONS.map(obligation => (
          <View
            key={obligation}
            accessible
            style={[layoutStyles.row, styles.subtotal]}>
            <AppText variant="caption" color="textMuted">
              {t(`charity.obligations.${obligation}`)}
            </AppText>
            <AppText
              variant="captionStrong"
              typeface="numeric"
              testID={`charity-${obligation}-${currency}`}>
              {formatAmount(totals[obligation], currency)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {justifyContent: 'space-between', paddingVertical: spacingScale.md},
  subtotal: {justifyContent: 'space-between'},
});

export default OtherCurrencyCard;
