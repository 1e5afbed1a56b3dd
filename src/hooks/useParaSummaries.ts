import {useCallback, useMemo} from 'react';
import {type ParaSummary, summarizeParas} from '../model/quran/cycleProgress';
import {selectCurrentCycle} from '../store/quran/quranSelectors';
import {useAppSelector} from './useAppStore';
import {useRepositoryQuery} from './useRepositoryQuery';

/** Returns the 30 paras of the current cycle, all not started while there is none. */
export function useParaSummaries(): ParaSummary[] {
  const cycleId = useAppSelector(state => selectCurrentCycle(state)?.id);
  const paraProgress = useAppSelector(state => state.quran.paraProgress);
  const pageTotals = useRepositoryQuery(
    'quran',
    useCallback(
      repository => (cycleId ? repository.readParaPageTotals(cycleId) : []),
      [cycleId],
    ),
  );
  return useMemo(
    () => summarizeParas(paraProgress, pageTotals),
    [paraProgress, pageTotals],
  );
}
