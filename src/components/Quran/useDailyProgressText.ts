import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectDailyProgress,
  selectQuranGoal,
} from '../../store/quran/quranSelectors';

export function useDailyProgressText(): string {
  const {t} = useLocalization();
  const goal = useAppSelector(selectQuranGoal);
  const progress = useAppSelector(selectDailyProgress);
  if (goal) {
    return t(`quran.progressIn.${goal.unit}`, {
      progress,
      count: goal.dailyTarget,
    });
  }
  return progress > 0
    ? t('quran.pageCount', {count: progress})
    : t('quran.noReadingToday');
}
