import {
  type Backup,
  convertToRecordSet,
  createBackup,
  MAX_BACKUP_BYTE_COUNT,
} from '../../model/backup/backupFormat';
import {
  type BackupParseResult,
  parseBackup,
} from '../../model/backup/parseBackup';
import {commitChanges} from '../commitChanges';
import {undoEnded, writeErrorDismissed, writeFailed} from '../feedbackSlice';
import {loadSnapshot} from '../snapshot';
import type {AppThunk} from '../storeTypes';

export function exportBackup(): AppThunk<
  Promise<'shared' | 'cancelled' | 'failed'>
> {
  return async (dispatch, getState, {repository, backupFiles, clock}) => {
    const {settings, today} = getState();
    try {
      const backup = createBackup(
        repository.readAllRecords(),
        settings,
        clock.getTimestamp(),
      );
      const result = await backupFiles.shareFile(
        `thabat-backup-${today}.json`,
        JSON.stringify(backup),
      );
      if (result === 'shared') {
        const previous = repository.readCollection('lastExport').at(0) ?? null;
        dispatch(
          commitChanges([
            {collection: 'lastExport', previous, next: {date: today}},
          ]),
        );
      }
      return result;
    } catch {
      return 'failed';
    }
  };
}

/** Resolves null when the user cancels the picker. */
export function pickBackup(): AppThunk<Promise<BackupParseResult | null>> {
  return async (_dispatch, _getState, {backupFiles}) => {
    const file = await backupFiles
      .pickFile(MAX_BACKUP_BYTE_COUNT)
      .catch(() => ({status: 'unreadable'}) as const);
    switch (file.status) {
      case 'cancelled':
        return null;
      case 'too_large':
        return {rejection: {cause: 'tooLarge'}};
      case 'unreadable':
        return {rejection: {cause: 'unreadable'}};
      case 'picked':
        return parseBackup(file.content);
    }
  };
}

/** Runs a write that replaces the whole database, then reloads the store. Returns false if it throws. */
function replaceDatabase(write: () => void): AppThunk<boolean> {
  return dispatch => {
    try {
      write();
      dispatch(undoEnded());
      dispatch(writeErrorDismissed());
      return true;
    } catch {
      dispatch(writeFailed());
      return false;
    } finally {
      // An erase can fail after its tables are dropped, so the store is reloaded either way.
      dispatch(loadSnapshot());
    }
  };
}

/** Keeps this device's journal lock, and turns it on if the backup has it and `canLock`. */
export function importBackup(
  backup: Backup,
  canLock: boolean,
): AppThunk<boolean> {
  return (dispatch, getState, {repository}) => {
    const journalLock =
      getState().settings.journalLock ||
      (backup.settings.journalLock && canLock);
    const settings = [{...backup.settings, journalLock, onboarded: true}];
    return dispatch(
      replaceDatabase(() => {
        const lastExport = repository.readCollection('lastExport');
        repository.replaceAllRecords(
          convertToRecordSet(backup, {settings, lastExport}),
        );
      }),
    );
  };
}

/** Deletes the cached exports first, so that a failure leaves the records and can be retried. */
export function eraseAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {repository, backupFiles}) => {
    try {
      await backupFiles.deleteCachedFiles();
    } catch {
      dispatch(writeFailed());
      return false;
    }
    return dispatch(replaceDatabase(() => repository.eraseDatabase()));
  };
}
