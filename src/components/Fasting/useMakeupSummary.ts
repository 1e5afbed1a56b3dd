import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectMakeupLedger} from '../../store/fasting/fastingSelectors';

/** Returns the balance of fasts to make up, and the counts that it comes from. */
export function useMakeupSummary(): {title: string; subtitle: string} {
  const {t, joinDetails} = useLocalization();
  const {balance, owedCount, madeUpCount} = useAppSelector(selectMakeupLedger);
  return {
    title: t('fasting.makeup.balance', {count: balance}),
    subtitle:
      owedCount === 0
        ? t('fasting.makeup.addPriorHint')
        : joinDetails([
            t('fasting.makeup.owed', {owedCount}),
            t('fasting.makeup.madeUp', {madeUpCount}),
          ]),
  };
}
