import { createSerialQueue } from '@/lib/serialQueue';
import type { Database, DatabaseProvider, SqlValue } from '@/services';

import { openDatabase } from './openDatabase';
import type { DatabaseSchema } from './schemas';

/** One lazily opened connection. Calls run in order, so no read sees an open transaction. */
export interface Connection {
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  runTransaction<Result>(body: (database: Database) => Promise<Result>): Promise<Result>;
  /** Removes the file. The next call starts an empty one. */
  deleteDatabase(): Promise<void>;
  /** Waits for earlier calls. A later call opens the database again. */
  close(): Promise<void>;
}

export function createConnection(provider: DatabaseProvider, schema: DatabaseSchema): Connection {
  const enqueue = createSerialQueue();
  let openedDatabase: Database | null = null;

  async function getDatabase(): Promise<Database> {
    openedDatabase ??= await openDatabase(provider, schema);
    return openedDatabase;
  }

  async function closeDatabase(): Promise<void> {
    const database = openedDatabase;
    openedDatabase = null;
    await database?.close();
  }

  return {
    selectRows: (sql, parameters) =>
      enqueue(async () => (await getDatabase()).selectRows(sql, parameters)),

    runTransaction: (body) =>
      enqueue(async () => {
        const database = await getDatabase();
        await database.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await body(database);
          await database.executeScript('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails where SQLite has rolled back already, as it may on a full disk.
          // Closing ends the transaction whatever its state.
          await database.executeScript('ROLLBACK').catch(closeDatabase);
          throw error;
        }
      }),

    deleteDatabase: () =>
      enqueue(async () => {
        await closeDatabase();
        await provider.deleteDatabase(schema.name);
      }),

    close: () => enqueue(closeDatabase),
  };
}
