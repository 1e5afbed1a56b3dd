import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `intercept` when the user goes back, and stays on the screen if it returns
 * true. A pop or a replacement, which follows a save, is not intercepted.
 */
export function useBackInterceptor(intercept: () => boolean): void {
  const navigation = useNavigation();
  const shouldStay = useEffectEvent(intercept);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK' && shouldStay()) {
          event.preventDefault();
        }
      }),
    [navigation],
  );
}
