import type { Database, DatabaseProvider } from '@/services';

import { isCorruptionError, isDamagedFileError } from './databaseErrors';
import { insertRecoveredTables, readUndamagedTables, selectUndamagedRows } from './rowRecovery';
import type { DatabaseSchema } from './schemas';

class NewerSchemaError extends Error {}

async function checkIntegrity(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row && row.quick_check !== 'ok') {
    throw new Error(`database disk image is malformed: ${row.quick_check}`);
  }
}

async function migrateDatabase(database: Database, schema: DatabaseSchema): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  const supportedVersion = schema.migrations.length;
  if (storedVersion > supportedVersion) {
    throw new NewerSchemaError(
      `${schema.name} has schema version ${storedVersion}; this build supports up to ${supportedVersion}`,
    );
  }
  // Damage in a rebuildable database is dealt with where it is met; checking it takes too long.
  if (!schema.isRebuildable) await checkIntegrity(database);
  await database.executeScript(schema.pragmas);
  for (let version = storedVersion; version < supportedVersion; version++) {
    await database.executeScript(
      `BEGIN IMMEDIATE; ${schema.migrations[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
}

async function openAndMigrate(provider: DatabaseProvider, schema: DatabaseSchema) {
  const database = await provider.openDatabase(schema.name);
  try {
    await migrateDatabase(database, schema);
    return database;
  } catch (error) {
    // Closing also rolls back a migration that failed part-way.
    await database.close();
    throw error;
  }
}

async function readDamagedFile(provider: DatabaseProvider, { name }: DatabaseSchema) {
  const database = await provider.openDatabase(name);
  try {
    // With this flag, SQLite reads a file that is shorter than its header says.
    await selectUndamagedRows(database, 'PRAGMA writable_schema = ON');
    const [row] = await selectUndamagedRows<{ user_version: number }>(
      database,
      'PRAGMA user_version',
    );
    return { version: row?.user_version ?? 0, tables: await readUndamagedTables(database) };
  } finally {
    await database.close();
  }
}

/** Replaces a damaged file by one of the same schema version, with the rows that can be read. */
async function recoverFile(provider: DatabaseProvider, schema: DatabaseSchema): Promise<void> {
  const { version, tables } = await readDamagedFile(provider, schema);
  await provider.deleteDatabase(schema.name);
  const migrations = schema.migrations.slice(0, version);
  const database = await openAndMigrate(provider, { ...schema, migrations });
  await insertRecoveredTables(database, tables).finally(() => database.close());
}

/** Opens the database at the current schema version, and replaces a file that is of no use. */
export async function openDatabase(
  provider: DatabaseProvider,
  schema: DatabaseSchema,
): Promise<Database> {
  try {
    return await openAndMigrate(provider, schema);
  } catch (error) {
    if (schema.isRebuildable) {
      if (!(error instanceof NewerSchemaError || isCorruptionError(error))) throw error;
      await provider.deleteDatabase(schema.name);
    } else {
      if (!isDamagedFileError(error)) throw error;
      await recoverFile(provider, schema);
    }
    return openAndMigrate(provider, schema);
  }
}
