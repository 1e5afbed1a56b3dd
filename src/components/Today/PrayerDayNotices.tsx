import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectFastLog} from '../../store/fasting/fastingSelectors';
import {saveExcusedDays} from '../../store/prayer/excusedDayThunks';
import {
  selectCanContinueExcuse,
  selectIsExcused,
  selectYesterdayUnsetCount,
} from '../../store/prayer/prayerSelectors';
import {isRamadan} from '../../utils/hijriDate';
import {shiftDate} from '../../utils/localDate';
import Notice from '../Notice';

/** The lines under the chips: an unfinished yesterday, an excused today, or the day after one. */
const PrayerDayNotices: React.FC = () => {
  const {t, today, hijriOffset} = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const yesterday = shiftDate(today, -1);
  const unsetCount = useAppSelector(selectYesterdayUnsetCount);
  const isExcused = useAppSelector(state => selectIsExcused(state, today));
  const canContinueExcuse = useAppSelector(selectCanContinueExcuse);
  const continuesExcusedFast = useAppSelector(
    state =>
      selectFastLog(state, yesterday)?.status === 'excused' &&
      !selectFastLog(state, today),
  );

  const openExcusedDays = (): void =>
    navigation.navigate('ExcusedDaysSheet', {date: today});

  // In Ramadan one tap repeats yesterday's choice for the fast; any other case needs the sheet's question.
  const continueExcuse = (): void => {
    if (isRamadan(today, hijriOffset) && !continuesExcusedFast) {
      openExcusedDays();
    } else {
      dispatch(
        saveExcusedDays({
          start: today,
          end: today,
          isExcused: true,
          includesFasts: true,
        }),
      );
    }
  };

  return (
    <>
      {unsetCount > 0 && (
        <Notice
          tone="accent"
          icon="history"
          message={t('today.yesterdayUnset', {count: unsetCount})}
          action={{
            label: t('today.openYesterday'),
            onPress: () =>
              navigation.navigate('PrayerDaySheet', {date: yesterday}),
          }}
        />
      )}
      {isExcused && (
        <Notice
          icon="excused"
          message={t('today.excused')}
          action={{label: t('common.change'), onPress: openExcusedDays}}
        />
      )}
      {canContinueExcuse && (
        <Notice
          icon="excused"
          message={t('today.yesterdayExcused')}
          action={{label: t('today.stillExcused'), onPress: continueExcuse}}
        />
      )}
    </>
  );
};

export default PrayerDayNotices;
