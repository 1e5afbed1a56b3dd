import {keepLocalCopy, pick} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {deviceBackupFileService} from '../../../src/services/device/deviceBackupFileService';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
  readFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const fileSystem = jest.mocked(RNFS);
const openShareSheet = jest.mocked(Share.open);

beforeEach(() => jest.resetAllMocks());

describe('shareFile', () => {
  beforeEach(() => {
    openShareSheet.mockResolvedValue({success: true, message: 'OK'});
  });

  it('writes the content to the cache as UTF-8', async () => {
    await deviceBackupFileService.shareFile('backup.json', '"دعاء"');

    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/exports/backup.json',
      '"دعاء"',
      'utf8',
    );
  });

  it('shares the file as JSON', async () => {
    expect(await deviceBackupFileService.shareFile('backup.json', '{}')).toBe(
      'shared',
    );
    expect(openShareSheet).toHaveBeenCalledWith({
      url: 'file:///cache/exports/backup.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('keeps the file for the receiving app', async () => {
    await deviceBackupFileService.shareFile('backup.json', '{}');

    expect(fileSystem.unlink).not.toHaveBeenCalled();
  });

  it('reports a dismissed share sheet as cancelled', async () => {
    openShareSheet.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: '',
    });

    expect(await deviceBackupFileService.shareFile('backup.json', '{}')).toBe(
      'cancelled',
    );
  });

  it('rejects without sharing when the write fails', async () => {
    fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(
      deviceBackupFileService.shareFile('backup.json', '{}'),
    ).rejects.toThrow('ENOSPC');
    expect(openShareSheet).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet fails', async () => {
    openShareSheet.mockRejectedValue(new Error('activityError'));

    await expect(
      deviceBackupFileService.shareFile('backup.json', '{}'),
    ).rejects.toThrow('activityError');
  });
});

describe('pickFile', () => {
  const sourceUri = 'content://downloads/7';
  const localUri =
    'file:///cache/3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69/import.json';

  function mockPickedFile(
    content: string,
    reportedSize: number | null = content.length,
  ) {
    (pick as jest.Mock).mockResolvedValue([
      {uri: sourceUri, name: 'نسخة.json', size: reportedSize},
    ]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'success', sourceUri, localUri}]);
    (RNFS.stat as jest.Mock).mockResolvedValue({size: content.length});
    fileSystem.readFile.mockResolvedValue(content);
  }

  function mockCopyError(copyError: string) {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', sourceUri, copyError}]);
  }

  it('reads a file of exactly maxByteCount', async () => {
    mockPickedFile('[1,2]');

    expect(await deviceBackupFileService.pickFile(5)).toEqual({
      status: 'picked',
      content: '[1,2]',
    });
  });

  it('offers files of every type', async () => {
    mockPickedFile('{}');

    await deviceBackupFileService.pickFile(100);

    expect(pick).toHaveBeenCalledWith({type: '*/*'});
  });

  it('copies the file to the cache under an ASCII name', async () => {
    mockPickedFile('{}');

    await deviceBackupFileService.pickFile(100);

    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{uri: 'content://downloads/7', fileName: 'import.json'}],
      destination: 'cachesDirectory',
    });
  });

  it('deletes the copy after reading it', async () => {
    mockPickedFile('{}');

    await deviceBackupFileService.pickFile(100);

    expect(fileSystem.unlink).toHaveBeenCalledWith(localUri);
  });

  it('deletes the copy and rejects when the read fails', async () => {
    mockPickedFile('{}');
    fileSystem.readFile.mockRejectedValue(new Error('Invalid UTF-8 detected'));

    await expect(deviceBackupFileService.pickFile(100)).rejects.toThrow(
      'Invalid UTF-8 detected',
    );
    expect(fileSystem.unlink).toHaveBeenCalledWith(localUri);
  });

  it('refuses an oversized file before copying it', async () => {
    mockPickedFile('[1,2]');

    expect(await deviceBackupFileService.pickFile(4)).toEqual({
      status: 'too_large',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size before reading it', async () => {
    mockPickedFile('[1,2]', null);

    expect(await deviceBackupFileService.pickFile(4)).toEqual({
      status: 'too_large',
    });
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  it('returns empty content for the empty file that Android fails to copy', async () => {
    mockPickedFile('');
    mockCopyError('No data was copied to the destination file');

    expect(await deviceBackupFileService.pickFile(100)).toEqual({
      status: 'picked',
      content: '',
    });
  });

  it('rejects when the copy fails', async () => {
    mockPickedFile('{}');
    mockCopyError('Permission denied');

    await expect(deviceBackupFileService.pickFile(100)).rejects.toThrow(
      'keepLocalCopy failed: Permission denied',
    );
  });

  it('reports a dismissed picker as cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await deviceBackupFileService.pickFile(100)).toEqual({
      status: 'cancelled',
    });
  });

  it('rejects on any other picker error', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

    await expect(deviceBackupFileService.pickFile(100)).rejects.toEqual({
      code: 'ASYNC_OP_IN_PROGRESS',
    });
  });
});

describe('deleteCachedFiles', () => {
  function mockCacheEntry(name: string) {
    (RNFS.readDir as jest.Mock).mockResolvedValue([
      {name, path: `/cache/${name}`},
    ]);
  }

  it('deletes the exported files', async () => {
    mockCacheEntry('exports');

    await deviceBackupFileService.deleteCachedFiles();

    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
  });

  it('deletes the copy left by an interrupted import', async () => {
    mockCacheEntry('3F2B8C1E-5D4A-4B6F-9A7C-1E2D3C4B5A69');

    await deviceBackupFileService.deleteCachedFiles();

    expect(fileSystem.unlink).toHaveBeenCalledWith(
      '/cache/3F2B8C1E-5D4A-4B6F-9A7C-1E2D3C4B5A69',
    );
  });

  it('keeps unrelated cache entries', async () => {
    mockCacheEntry('image_cache');

    await deviceBackupFileService.deleteCachedFiles();

    expect(fileSystem.unlink).not.toHaveBeenCalled();
  });
});
