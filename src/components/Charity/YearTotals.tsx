import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useCharitySubtotals} from '../../hooks/useCharitySubtotals';
import {calculateCurrencyTotals} from '../../model/charity/charityTotals';
import {spacingScale} from '../../utils/designTokens';
import {convertToHijri} from '../../utils/hijriDate';
import type {LocalDate} from '../../utils/localDate';
import AppText from '../AppText';
import BrandCard from '../BrandCard';
import PeriodPager from '../Dates/PeriodPager';
import CurrencyTotals from './CurrencyTotals';
import OtherCurrencyCard from './OtherCurrencyCard';

interface YearTotalsProps {
  firstRecordDate: LocalDate;
}

const YearTotals: React.FC<YearTotalsProps> = ({firstRecordDate}) => {
  const {t, today, hijriOffset, formatDigits} = useLocalization();
  const [yearOffset, setYearOffset] = useState(0);
  const year = convertToHijri(today, hijriOffset).year + yearOffset;
  const [mainTotals, ...otherTotals] = calculateCurrencyTotals(
    useCharitySubtotals(year),
  );

  return (
    <>
      <BrandCard>
        <View style={styles.pager}>
          <PeriodPager
            previousLabel={t('dates.previousYear')}
            nextLabel={t('dates.nextYear')}
            hasPrevious={
              year > convertToHijri(firstRecordDate, hijriOffset).year
            }
            hasNext={yearOffset < 0}
            onStep={step => setYearOffset(yearOffset + step)}
            color="onBrandAccent">
            <AppText
              role="heading"
              variant="captionStrong"
              color="onBrandAccent"
              isCentered>
              {t('charity.givenIn', {year: formatDigits(year)})}
            </AppText>
          </PeriodPager>
        </View>
        {mainTotals ? (
          <CurrencyTotals totals={mainTotals} />
        ) : (
          <AppText color="onBrand" isCentered>
            {t('charity.emptyYear')}
          </AppText>
        )}
      </BrandCard>
      {otherTotals.map(totals => (
        <OtherCurrencyCard key={totals.currency} totals={totals} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({pager: {margin: -spacingScale.md}});

export default YearTotals;
