import { getStorageTreeUri, PRIMARY_PATH } from '@test/native/fakeAndroidFileAccess';

import { getAndroidAddress, normalizeTreeUri, StorageLayout } from './storageLayout';

const layout = new StorageLayout(PRIMARY_PATH);
const createRoot = (treeUri) => layout.createTreeRoot(treeUri, 'Root');
const DOWNLOADS_TREES = 'content://com.android.providers.downloads.documents/tree';

test.each([
  [getStorageTreeUri('primary:'), PRIMARY_PATH],
  [getStorageTreeUri('primary:Docs/a:b'), `${PRIMARY_PATH}/Docs/a:b`],
  [getStorageTreeUri('home:Tax'), `${PRIMARY_PATH}/Documents/Tax`],
  [getStorageTreeUri('1A2B-3C4D:'), '/storage/1A2B-3C4D'],
  [`${DOWNLOADS_TREES}/downloads`, `${PRIMARY_PATH}/Download`],
  [
    `${DOWNLOADS_TREES}/raw%3A%2Fstorage%2Femulated%2F0%2FDownload%2Fa`,
    `${PRIMARY_PATH}/Download/a`,
  ],
])('the tree %s has the canonical and file system path %s', (treeUri, path) => {
  expect(createRoot(treeUri)).toMatchObject({ canonicalPath: path, fileSystemPath: path });
});

test('a tree of another provider has no file system path, and its path-like id nests', () => {
  expect(createRoot('content://org.example/tree/%2Fhome%2Fsrc')).toMatchObject({
    canonicalPath: '/documents/org.example/home/src',
    fileSystemPath: null,
  });
});

test('normalizeTreeUri drops a document part and a trailing slash', () => {
  const treeUri = getStorageTreeUri('primary:My Docs');
  expect(normalizeTreeUri(`${treeUri}/document/primary%3AMy%20Docs/`)).toBe(treeUri);
});

test.each([
  ['primary:', 'primary%3Aa%2Fb%23.txt'],
  ['primary:Docs', 'primary%3ADocs%2Fa%2Fb%23.txt'],
  ['primary:Time:', 'primary%3ATime%3A%2Fa%2Fb%23.txt'],
])('a/b#.txt in the tree %s has the document id %s', (treeId, encodedId) => {
  const root = createRoot(getStorageTreeUri(treeId));
  expect(getAndroidAddress({ root, relativePath: 'a/b#.txt' })).toBe(
    `${root.uri}/document/${encodedId}`,
  );
});

test.each([
  ['primary:Docs', null],
  ['1A2B-3C4D:Photos', '1A2B-3C4D'],
])('the tree %s has the external UUID %s', (treeId, uuid) => {
  expect(layout.getExternalUuid(createRoot(getStorageTreeUri(treeId)))).toBe(uuid);
});
