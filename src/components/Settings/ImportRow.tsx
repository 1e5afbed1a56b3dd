import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAuthentication} from '../../hooks/useAuthentication';
import {useBackupImport} from '../../hooks/useBackupImport';
import NavigationRow from '../NavigationRow';
import ImportFeedback from './ImportFeedback';
import RowNotice from './RowNotice';

const ImportRow: React.FC = () => {
  const {t} = useLocalization();
  const {authenticateIfLocked, failureMessage} = useAuthentication();
  const backupImport = useBackupImport();

  const startImport = async (): Promise<void> => {
    if (await authenticateIfLocked()) {
      await backupImport.startImport();
    }
  };

  return (
    <>
      <NavigationRow
        icon="importData"
        title={t('backup.import')}
        isBusy={backupImport.state.status === 'busy'}
        onPress={startImport}
        testID="import-data"
      />
      {failureMessage && <RowNotice tone="error" message={failureMessage} />}
      <ImportFeedback backupImport={backupImport} />
    </>
  );
};

export default ImportRow;
