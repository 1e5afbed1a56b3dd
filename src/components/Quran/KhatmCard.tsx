import {useNavigation} from '@react-navigation/native';
import React, {useCallback} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {countCompleteParas} from '../../model/quran/cycleProgress';
import {countCycleDays, type QuranCycle} from '../../model/quran/quranRecords';
import Card from '../Card';
import NavigationRow from '../NavigationRow';

const STATUS_BADGES = {
  completed: {icon: 'witr', badgeTone: 'accent'},
  current: {icon: 'quran', badgeTone: 'primary'},
  unfinished: {icon: 'archive', badgeTone: 'neutral'},
} as const;

interface KhatmCardProps {
  cycle: QuranCycle;
  /** The cycle's position in creation order, from 1. */
  ordinal: number;
  isCurrent: boolean;
}

const KhatmCard: React.FC<KhatmCardProps> = ({
  cycle: {id, startedAt, completedAt},
  ordinal,
  isCurrent,
}) => {
  const {t, formatGregorianDate, formatDateRange, joinDetails} =
    useLocalization();
  const navigation = useNavigation();
  const completeCount = useRepositoryQuery(
    'quran',
    useCallback(
      repository => countCompleteParas(repository.readParaProgress(id)),
      [id],
    ),
  );
  const openStatus = isCurrent ? 'current' : 'unfinished';
  const status = completedAt ? 'completed' : openStatus;
  const details = completedAt
    ? [
        formatDateRange({start: startedAt, end: completedAt}),
        t('dates.dayCount', {count: countCycleDays(startedAt, completedAt)}),
      ]
    : [
        t('quran.since', {date: formatGregorianDate(startedAt, 'short')}),
        t('quran.completeParas', {completeCount}),
      ];

  return (
    <Card hasRows>
      <NavigationRow
        {...STATUS_BADGES[status]}
        title={joinDetails([
          t('quran.khatm.ordinal', {ordinal}),
          t(`quran.khatm.statuses.${status}`),
        ])}
        subtitle={joinDetails(details)}
        onPress={() => navigation.navigate('ReadingHistory', {cycleId: id})}
      />
    </Card>
  );
};

export default KhatmCard;
