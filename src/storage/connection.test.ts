import { createSqlJsDatabaseProvider } from '@test/fakes/sqlJsDatabaseProvider';

import { createConnection } from './connection';

const CREATE_TABLE = 'CREATE TABLE items (value); INSERT INTO items VALUES (1);';
const INSERT_SECOND = 'INSERT INTO items VALUES (2);';
const INSERT_THIRD = 'INSERT INTO items VALUES (3);';

const connect = (provider, migrations, isRebuildable = false) =>
  createConnection(provider, { name: 'user.db', pragmas: '', migrations, isRebuildable });

async function readValues(connection) {
  const rows = await connection.selectRows('SELECT value FROM items');
  await connection.close();
  return rows.map(({ value }) => value);
}

async function createDatabase(migrations) {
  const provider = createSqlJsDatabaseProvider();
  await readValues(connect(provider, migrations));
  return provider;
}

describe('migrations', () => {
  test('a database of version 1 runs only the later migrations', async () => {
    const provider = await createDatabase([CREATE_TABLE]);
    expect(await readValues(connect(provider, [CREATE_TABLE, INSERT_SECOND]))).toEqual([1, 2]);
  });

  test('a migration that fails part-way leaves the previous version', async () => {
    const provider = await createDatabase([CREATE_TABLE]);
    const connection = connect(provider, [CREATE_TABLE, `${INSERT_SECOND} NONSENSE;`]);
    await expect(readValues(connection)).rejects.toThrow('syntax error');
    expect(await readValues(connect(provider, [CREATE_TABLE]))).toEqual([1]);
  });

  test('a newer database that is not rebuildable is refused and kept', async () => {
    const migrations = [CREATE_TABLE, INSERT_SECOND];
    const provider = await createDatabase(migrations);
    await expect(readValues(connect(provider, [CREATE_TABLE]))).rejects.toThrow('schema version 2');
    expect(await readValues(connect(provider, migrations))).toEqual([1, 2]);
  });

  test('a newer database that is rebuildable is replaced', async () => {
    const provider = await createDatabase([CREATE_TABLE, INSERT_SECOND]);
    expect(await readValues(connect(provider, [CREATE_TABLE], true))).toEqual([1]);
  });

  test('a migration that names a missing table rejects and keeps the file', async () => {
    const provider = await createDatabase([CREATE_TABLE + INSERT_SECOND]);
    const connection = connect(provider, [CREATE_TABLE, 'DELETE FROM absent;']);
    await expect(readValues(connection)).rejects.toThrow('no such table');
    expect(await readValues(connect(provider, [CREATE_TABLE]))).toEqual([1, 2]);
  });

  test.each(['header', 'pages'])('a file with bad %s is replaced', async (part) => {
    const provider = await createDatabase([CREATE_TABLE + INSERT_SECOND]);
    provider.damageDatabase('user.db', part);
    expect(await readValues(connect(provider, [CREATE_TABLE]))).toEqual([1]);
  });
});

describe('runTransaction', () => {
  test.each([
    ['is still open', INSERT_SECOND],
    ['SQLite has rolled back', `${INSERT_SECOND} ROLLBACK;`],
  ])('a failure in a transaction that %s rejects, and the next one commits', async (_, sql) => {
    const connection = connect(createSqlJsDatabaseProvider(), [CREATE_TABLE]);
    const failure = connection.runTransaction(async (database) => {
      await database.executeScript(sql);
      throw new Error('database or disk is full');
    });
    void connection.runTransaction((database) => database.executeScript(INSERT_THIRD));
    await expect(failure).rejects.toThrow('disk is full');
    expect(await readValues(connection)).toEqual([1, 3]);
  });
});
