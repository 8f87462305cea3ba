import { listAddresses } from './listings';

function listChunks(chunks) {
  const chunkJsons = chunks.map((chunk) =>
    JSON.stringify({
      directoryIndex: 0,
      isComplete: true,
      errorCode: null,
      children: [],
      ...chunk,
    }),
  );
  const fileAccess = {
    listDirectories: async () => {},
    takeListingChunk: () => chunkJsons.shift() ?? null,
  };
  return listAddresses(fileAccess, []);
}

const createDocument = (name) => ({ name, documentId: `id of ${name}` });

test('the chunks of one directory join into one listing', async () => {
  const listings = await listChunks([
    { children: [{ name: 'a' }] },
    { children: [{ name: 'b' }] },
    { directoryIndex: 1 },
  ]);
  expect(listings).toEqual([
    { status: 'complete', children: [{ name: 'a' }, { name: 'b' }] },
    { status: 'complete', children: [] },
  ]);
});

test.each([
  [null, 'partial'],
  ['ENOENT', 'missing'],
  ['EACCES', 'denied'],
  ['EIO', 'failed'],
])('an incomplete chunk with errorCode %s gives %s', async (errorCode, status) => {
  expect(await listChunks([{ isComplete: false, errorCode }])).toEqual([{ status, children: [] }]);
});

test.each(['a', 'x/y', ''])(
  'a second document named %j is left out and makes the listing partial',
  async (name) => {
    const listings = await listChunks([
      { children: [createDocument('a')] },
      { children: [createDocument(name)] },
    ]);
    expect(listings).toEqual([{ status: 'partial', children: [createDocument('a')] }]);
  },
);

test('one document name in two directories is kept in both', async () => {
  const children = [createDocument('a')];
  const listings = await listChunks([{ children }, { directoryIndex: 1, children }]);
  expect(listings.map((listing) => listing.children)).toEqual([children, children]);
});
