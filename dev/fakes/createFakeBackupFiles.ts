import type {
  BackupFileService,
  PickFileResult,
} from '../../src/services/BackupFileService';

export interface FakeBackupFiles extends BackupFileService {
  /** What the next share sheet and the next picker resolve. */
  shareResult: 'shared' | 'cancelled';
  pickResult: PickFileResult;
  /** The content of each exported file, by name. */
  cachedFiles: Map<string, string>;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const files: FakeBackupFiles = {
    shareResult: 'shared',
    pickResult: {status: 'cancelled'},
    cachedFiles: new Map(),
    shareFile: async (fileName, content) => {
      files.cachedFiles.set(fileName, content);
      return files.shareResult;
    },
    pickFile: async () => files.pickResult,
    deleteCachedFiles: async () => files.cachedFiles.clear(),
  };
  return files;
}
