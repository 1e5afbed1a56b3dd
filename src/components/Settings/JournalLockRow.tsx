import React, {useEffect, useState} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useAppStateListener} from '../../hooks/useAppStateListener';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAuthentication} from '../../hooks/useAuthentication';
import {saveSettings} from '../../store/settings/settingsThunks';
import SwitchRow from '../SwitchRow';
import RowNotice from './RowNotice';

const JournalLockRow: React.FC = () => {
  const {t} = useLocalization();
  const {authenticator} = useServices();
  const dispatch = useAppDispatch();
  const isLockOn = useAppSelector(state => state.settings.journalLock);
  const {authenticate, failureMessage} = useAuthentication();
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    authenticator.isAvailable().then(setIsAvailable);
  }, [authenticator]);

  // The user may have left the app to set up a passcode.
  useAppStateListener(status => {
    if (status === 'active') {
      authenticator.isAvailable().then(setIsAvailable);
    }
  });

  const changeLock = async (journalLock: boolean): Promise<void> => {
    if (await authenticate()) {
      dispatch(saveSettings({journalLock}));
    }
  };

  return (
    <>
      <SwitchRow
        icon="lock"
        title={t('settings.lock.title')}
        subtitle={t(
          isAvailable ? 'settings.lock.methods' : 'journal.lock.unavailable',
        )}
        isOn={isLockOn}
        isDisabled={!isAvailable}
        onChange={changeLock}
      />
      {failureMessage && <RowNotice tone="error" message={failureMessage} />}
    </>
  );
};

export default JournalLockRow;
