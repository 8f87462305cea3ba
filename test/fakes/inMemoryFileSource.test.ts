import { CancellationSource } from '@/lib/cancellation';

import { InMemoryFileSource } from './inMemoryFileSource';

function createFixture(driveOptions = {}) {
  const source = new InMemoryFileSource();
  source.disk.writeFiles('/phone', { 'a.txt': 'abcd', 'b.txt': '' });
  source.disk.addVolume('/drive', driveOptions);
  const phone = { root: source.getRoot('/phone'), relativePath: '' };
  const drive = { root: source.getRoot('/drive'), relativePath: '' };
  const file = { ...phone, relativePath: 'a.txt' };
  const copyToDrive = (name = 'a.txt', location = file) =>
    source.copyFile(location, { parent: drive, name }, new CancellationSource());
  return { source, phone, drive, file, copyToDrive };
}

test.each([
  [{ isReadOnly: true }, 'readOnly'],
  [{ freeByteCount: 3 }, 'noSpace'],
  [{ maxFileSize: 3 }, 'fileTooLarge'],
  [{ forbiddenNamePattern: /a/ }, 'invalidName'],
  [{ isMounted: false }, 'unmounted'],
])('a copy to a volume with %p rejects with %s', async (options, code) => {
  await expect(createFixture(options).copyToDrive()).rejects.toMatchObject({ code });
});

test('a name that differs only in case exists on a case-insensitive volume', async () => {
  const { copyToDrive } = createFixture({ isCaseSensitive: false });
  await copyToDrive('a.txt');
  await expect(copyToDrive('A.TXT')).rejects.toMatchObject({ code: 'alreadyExists' });
});

test('a volume that adjusts names returns the adjusted name', async () => {
  const { copyToDrive } = createFixture({ adjustName: (name) => name.replace('?', '_') });
  expect(await copyToDrive('a?.txt')).toMatchObject({ name: 'a_.txt' });
});

test('moveEntry across volumes gives null and changes nothing', async () => {
  const { source, file, drive } = createFixture();
  expect(await source.moveEntry(file, { parent: drive, name: 'a.txt' })).toBeNull();
  expect(source.disk.listPaths('/')).toEqual(['drive', 'phone', 'phone/a.txt', 'phone/b.txt']);
});

test('a failed copy leaves half of the file', async () => {
  const { source, copyToDrive } = createFixture();
  source.faults.failCalls('copyFile');
  await expect(copyToDrive()).rejects.toMatchObject({ code: 'ioError' });
  expect(source.disk.readFiles('/drive')).toEqual({ 'a.txt': 'ab' });
});

test('a fault for call 2 rejects only the second call', async () => {
  const { source, file } = createFixture();
  source.faults.failCalls(2);
  const results = await Promise.allSettled([1, 2, 3].map(() => source.statEntry(file)));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a hung removal is pending after a later call has ended, and removes nothing', async () => {
  const { source, file } = createFixture();
  source.faults.hangCalls('removeEntry');
  const firstResult = await Promise.race([source.removeEntry(file), source.statEntry(file)]);
  expect(firstResult).toMatchObject({ name: 'a.txt' });
});

test('a partial listing holds half of the children', async () => {
  const { source, phone } = createFixture();
  source.faults.setListingStatus('/phone', 'partial');
  expect(await source.listDirectories([phone])).toMatchObject([
    { status: 'partial', children: [{ name: 'a.txt' }] },
  ]);
});

test('a revoked root reports revoked and lists as denied', async () => {
  const { source, phone } = createFixture();
  source.revokeAccess(phone.root);
  expect(await source.checkAccess(phone.root)).toBe('revoked');
  expect(await source.listDirectories([phone])).toEqual([{ status: 'denied', children: [] }]);
});

test('the document id from before a rename no longer names the entry', async () => {
  const { source, drive, copyToDrive } = createFixture({ hasDocumentIds: true });
  const { documentId } = await copyToDrive();
  await source.renameEntry({ ...drive, relativePath: 'a.txt', documentId }, 'c.txt');
  expect(await source.statEntry({ ...drive, relativePath: 'c.txt', documentId })).toBeNull();
});

test('a placeholder can be copied only after downloadFile', async () => {
  const { source, phone, copyToDrive } = createFixture();
  const location = { ...phone, relativePath: 'cloud.txt' };
  source.disk.addPlaceholder('/phone/cloud.txt', { contents: 'remote' });
  await expect(copyToDrive('c.txt', location)).rejects.toMatchObject({ code: 'notDownloaded' });
  await source.downloadFile(location);
  expect(await copyToDrive('c.txt', location)).toMatchObject({ size: 6 });
});
