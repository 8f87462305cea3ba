import { createSqlJsDatabaseProvider } from '@test/fakes/sqlJsDatabaseProvider';

import { createConnection } from './connection';
import { createStorage } from './createStorage';
import { USER_SCHEMA } from './schemas';

const CONFIGURATION = {
  volumes: [{ id: 'volume', displayName: 'USB', origin: 'external', uuid: '1234', root: null }],
  excludedDirectories: [{ volumeId: 'volume', relativePath: 'Tax' }],
};

/** Enough to fill several pages. */
const SAVED_SEARCHES = Array.from({ length: 40 }, (_, position) => ({
  id: `search-${position}`,
  name: `Search ${position}`,
  query: 'a'.repeat(400),
  sortOrder: { field: 'name', direction: 'asc' },
  position,
  createdAt: 1,
}));

let provider;

async function readUserData() {
  const storage = createStorage(provider);
  try {
    const configuration = await storage.volumes.readConfiguration();
    return { configuration, savedSearches: await storage.savedSearches.listSavedSearches() };
  } finally {
    await storage.close();
  }
}

async function selectValue(sql) {
  const connection = createConnection(provider, USER_SCHEMA);
  const [row] = await connection.selectRows(sql);
  await connection.close();
  return row && Object.values(row)[0];
}

async function damageRootPage(name) {
  const pageNumber = await selectValue(`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`);
  provider.damagePage('user.db', pageNumber);
}

beforeEach(async () => {
  provider = createSqlJsDatabaseProvider();
  const storage = createStorage(provider);
  await storage.volumes.replaceConfiguration(CONFIGURATION);
  await storage.savedSearches.replaceSavedSearches(SAVED_SEARCHES);
  await storage.close();
});

test('a damaged SQL index loses no row, and the new file is intact', async () => {
  await damageRootPage('sqlite_autoindex_saved_searches_1');
  const expected = { configuration: CONFIGURATION, savedSearches: SAVED_SEARCHES };
  expect(await readUserData()).toEqual(expected);
  expect(await selectValue('PRAGMA integrity_check')).toBe('ok');
});

test('a damaged saved_searches table keeps the volumes and exclusions', async () => {
  await damageRootPage('saved_searches');
  expect(await readUserData()).toEqual({ configuration: CONFIGURATION, savedSearches: [] });
});

test('one damaged page of saved searches keeps the rows before and after it', async () => {
  provider.damagePage('user.db', (await selectValue('PRAGMA page_count')) - 2);
  const { savedSearches } = await readUserData();
  expect(savedSearches).toEqual(expect.arrayContaining([SAVED_SEARCHES[0], SAVED_SEARCHES[39]]));
  expect(savedSearches.length).toBeGreaterThan(30);
  expect(savedSearches.length).toBeLessThan(40);
});

test('a file without its last page keeps the rows of the other pages', async () => {
  provider.removeLastPage('user.db');
  const { configuration, savedSearches } = await readUserData();
  expect(configuration).toEqual(CONFIGURATION);
  expect(savedSearches.slice(0, 30)).toEqual(SAVED_SEARCHES.slice(0, 30));
});

test('a volume whose root_json is damaged is left out with its exclusions', async () => {
  await selectValue(`UPDATE volumes SET root_json = '{"uri'`);
  expect((await readUserData()).configuration).toEqual({ volumes: [], excludedDirectories: [] });
});

test.each(['disk I/O error', 'database is locked', 'no such table: volumes'])(
  'the error "%s" on opening rejects and keeps the file',
  async (message) => {
    let isFirstCall = true;
    provider.interceptCall = () => {
      if (!isFirstCall) return;
      isFirstCall = false;
      throw new Error(message);
    };
    await expect(readUserData()).rejects.toThrow(message);
    expect((await readUserData()).configuration).toEqual(CONFIGURATION);
  },
);

test('an I/O error while the rows are recovered rejects and keeps the file', async () => {
  await damageRootPage('sqlite_autoindex_saved_searches_1');
  provider.interceptCall = ({ sql }) => {
    if (sql.includes('FROM "saved_searches"')) throw new Error('disk I/O error');
  };
  await expect(readUserData()).rejects.toThrow('disk I/O error');
  provider.interceptCall = () => {};
  expect((await readUserData()).savedSearches).toEqual(SAVED_SEARCHES);
});
