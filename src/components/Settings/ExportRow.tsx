import React, {useCallback, useState} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAuthentication} from '../../hooks/useAuthentication';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {exportBackup} from '../../store/backup/backupThunks';
import {waitForPaint} from '../../utils/waitForPaint';
import NavigationRow from '../NavigationRow';
import RowNotice from './RowNotice';

const ExportRow: React.FC = () => {
  const {t, formatRelativeDate} = useLocalization();
  const dispatch = useAppDispatch();
  const {authenticateIfLocked, failureMessage} = useAuthentication();
  const lastExport = useRepositoryQuery(
    'settings',
    useCallback(
      repository => repository.readCollection('lastExport').at(0),
      [],
    ),
  );
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  const startExport = async (): Promise<void> => {
    if (await authenticateIfLocked()) {
      setStatus('busy');
      await waitForPaint();
      setStatus(
        (await dispatch(exportBackup())) === 'failed' ? 'failed' : 'idle',
      );
    }
  };
  const errorMessage =
    status === 'failed' ? t('backup.exportFailed') : failureMessage;

  return (
    <>
      <NavigationRow
        icon="exportData"
        title={t('backup.export')}
        subtitle={
          lastExport
            ? t('backup.lastExport', {
                date: formatRelativeDate(lastExport.date, 'long'),
              })
            : t('backup.neverExported')
        }
        isBusy={status === 'busy'}
        onPress={startExport}
        testID="export-data"
      />
      {errorMessage && <RowNotice tone="error" message={errorMessage} />}
      <RowNotice
        tone="neutral"
        message={t('backup.exportWarning')}
        isAnnounced={false}
      />
    </>
  );
};

export default ExportRow;
