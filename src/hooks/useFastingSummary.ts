import {useLocalization} from '../contexts/LocalizationContext';
import {countDaysUntilRamadan} from '../model/fasting/ramadanDates';
import {
  selectFastingStreak,
  selectRamadanTally,
} from '../store/fasting/fastingSelectors';
import {isRamadan} from '../utils/hijriDate';
import {useAppSelector} from './useAppStore';

/** Returns the tally in Ramadan, otherwise the streak or, without one, the countdown. */
export function useFastingSummary(): string {
  const {t, today, hijriOffset} = useLocalization();
  return useAppSelector(state => {
    if (isRamadan(today, hijriOffset)) {
      const {fastedCount, dayCount} = selectRamadanTally(state);
      return t('fasting.tally', {fastedCount, count: dayCount});
    }
    const {current} = selectFastingStreak(state);
    return current > 0
      ? t('fasting.streak', {count: current})
      : t('fasting.countdown', {
          count: countDaysUntilRamadan(today, hijriOffset),
        });
  });
}
