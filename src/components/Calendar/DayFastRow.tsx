import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  calculateFastDuration,
  type FastTimeField,
} from '../../model/fasting/fastLog';
import {selectFastLog} from '../../store/fasting/fastingSelectors';
import type {LocalDate} from '../../utils/localDate';
import NavigationRow from '../NavigationRow';

interface DayFastRowProps {
  date: LocalDate;
}

const DayFastRow: React.FC<DayFastRowProps> = ({date}) => {
  const {t, joinDetails, formatDigits, formatDuration} = useLocalization();
  const navigation = useNavigation();
  const fastLog = useAppSelector(state => selectFastLog(state, date));
  const duration = fastLog && calculateFastDuration(fastLog);

  const describeTime = (field: FastTimeField): string | null =>
    fastLog?.[field]
      ? `${t(`fasting.${field}`)} ${formatDigits(fastLog[field])}`
      : null;
  const timeDetails = joinDetails([
    describeTime('suhoorTime'),
    describeTime('iftarTime'),
    duration !== null && formatDuration(duration),
  ]);

  return (
    <NavigationRow
      icon="fasting"
      badgeTone="accent"
      title={
        fastLog
          ? joinDetails([
              t(`fasting.statuses.${fastLog.status}`),
              t(`fasting.kinds.${fastLog.kind}`),
            ])
          : t('calendar.noFast')
      }
      subtitle={timeDetails || undefined}
      onPress={() => navigation.navigate('FastSheet', {date})}
    />
  );
};

export default DayFastRow;
