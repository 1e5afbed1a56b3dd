import type {SqlDriver} from '../../../src/services/db/SqlDriver';
import {
  createNativeSqliteMock,
  type NativeSqliteMock,
} from './createNativeSqliteMock';

let mockNativeSqlite: NativeSqliteMock;

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNativeSqlite},
}));
jest.mock('react-native-fs', () => ({}));

/** Loads the modules afresh, as a launch or a JavaScript reload does. */
function reloadAndOpenDriver(): SqlDriver {
  jest.resetModules();
  return require('../../../src/services/device/openNitroSqlDriver').openNitroSqlDriver();
}

let driver: SqlDriver;

beforeEach(async () => {
  mockNativeSqlite = await createNativeSqliteMock();
  driver = reloadAndOpenDriver();
  driver.execute('CREATE TABLE notes (id INTEGER PRIMARY KEY, body TEXT)');
});

it('opens the file in the directory that is excluded from backups', () => {
  expect(mockNativeSqlite.open).toHaveBeenCalledWith(
    'thabat.sqlite',
    'database',
  );
});

it('opens again when the native connection survived a JavaScript reload', () => {
  driver.execute("INSERT INTO notes VALUES (1, 'before the reload')");

  expect(reloadAndOpenDriver().execute('SELECT body FROM notes')).toEqual([
    {body: 'before the reload'},
  ]);
});

it('binds parameters and returns rows as objects', () => {
  expect(
    driver.execute('SELECT ? AS title, ? AS pages, ? AS note', [
      'دعاء',
      2.5,
      null,
    ]),
  ).toEqual([{title: 'دعاء', pages: 2.5, note: null}]);
});

it('throws the error of a failed statement', () => {
  expect(() => driver.execute('SELECT * FROM missing')).toThrow(
    'no such table: missing',
  );
});

describe('executeBatch', () => {
  it('runs a command once per parameter set', () => {
    driver.executeBatch([
      {sql: 'INSERT INTO notes (id) VALUES (?)', parameterSets: [[1], [2]]},
    ]);

    expect(driver.execute('SELECT id FROM notes')).toEqual([{id: 1}, {id: 2}]);
  });

  it('runs a command without parameter sets once', () => {
    driver.executeBatch([{sql: 'INSERT INTO notes DEFAULT VALUES'}]);

    expect(driver.execute('SELECT id FROM notes')).toEqual([{id: 1}]);
  });

  it('does nothing when every command has zero parameter sets', () => {
    driver.executeBatch([
      {sql: 'INSERT INTO notes (id) VALUES (?)', parameterSets: []},
    ]);

    expect(driver.execute('SELECT id FROM notes')).toEqual([]);
  });

  it('accepts an empty batch', () => {
    expect(() => driver.executeBatch([])).not.toThrow();
  });

  it('rolls back earlier commands when one fails', () => {
    expect(() =>
      driver.executeBatch([
        {sql: 'INSERT INTO notes (id) VALUES (1)'},
        {sql: 'INSERT INTO notes (id) VALUES (1)'},
      ]),
    ).toThrow('UNIQUE constraint failed');

    expect(driver.execute('SELECT id FROM notes')).toEqual([]);
  });
});
