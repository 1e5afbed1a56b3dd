import {useCallback, useEffect} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {refreshToday} from '../store/refreshToday';
import {useAppStateListener} from './useAppStateListener';
import {useAppDispatch} from './useAppStore';

const MS_PER_MINUTE = 60_000;

/** Keeps today current at midnight and on return to the foreground. */
export function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  const {showBoundary} = useErrorBoundary();

  const refresh = useCallback(() => {
    try {
      dispatch(refreshToday());
    } catch (error) {
      showBoundary(error);
    }
  }, [dispatch, showBoundary]);

  useAppStateListener(status => {
    if (status === 'active') {
      refresh();
    }
  });

  // Midnight falls on a minute boundary in every time zone, also after a clock change.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshAndSchedule = (): void => {
      refresh();
      timer = setTimeout(
        refreshAndSchedule,
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    };
    refreshAndSchedule();
    return () => clearTimeout(timer);
  }, [refresh]);
}
