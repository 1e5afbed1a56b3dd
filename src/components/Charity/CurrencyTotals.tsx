import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {OBLIGATIONS} from '../../model/charity/charityRecord';
import type {CurrencyTotal} from '../../model/charity/charityTotals';
import {radiusScale, spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';

interface CurrencyTotalsProps {
  totals: CurrencyTotal;
}

/** The totals of the most used currency, on the brand card. */
const CurrencyTotals: React.FC<CurrencyTotalsProps> = ({totals}) => {
  const palette = usePalette();
  const {t, formatAmount} = useLocalization();
  const {currency} = totals;

  return (
    <>
      <AppText
        variant="title"
        typeface="numeric"
        color="onBrand"
        isCentered
        testID={`charity-total-${currency}`}>
        {formatAmount(totals.total, currency)}
      </AppText>
      <View style={layoutStyles.columns}>
        {OBLIGATIONS.map(obligation => (
          <View
            key={obligation}
            accessible
            style={[styles.subtotal, {backgroundColor: palette.brandShade}]}>
            <AppText variant="caption" color="onBrandMuted" isCentered>
              {t(`charity.obligations.${obligation}`)}
            </AppText>
            <AppText
              variant="label"
              typeface="numeric"
              color="onBrand"
              isCentered
              testID={`charity-${obligation}-${currency}`}>
              {formatAmount(totals[obligation], currency)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  subtotal: {
    flex: 1,
    padding: spacingScale.sm,
    borderRadius: radiusScale.button,
  },
});

export default CurrencyTotals;
