import type {
  Collection,
  RecordChange,
  RecordTypeMap,
} from '../../model/recordChange';
import type {SqlCommand, SqlDriver, SqlRow, SqlValue} from './SqlDriver';
import {type Table, TABLES} from './tables';

function getColumnValues<StoredRecord>(
  table: Table<StoredRecord>,
  record: StoredRecord,
  columns: string[],
): SqlValue[] {
  const row = table.toRow ? table.toRow(record) : (record as SqlRow);
  return columns.map(column => row[column]);
}

function buildInsertSql(collection: Collection): string {
  const {columns} = TABLES[collection];
  const placeholders = columns.map(() => '?');
  return `INSERT INTO ${collection} (${columns.join()}) VALUES (${placeholders.join()})`;
}

export function buildInsertCommands<Name extends Collection>(
  collection: Name,
  records: RecordTypeMap[Name][],
): SqlCommand[] {
  const table = TABLES[collection];
  const parameterSets = records.map(record =>
    getColumnValues(table, record, table.columns),
  );
  return records.length === 0
    ? []
    : [{sql: buildInsertSql(collection), parameterSets}];
}

export function buildChangeCommands<Name extends Collection>({
  collection,
  previous,
  next,
}: RecordChange<Name>): SqlCommand[] {
  const table = TABLES[collection];
  const {columns, keyColumns} = table;
  if (keyColumns.length === 0) {
    return [
      {sql: `DELETE FROM ${collection}`},
      ...buildInsertCommands(collection, next ? [next] : []),
    ];
  }
  if (next) {
    const assignments = columns.map(column => `${column} = excluded.${column}`);
    return [
      {
        sql: `${buildInsertSql(collection)} ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
        parameterSets: [getColumnValues(table, next, columns)],
      },
    ];
  }
  const conditions = keyColumns.map(column => `${column} = ?`);
  return previous
    ? [
        {
          sql: `DELETE FROM ${collection} WHERE ${conditions.join(' AND ')}`,
          parameterSets: [getColumnValues(table, previous, keyColumns)],
        },
      ]
    : [];
}

/** Reads records of `collection`. `clauses` is constant SQL whose values are bound from `parameters`. */
export function queryRecords<Name extends Collection>(
  driver: SqlDriver,
  collection: Name,
  clauses: string,
  parameters?: SqlValue[],
): RecordTypeMap[Name][] {
  const {columns, fromRow} = TABLES[collection];
  const sql = `SELECT ${columns.join()} FROM ${collection} ${clauses}`;
  return fromRow
    ? driver.execute(sql, parameters).map(fromRow)
    : driver.execute<RecordTypeMap[Name]>(sql, parameters);
}

export function queryCollection<Name extends Collection>(
  driver: SqlDriver,
  collection: Name,
): RecordTypeMap[Name][] {
  const {keyColumns, orderBy = keyColumns.join()} = TABLES[collection];
  return queryRecords(driver, collection, orderBy && `ORDER BY ${orderBy}`);
}
