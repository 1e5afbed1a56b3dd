import {NitroSQLite} from 'react-native-nitro-sqlite';
import type {SqlDriver, SqlValue} from '../db/SqlDriver';
import {DATABASE_DIRECTORY_NAME} from './createDatabaseDirectory';

const DATABASE_FILE_NAME = 'thabat.sqlite';

/** The native connection survives a JavaScript reload and would make `open` throw. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // `close` throws when no connection is open, as on every cold start.
  }
}

/** Opens the database. Call it once: the library allows one connection per file. */
export function openNitroSqlDriver(): SqlDriver {
  closeStaleConnection();
  const connection = NitroSQLite.open({
    name: DATABASE_FILE_NAME,
    location: DATABASE_DIRECTORY_NAME,
  });

  return {
    execute<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      return connection.execute(sql, parameters).rows._array as Row[];
    },

    executeBatch(commands): void {
      const batchCommands = commands
        .filter(({parameterSets}) => parameterSets?.length !== 0)
        .map(({sql, parameterSets}) => ({query: sql, params: parameterSets}));
      // The library throws on a batch that expands to no statements.
      if (batchCommands.length > 0) {
        connection.executeBatch(batchCommands);
      }
    },
  };
}
