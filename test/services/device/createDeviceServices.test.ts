import type {AppServices} from '../../../src/services/AppServices';
import {
  createNativeSqliteMock,
  type NativeSqliteMock,
} from './createNativeSqliteMock';

let mockNativeSqlite: NativeSqliteMock;
const mockMkdir = jest.fn();

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNativeSqlite},
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: mockMkdir,
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

let services: AppServices;

beforeEach(async () => {
  mockNativeSqlite = await createNativeSqliteMock();
  mockMkdir.mockReset();
  // nitro-sqlite tracks open connections in module state.
  jest.resetModules();
  services =
    require('../../../src/services/device/createDeviceServices').createDeviceServices();
});

describe('openRepository', () => {
  it('excludes the database directory from iOS backups', async () => {
    await services.openRepository();

    expect(mockMkdir).toHaveBeenCalledWith('/documents/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('does not open the database when the backup exclusion fails', async () => {
    mockMkdir.mockRejectedValue(new Error('ENOSPC'));

    await expect(services.openRepository()).rejects.toThrow('ENOSPC');
    expect(mockNativeSqlite.open).not.toHaveBeenCalled();
  });

  it('succeeds on a retry after the file failed to open', async () => {
    mockNativeSqlite.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(services.openRepository()).rejects.toThrow(
      'unable to open database file',
    );

    await expect(services.openRepository()).resolves.toBeDefined();
  });

  it('succeeds on a retry after a statement failed on the open connection', async () => {
    mockNativeSqlite.execute.mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await expect(services.openRepository()).rejects.toThrow('disk I/O error');

    await expect(services.openRepository()).resolves.toBeDefined();
  });

  it('opens one connection for concurrent calls', async () => {
    await Promise.all([services.openRepository(), services.openRepository()]);

    expect(mockNativeSqlite.open).toHaveBeenCalledTimes(1);
  });
});
