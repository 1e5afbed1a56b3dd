import {useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {Backup} from '../model/backup/backupFormat';
import type {BackupRejection} from '../model/backup/parseBackup';
import {importBackup, pickBackup} from '../store/backup/backupThunks';
import {waitForPaint} from '../utils/waitForPaint';
import {useAppDispatch} from './useAppStore';

export type ImportState =
  | {status: 'idle' | 'busy' | 'imported'}
  | {status: 'rejected'; rejection: BackupRejection}
  | {status: 'confirming'; backup: Backup; canLock: boolean};

export interface BackupImport {
  state: ImportState;
  startImport(): Promise<void>;
  confirmImport(): Promise<void>;
  cancelImport(): void;
}

/** Picks and validates a file, waits for confirmation, then replaces the records. */
export function useBackupImport(): BackupImport {
  const dispatch = useAppDispatch();
  const {authenticator} = useServices();
  const [state, setState] = useState<ImportState>({status: 'idle'});

  const startImport = async (): Promise<void> => {
    setState({status: 'busy'});
    const result = await dispatch(pickBackup());
    if (!result) {
      setState({status: 'idle'});
    } else if (result.rejection) {
      setState({status: 'rejected', rejection: result.rejection});
    } else {
      setState({
        status: 'confirming',
        backup: result.backup,
        canLock: await authenticator.isAvailable(),
      });
    }
  };

  const confirmImport = async (): Promise<void> => {
    if (state.status === 'confirming') {
      setState({status: 'busy'});
      await waitForPaint();
      setState({
        status: dispatch(importBackup(state.backup, state.canLock))
          ? 'imported'
          : 'idle',
      });
    }
  };

  return {
    state,
    startImport,
    confirmImport,
    cancelImport: () => setState({status: 'idle'}),
  };
}
