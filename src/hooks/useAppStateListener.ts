import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

export function useAppStateListener(
  listener: (status: AppStateStatus) => void,
): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      notifyListener(status),
    );
    return () => subscription.remove();
  }, []);
}
