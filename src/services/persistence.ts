export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Calls reject with an error whose message holds SQLite's own text. */
export interface Database {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export type DatabaseName = 'user.db' | 'index.db';

export interface DatabaseProvider {
  openDatabase(name: DatabaseName): Promise<Database>;
  /** Removes the closed database with its journal files. */
  deleteDatabase(name: DatabaseName): Promise<void>;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}
