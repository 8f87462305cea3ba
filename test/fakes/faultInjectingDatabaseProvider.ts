import type { Database, DatabaseName, DatabaseProvider } from '@/services';

const WRITE_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE INTO|CREATE|DROP|ALTER)\b/i;

interface DatabaseCall {
  databaseName: DatabaseName;
  sql: string;
  isWrite: boolean;
}

/** Wraps the connections of another provider, to observe their statements and make them fail. */
export class FaultInjectingDatabaseProvider implements DatabaseProvider {
  /** While true, every writing statement rejects with the text of `SQLITE_FULL`. */
  isDiskFull = false;
  /** Awaited before each statement: it can record it, reject it or hold it. */
  interceptCall: (call: DatabaseCall) => void | Promise<void> = () => undefined;
  private readonly provider: DatabaseProvider;

  constructor(provider: DatabaseProvider) {
    this.provider = provider;
  }

  async openDatabase(databaseName: DatabaseName): Promise<Database> {
    const database = await this.provider.openDatabase(databaseName);
    const runCall = async <Result>(sql: string, call: () => Promise<Result>): Promise<Result> => {
      const isWrite = WRITE_PATTERN.test(sql);
      await this.interceptCall({ databaseName, sql, isWrite });
      if (isWrite && this.isDiskFull) throw new Error('database or disk is full');
      return call();
    };
    return {
      executeScript: (sql) => runCall(sql, () => database.executeScript(sql)),
      runStatement: (sql, parameters) => runCall(sql, () => database.runStatement(sql, parameters)),
      selectRows: (sql, parameters) => runCall(sql, () => database.selectRows(sql, parameters)),
      close: () => database.close(),
    };
  }

  deleteDatabase(databaseName: DatabaseName): Promise<void> {
    return this.provider.deleteDatabase(databaseName);
  }
}
