import { createSqlJsDatabaseProvider } from './sqlJsDatabaseProvider';

async function createPopulatedDatabase() {
  const provider = createSqlJsDatabaseProvider();
  const database = await provider.openDatabase('index.db');
  await database.executeScript('PRAGMA journal_mode = WAL; CREATE TABLE files (name TEXT)');
  await database.runStatement('INSERT INTO files VALUES (?)', ['写真 🏖.jpg']);
  return { provider, database };
}

async function selectFiles(provider) {
  const database = await provider.openDatabase('index.db');
  return database.selectRows('SELECT name FROM files');
}

test('a closed and reopened database keeps its rows', async () => {
  const { provider, database } = await createPopulatedDatabase();
  await database.close();
  expect(await selectFiles(provider)).toEqual([{ name: '写真 🏖.jpg' }]);
});

test('killConnections during a transaction keeps only the committed rows', async () => {
  const { provider, database } = await createPopulatedDatabase();
  await database.executeScript("BEGIN; INSERT INTO files VALUES ('uncommitted')");
  provider.killConnections();
  expect(await selectFiles(provider)).toEqual([{ name: '写真 🏖.jpg' }]);
});

test('a deleted database reopens without its tables', async () => {
  const { provider, database } = await createPopulatedDatabase();
  await database.close();
  await provider.deleteDatabase('index.db');
  await expect(selectFiles(provider)).rejects.toThrow('no such table');
});

test('a full disk rejects a write and still answers a read', async () => {
  const { provider, database } = await createPopulatedDatabase();
  provider.isDiskFull = true;
  await expect(database.runStatement('DELETE FROM files')).rejects.toThrow('disk is full');
  expect(await selectFiles(provider)).toHaveLength(1);
});

test.each([
  ['header', 'file is not a database'],
  ['pages', 'database disk image is malformed'],
])('a database with damaged %s rejects with "%s"', async (part, expectedMessage) => {
  const { provider, database } = await createPopulatedDatabase();
  await database.close();
  provider.damageDatabase('index.db', part);
  await expect(selectFiles(provider)).rejects.toThrow(expectedMessage);
});

test.each(['header', 'pages'])('a database with damaged %s can be closed', async (part) => {
  const { provider, database } = await createPopulatedDatabase();
  await database.close();
  provider.damageDatabase('index.db', part);
  const damagedDatabase = await provider.openDatabase('index.db');
  await expect(damagedDatabase.close()).resolves.toBeUndefined();
});
