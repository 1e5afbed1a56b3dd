import React from 'react';
import {TextInput} from 'react-native';
import initSqlJs from 'sql.js';
import {createFakeAuthenticator} from '../../dev/fakes/createFakeAuthenticator';
import {createFakeBackupFiles} from '../../dev/fakes/createFakeBackupFiles';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFakeLocationProvider} from '../../dev/fakes/createFakeLocationProvider';
import {createFaultyDriver} from '../../dev/fakes/createFaultyDriver';
import {createSqlJsDriver} from '../../dev/fakes/createSqlJsDriver';
import {createSqlRepository} from '../../src/services/db/createSqlRepository';
import {createAppStore} from '../../src/store/createAppStore';
import {buildSettings, DEFAULT_DATE} from './recordBuilders';

const sqlJs = initSqlJs();

/** Returns an in-memory SQLite database, empty or loaded from the file content `bytes`. */
export async function openTestDatabase(bytes?) {
  const {Database} = await sqlJs;
  return new Database(bytes);
}

const FakeTimePicker = ({value, onChange}) => (
  <TextInput testID="time-picker" value={value} onChangeText={onChange} />
);

/**
 * Returns the real repository over an in-memory database that holds `records`, with
 * a fake for each device capability. `settings: null` is a fresh install.
 */
export async function createTestServices({
  today = DEFAULT_DATE,
  timestamp = `${today}T12:00:00Z`,
  timeZone = 'UTC',
  deviceLocale = 'en-US',
  authResult = 'authenticated',
  settings = {},
  records = {},
} = {}) {
  const database = await openTestDatabase();
  const driver = createFaultyDriver(createSqlJsDriver(database));
  const repository = createSqlRepository(driver);
  repository.replaceAllRecords({
    ...repository.readAllRecords(),
    settings: settings ? [buildSettings({timeZone, ...settings})] : [],
    ...records,
  });

  return {
    database,
    driver,
    repository,
    openRepository: async () => createSqlRepository(driver),
    deviceLocale,
    clock: createFakeClock(timestamp, timeZone),
    locationProvider: createFakeLocationProvider(),
    authenticator: createFakeAuthenticator(authResult),
    backupFiles: createFakeBackupFiles(),
    layoutDirection: {setDirection: jest.fn()},
    TimePicker: FakeTimePicker,
  };
}

/** Returns the test services with the real store, for tests that render nothing. */
export async function createTestStore(options?) {
  const services = await createTestServices(options);
  return {...services, store: createAppStore(services)};
}
