import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {validate as isUuid} from 'uuid';
import type {BackupFileService, PickFileResult} from '../BackupFileService';

const EXPORT_DIRECTORY_NAME = 'exports';
// ASCII, because react-native-fs does not percent-decode the copy's URI.
const LOCAL_COPY_FILE_NAME = 'import.json';

/** The file stays in the cache: on Android, its receiver reads it after `open` resolves. */
async function shareFile(
  fileName: string,
  content: string,
): Promise<'shared' | 'cancelled'> {
  const directoryPath = `${RNFS.CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
  const filePath = `${directoryPath}/${fileName}`;
  await RNFS.mkdir(directoryPath);
  await RNFS.writeFile(filePath, content, 'utf8');

  const {success} = await Share.open({
    url: `file://${filePath}`,
    type: 'application/json',
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

async function readDocument(
  pickedFile: DocumentPickerResponse,
  maxByteCount: number,
): Promise<PickFileResult> {
  if (pickedFile.size !== null && pickedFile.size > maxByteCount) {
    return {status: 'too_large'};
  }

  const [localCopy] = await keepLocalCopy({
    files: [{uri: pickedFile.uri, fileName: LOCAL_COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    // Android reports an empty file as a copy error.
    if (pickedFile.size === 0) {
      return {status: 'picked', content: ''};
    }
    throw new Error(`keepLocalCopy failed: ${localCopy.copyError}`);
  }

  try {
    // `pickedFile.size` is null when an Android document provider omits it.
    const {size} = await RNFS.stat(localCopy.localUri);
    if (size > maxByteCount) {
      return {status: 'too_large'};
    }
    const content = await RNFS.readFile(localCopy.localUri, 'utf8');
    return {status: 'picked', content};
  } finally {
    await RNFS.unlink(localCopy.localUri);
  }
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  try {
    // Android can report JSON as application/octet-stream, so no type is excluded.
    const [pickedFile] = await pick({type: types.allFiles});
    return await readDocument(pickedFile, maxByteCount);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return {status: 'cancelled'};
    }
    throw error;
  }
}

async function deleteCachedFiles(): Promise<void> {
  const cacheEntries = await RNFS.readDir(RNFS.CachesDirectoryPath);
  await Promise.all(
    cacheEntries
      // keepLocalCopy puts each copy in a new directory named by a UUID.
      .filter(({name}) => name === EXPORT_DIRECTORY_NAME || isUuid(name))
      .map(({path}) => RNFS.unlink(path)),
  );
}

export const deviceBackupFileService: BackupFileService = {
  shareFile,
  pickFile,
  deleteCachedFiles,
};
