import {useCallback, useState} from 'react';
import {useLocalization} from '../contexts/LocalizationContext';
import {useServices} from '../contexts/ServicesContext';
import {useAppSelector} from './useAppStore';

interface Authentication {
  /** Shows the device prompt and resolves whether the user passed it. */
  authenticate(): Promise<boolean>;
  /** Like `authenticate`, but resolves true without a prompt while the journal lock is off. */
  authenticateIfLocked(): Promise<boolean>;
  /** Why the last attempt did not pass. Null after a success or a cancellation. */
  failureMessage: string | null;
}

export function useAuthentication(): Authentication {
  const {t} = useLocalization();
  const {authenticator} = useServices();
  const isLockOn = useAppSelector(state => state.settings.journalLock);
  const [failure, setFailure] = useState<'failed' | 'unavailable' | null>(null);

  const authenticate = useCallback(async () => {
    const result = await authenticator.authenticate({
      title: t('journal.lock.prompt'),
      cancelLabel: t('common.cancel'),
    });
    setFailure(result === 'failed' || result === 'unavailable' ? result : null);
    return result === 'authenticated';
  }, [authenticator, t]);

  return {
    authenticate,
    authenticateIfLocked: async () => !isLockOn || authenticate(),
    failureMessage: failure && t(`journal.lock.${failure}`),
  };
}
