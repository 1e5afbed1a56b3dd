import RNFS from 'react-native-fs';

/** Relative to the documents directory, like nitro-sqlite's `location` option. */
export const DATABASE_DIRECTORY_NAME = 'database';

/**
 * Creates the directory if it is missing and excludes it from iOS backups.
 * Android ignores the option; its manifest disables backups.
 */
export function createDatabaseDirectory(): Promise<void> {
  return RNFS.mkdir(
    `${RNFS.DocumentDirectoryPath}/${DATABASE_DIRECTORY_NAME}`,
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
}
