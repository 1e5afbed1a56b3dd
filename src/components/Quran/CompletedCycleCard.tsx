import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {countCycleDays} from '../../model/quran/quranRecords';
import type {LocalDate} from '../../utils/localDate';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BrandCard from '../BrandCard';
import {useCycleStarter} from './useCycleStarter';

interface CompletedCycleCardProps {
  startedAt: LocalDate;
  completedAt: LocalDate;
}

const CompletedCycleCard: React.FC<CompletedCycleCardProps> = ({
  startedAt,
  completedAt,
}) => {
  const {t, formatGregorianDate, joinDetails} = useLocalization();
  const startCycle = useCycleStarter();

  return (
    <BrandCard>
      <View>
        <AppText role="heading" variant="heading" color="onBrand">
          {t('quran.khatm.complete')}
        </AppText>
        <AppText variant="caption" color="onBrandMuted">
          {joinDetails([
            formatGregorianDate(completedAt, 'long'),
            t('dates.dayCount', {
              count: countCycleDays(startedAt, completedAt),
            }),
          ])}
        </AppText>
      </View>
      <ActionButton
        label={t('quran.khatm.startNew')}
        variant="gold"
        onPress={startCycle}
      />
    </BrandCard>
  );
};

export default CompletedCycleCard;
