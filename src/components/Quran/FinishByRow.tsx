import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {calculateRequiredPace} from '../../model/quran/readingProgress';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';
import NavigationRow from '../NavigationRow';

interface FinishByRowProps {
  remainingPages: number;
}

const FinishByRow: React.FC<FinishByRowProps> = ({remainingPages}) => {
  const {t, today, formatGregorianDate} = useLocalization();
  const navigation = useNavigation();
  const targetDate = useAppSelector(
    state => selectCurrentCycle(state)?.targetDate,
  );

  const describePace = (): string => {
    if (!targetDate) {
      return t('quran.finishBy.invitation');
    }
    const pace = calculateRequiredPace(remainingPages, targetDate, today);
    return pace === null
      ? t('quran.finishBy.passed')
      : t('quran.finishBy.pace', {count: pace});
  };

  return (
    <NavigationRow
      icon="finishBy"
      title={
        targetDate
          ? t('quran.finishBy.date', {
              date: formatGregorianDate(targetDate, 'long'),
            })
          : t('quran.finishBy.title')
      }
      subtitle={describePace()}
      onPress={() => navigation.navigate('FinishBySheet')}
    />
  );
};

export default FinishByRow;
