import initSqlJs, {type Database} from 'sql.js';
import type {SqlValue} from '../../../src/services/db/SqlDriver';

interface NativeBatchCommand {
  query: string;
  params?: SqlValue[][];
}

function runQuery(database: Database, query: string, parameters?: SqlValue[]) {
  const statement = database.prepare(query, parameters);
  const results = [];
  while (statement.step()) {
    results.push(statement.getAsObject());
  }
  statement.free();
  return {results};
}

/** The native half of nitro-sqlite over sql.js, so the library's JavaScript half runs unchanged. */
export async function createNativeSqliteMock() {
  const {Database: SqlJsDatabase} = await initSqlJs();
  const database = new SqlJsDatabase();
  let isOpen = false;

  return {
    open: jest.fn((name: string, _location?: string) => {
      if (isOpen) {
        throw new Error(`${name} is already open`);
      }
      isOpen = true;
    }),

    close(name: string) {
      if (!isOpen) {
        throw new Error(`${name} is not open`);
      }
      isOpen = false;
    },

    execute: jest.fn((_name: string, query: string, parameters?: SqlValue[]) =>
      runQuery(database, query, parameters),
    ),

    executeBatch(_name: string, commands: NativeBatchCommand[]) {
      const statements = commands.flatMap(({query, params = [[]]}) =>
        params.map(parameters => ({query, parameters})),
      );
      if (statements.length === 0) {
        throw new Error('No SQL batch commands provided');
      }
      database.run('BEGIN EXCLUSIVE TRANSACTION');
      try {
        for (const {query, parameters} of statements) {
          runQuery(database, query, parameters);
        }
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}

export type NativeSqliteMock = Awaited<
  ReturnType<typeof createNativeSqliteMock>
>;
