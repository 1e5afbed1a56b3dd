import type {SqlDriver} from '../../src/services/db/SqlDriver';

export interface FaultyDriver extends SqlDriver {
  failsReads: boolean;
  /** A batch then fails after its last command, so that the rollback is exercised. */
  failsWrites: boolean;
}

const FAILING_COMMAND = {sql: 'SELECT * FROM simulatedStorageFailure'};

/** Wraps `driver` so that its reads or writes fail on demand. */
export function createFaultyDriver(driver: SqlDriver): FaultyDriver {
  const faultyDriver: FaultyDriver = {
    failsReads: false,
    failsWrites: false,
    execute: (sql, parameters) =>
      driver.execute(
        faultyDriver.failsReads && sql.startsWith('SELECT')
          ? FAILING_COMMAND.sql
          : sql,
        parameters,
      ),
    executeBatch: commands =>
      driver.executeBatch(
        faultyDriver.failsWrites ? [...commands, FAILING_COMMAND] : commands,
      ),
  };
  return faultyDriver;
}
