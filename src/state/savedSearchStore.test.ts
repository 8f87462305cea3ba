import { createStorage } from '@/storage';
import { createFakeServices } from '@test/fakes/fakeServices';

import { createSavedSearchStore } from './savedSearchStore';

const NOW = Date.UTC(2026, 2, 12);
const SORT_ORDER = { field: 'size', direction: 'desc' };

async function createStoreWithNames(...names) {
  const services = createFakeServices({ now: NOW });
  const repository = createStorage(services.databases).savedSearches;
  const store = createSavedSearchStore(repository, services);
  const actions = store.getState();
  const addName = (name) => actions.addSavedSearch({ name, query: 'tax', sortOrder: SORT_ORDER });
  const getList = () => store.getState().savedSearches;

  await actions.loadSavedSearches();
  for (const name of names) await addName(name);
  const getNames = () => getList().map(({ name }) => name);
  return { ...actions, services, repository, addName, getList, getNames };
}

test('an added search is stored with its query, sort order and creation time', async () => {
  const { repository } = await createStoreWithNames('A');

  expect(await repository.listSavedSearches()).toEqual([
    { id: 'id-1', name: 'A', query: 'tax', sortOrder: SORT_ORDER, position: 0, createdAt: NOW },
  ]);
});

test('a new store loads the stored searches in order', async () => {
  const { repository, services } = await createStoreWithNames('B', 'A');
  const store = createSavedSearchStore(repository, services);

  await store.getState().loadSavedSearches();

  expect(store.getState().savedSearches.map(({ name }) => name)).toEqual(['B', 'A']);
});

test('renaming one of two searches with the same name changes only that one', async () => {
  const { renameSavedSearch, getList, getNames } = await createStoreWithNames('A', 'A');

  await renameSavedSearch(getList()[1].id, 'B');

  expect(getNames()).toEqual(['A', 'B']);
});

test('removing a search renumbers the positions after it', async () => {
  const { removeSavedSearch, getList } = await createStoreWithNames('A', 'B', 'C');

  await removeSavedSearch(getList()[0].id);

  expect(getList()).toMatchObject([
    { name: 'B', position: 0 },
    { name: 'C', position: 1 },
  ]);
});

test.each([
  [0, 2, ['B', 'C', 'A']],
  [2, 0, ['C', 'A', 'B']],
  [0, 1, ['B', 'A', 'C']],
])('placing position %i at %i gives %j', async (fromPosition, toPosition, expectedNames) => {
  const { placeSavedSearch, getList, getNames } = await createStoreWithNames('A', 'B', 'C');

  await placeSavedSearch(getList()[fromPosition], toPosition);

  expect(getNames()).toEqual(expectedNames);
});

test('placing a removed search at its old position restores the list', async () => {
  const store = await createStoreWithNames('A', 'B', 'C');
  const originalList = store.getList();
  await store.removeSavedSearch(originalList[1].id);

  await store.placeSavedSearch(originalList[1], 1);

  expect(store.getList()).toEqual(originalList);
});

test('concurrent additions are all kept, in call order', async () => {
  const { addName, getNames } = await createStoreWithNames();

  await Promise.all(['A', 'B', 'C'].map(addName));

  expect(getNames()).toEqual(['A', 'B', 'C']);
});

test('a failed write rejects, changes nothing and does not block the next one', async () => {
  const { services, addName, getNames } = await createStoreWithNames('A');

  services.databases.isDiskFull = true;
  await expect(addName('B')).rejects.toThrow();
  services.databases.isDiskFull = false;
  await addName('C');

  expect(getNames()).toEqual(['A', 'C']);
});
