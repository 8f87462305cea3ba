import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';

import type { Database, DatabaseName, DatabaseProvider, SqlValue } from '@/services';

import { FaultInjectingDatabaseProvider } from './faultInjectingDatabaseProvider';

const PAGE_SIZE = 4096;
const GARBAGE_BYTE = 0xa5;

/** All connections to one database share its handle, since sql.js has no shared file. */
interface OpenDatabase {
  handle: SqlJsDatabase;
  connectionCount: number;
}

let sqlJsModule: Promise<SqlJsStatic> | undefined;

function selectRows<Row>(handle: SqlJsDatabase, sql: string, parameters: readonly SqlValue[]) {
  const statement = handle.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

class SqlJsFiles implements DatabaseProvider {
  private readonly fileContents = new Map<DatabaseName, Uint8Array>();
  private readonly openDatabases = new Map<DatabaseName, OpenDatabase>();
  /** The files whose header is damaged, or counts more pages than they have. */
  private readonly unexportableNames = new Set<DatabaseName>();

  async openDatabase(name: DatabaseName): Promise<Database> {
    sqlJsModule ??= initSqlJs();
    const sqlJs = await sqlJsModule;
    const database = this.openDatabases.get(name) ?? {
      handle: new sqlJs.Database(this.fileContents.get(name)),
      connectionCount: 0,
    };
    this.openDatabases.set(name, database);
    database.connectionCount += 1;
    return this.createConnection(name, database);
  }

  async deleteDatabase(name: DatabaseName): Promise<void> {
    if (this.openDatabases.has(name)) throw new Error(`Cannot delete ${name} while it is open`);
    this.fileContents.delete(name);
    this.unexportableNames.delete(name);
  }

  killConnections(): void {
    this.openDatabases.forEach((database, name) => this.closeHandle(name, database));
  }

  damageBytes(name: DatabaseName, start: number, end?: number): void {
    const contents = this.fileContents.get(name);
    if (!contents || this.openDatabases.has(name)) {
      throw new Error(`${name} must exist and be closed before it is damaged`);
    }
    contents.fill(GARBAGE_BYTE, start, end);
    if (start === 0) this.unexportableNames.add(name);
  }

  removeLastPage(name: DatabaseName): void {
    this.fileContents.set(name, this.fileContents.get(name)!.slice(0, -PAGE_SIZE));
    this.unexportableNames.add(name);
  }

  private createConnection(name: DatabaseName, database: OpenDatabase): Database {
    const { handle } = database;
    let isClosed = false;
    const runCall = async <Result>(call: () => Result): Promise<Result> => {
      if (isClosed) throw new Error(`The connection to ${name} is closed`);
      const isKilled = this.openDatabases.get(name) !== database;
      return isKilled ? new Promise<Result>(() => undefined) : call();
    };
    return {
      executeScript: (sql) => runCall(() => void handle.exec(sql)),
      runStatement: (sql, parameters = []) =>
        runCall(() => void selectRows(handle, sql, parameters)),
      selectRows: (sql, parameters = []) => runCall(() => selectRows(handle, sql, parameters)),
      close: () =>
        runCall(() => {
          isClosed = true;
          database.connectionCount -= 1;
          if (database.connectionCount === 0) this.closeHandle(name, database);
        }),
    };
  }

  private closeHandle(name: DatabaseName, { handle }: OpenDatabase): void {
    // `export` refuses a damaged header and an open transaction. The savepoint makes ROLLBACK
    // valid outside a transaction too.
    if (!this.unexportableNames.has(name)) {
      handle.exec('SAVEPOINT closing; ROLLBACK');
      this.fileContents.set(name, handle.export());
    }
    handle.close();
    this.openDatabases.delete(name);
  }
}

export class SqlJsDatabaseProvider extends FaultInjectingDatabaseProvider {
  private readonly files: SqlJsFiles;

  constructor(files = new SqlJsFiles()) {
    super(files);
    this.files = files;
  }

  /** As when the process dies: open transactions are lost, and old connections never answer. */
  killConnections(): void {
    this.files.killConnections();
  }

  /** `header` gives "file is not a database", `pages` "database disk image is malformed". */
  damageDatabase(name: DatabaseName, part: 'header' | 'pages' = 'header'): void {
    this.files.damageBytes(name, part === 'header' ? 0 : PAGE_SIZE);
  }

  removeLastPage(name: DatabaseName): void {
    this.files.removeLastPage(name);
  }

  /** `pageNumber` counts from 1, as in SQLite. */
  damagePage(name: DatabaseName, pageNumber: number): void {
    this.files.damageBytes(name, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
  }
}

/** Real SQLite in memory. A database survives `close`, for as long as the provider lives. */
export function createSqlJsDatabaseProvider(): SqlJsDatabaseProvider {
  return new SqlJsDatabaseProvider();
}
