import {Platform} from 'react-native';
import type {AppServices} from '../AppServices';
import {createSqlRepository} from '../db/createSqlRepository';
import type {Repository} from '../db/Repository';
import type {SqlDriver} from '../db/SqlDriver';
import {systemClock} from '../systemClock';
import AndroidTimePicker from './AndroidTimePicker';
import {createDatabaseDirectory} from './createDatabaseDirectory';
import {deviceBackupFileService} from './deviceBackupFileService';
import {deviceLayoutDirectionService} from './deviceLayoutDirectionService';
import {deviceLocationProvider} from './deviceLocationProvider';
import IosTimePicker from './IosTimePicker';
import {keychainAuthenticator} from './keychainAuthenticator';
import {openNitroSqlDriver} from './openNitroSqlDriver';

export function createDeviceServices(): AppServices {
  let driver: SqlDriver | undefined;

  async function openRepository(): Promise<Repository> {
    await createDatabaseDirectory();
    // A retry reuses the connection, since the library refuses a second one.
    driver ??= openNitroSqlDriver();
    return createSqlRepository(driver);
  }

  return {
    openRepository,
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    clock: systemClock,
    locationProvider: deviceLocationProvider,
    authenticator: keychainAuthenticator,
    backupFiles: deviceBackupFileService,
    layoutDirection: deviceLayoutDirectionService,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
