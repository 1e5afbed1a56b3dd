import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {startNewCycle} from '../../store/quran/cycleThunks';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';

/** Returns a function that starts the cycle after the rendered one. It ignores the second press of a double tap. */
export function useCycleStarter(): () => void {
  const dispatch = useAppDispatch();
  const renderedCycle = useAppSelector(selectCurrentCycle);
  return () =>
    dispatch((_dispatch, getState) => {
      if (selectCurrentCycle(getState()) === renderedCycle) {
        dispatch(startNewCycle());
      }
    });
}
