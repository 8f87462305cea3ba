import type { Database, SqlValue } from '@/services';

import { isCorruptionError } from './databaseErrors';

type Row = Record<string, SqlValue>;

/** The rows of each table, by table name. */
type RecoveredTables = Map<string, Row[]>;

/** Returns no rows where the statement meets damage. Any other failure may be transient, and rejects. */
export async function selectUndamagedRows<Result>(
  database: Database,
  sql: string,
): Promise<Result[]> {
  try {
    return await database.selectRows<Result>(sql);
  } catch (error) {
    if (isCorruptionError(error)) return [];
    throw error;
  }
}

/** Reads one row a statement, because a statement that meets damage returns none of its rows. */
async function readUntilDamage(database: Database, tableName: string, direction: 'ASC' | 'DESC') {
  const query = `SELECT * FROM "${tableName}" NOT INDEXED ORDER BY rowid ${direction} LIMIT 1`;
  const rows: Row[] = [];
  for (;;) {
    const [row] = await selectUndamagedRows<Row>(database, `${query} OFFSET ${rows.length}`);
    if (row === undefined) return rows;
    rows.push(row);
  }
}

/** Reads each table of a small, damaged database from both ends. A row may be returned twice. */
export async function readUndamagedTables(database: Database): Promise<RecoveredTables> {
  const tables: RecoveredTables = new Map();
  const schemaRows = await selectUndamagedRows<{ name: string }>(
    database,
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  for (const { name } of schemaRows) {
    const firstRows = await readUntilDamage(database, name, 'ASC');
    const lastRows = await readUntilDamage(database, name, 'DESC');
    tables.set(name, firstRows.concat(lastRows.reverse()));
  }
  return tables;
}

/** Skips a row that fails a constraint: one that is repeated, or lacks a required value. */
export async function insertRecoveredTables(
  database: Database,
  tables: RecoveredTables,
): Promise<void> {
  await database.executeScript('BEGIN IMMEDIATE');
  for (const [tableName, rows] of Array.from(tables)) {
    for (const row of rows) {
      // By name, because a driver need not give a row's keys in column order.
      const columnNames = Object.keys(row);
      await database.runStatement(
        `INSERT OR IGNORE INTO "${tableName}" (${columnNames.join()})
         VALUES (${columnNames.map(() => '?').join()})`,
        Object.values(row),
      );
    }
  }
  await database.executeScript('COMMIT');
}
