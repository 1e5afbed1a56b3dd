export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlCommand {
  sql: string;
  /** `sql` runs once per parameter set, or once without parameters when omitted. */
  parameterSets?: SqlValue[][];
}

/** A synchronous SQLite connection. Each `sql` string holds one statement. */
export interface SqlDriver {
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Row[];
  /** Runs `commands` in one transaction, which rolls back if any throws. */
  executeBatch(commands: SqlCommand[]): void;
}
