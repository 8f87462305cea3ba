import { createAndroidDevice } from '@test/native/devices';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseProvider } from './databases';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/app/files/SQLite',
  openDatabaseAsync: jest.fn(),
}));

test.each([
  ['index.db', '/app/no_backup'],
  ['user.db', '/app/files/SQLite'],
])('%s opens in %s', async (name, directory) => {
  await createDatabaseProvider(createAndroidDevice().fileAccess).openDatabase(name);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(name, {}, directory);
});

test('deleteDatabase removes the database with whichever journals exist', async () => {
  const { fileAccess } = createAndroidDevice();
  const paths = ['/app/no_backup/index.db', '/app/no_backup/index.db-wal'];
  paths.forEach((path) => fileAccess.writeFile(path));
  await createDatabaseProvider(fileAccess).deleteDatabase('index.db');
  expect(paths.map((path) => fileAccess.readFile(path))).toEqual([null, null]);
});
