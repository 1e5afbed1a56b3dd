import type {Database} from 'sql.js';
import type {
  SqlCommand,
  SqlDriver,
  SqlRow,
  SqlValue,
} from '../../src/services/db/SqlDriver';

function runCommand(
  database: Database,
  {sql, parameterSets = [[]]}: SqlCommand,
): void {
  const statement = database.prepare(sql);
  try {
    parameterSets.forEach(parameters => statement.run(parameters));
  } finally {
    statement.free();
  }
}

export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) => {
      const [{columns, values} = {columns: [], values: []}] = database.exec(
        sql,
        parameters,
      );
      return values.map(rowValues => {
        const row: SqlRow = {};
        columns.forEach((column, index) => {
          row[column] = rowValues[index] as SqlValue;
        });
        return row as Row;
      });
    },

    executeBatch: commands => {
      database.run('BEGIN');
      try {
        commands.forEach(command => runCommand(database, command));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
