import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {countCycleDays} from '../../model/quran/quranRecords';
import {startNewCycle} from '../../store/quran/cycleThunks';
import type {LocalDate} from '../../utils/localDate';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BrandCard from '../BrandCard';

interface CompletedCycleCardProps {
  startedAt: LocalDate;
  completedAt: LocalDate;
}

const CompletedCycleCard: React.FC<CompletedCycleCardProps> = ({
  startedAt,
  completedAt,
}) => {
  const {t, formatGregorianDate, joinDetails} = useLocalization();
  const dispatch = useAppDispatch();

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
        onPress={() => dispatch(startNewCycle())}
      />
    </BrandCard>
  );
};

export default CompletedCycleCard;
