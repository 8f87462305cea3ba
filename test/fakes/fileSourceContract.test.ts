import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { CancellationSource } from '@/lib/cancellation';

import { InMemoryFileSource } from './inMemoryFileSource';
import { NodeFileSource } from './nodeFileSource';

const MODIFIED_AT = 1_700_000_000_123;

function createMemoryFixture() {
  const source = new InMemoryFileSource();
  return {
    source,
    root: source.getRoot('/root'),
    writeFile: (name, contents) =>
      source.disk.writeFile(`/root/${name}`, { contents, modifiedAt: MODIFIED_AT }),
    readFile: (name) => source.disk.readFile(`/root/${name}`),
    addSymlink: (name, target) => source.disk.addSymlink(`/root/${name}`, target),
    removeRoot: () => source.disk.removePath('/root'),
  };
}

function createNodeFixture() {
  const source = new NodeFileSource();
  const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'file-source-'));
  return {
    source,
    root: source.getRoot(rootPath),
    writeFile(name, contents) {
      const filePath = path.join(rootPath, name);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, contents);
      fs.utimesSync(filePath, new Date(), (MODIFIED_AT + 0.5) / 1000);
    },
    readFile: (name) => fs.readFileSync(path.join(rootPath, name), 'utf8'),
    addSymlink: (name, target) => fs.symlinkSync(target, path.join(rootPath, name)),
    removeRoot: () => fs.rmSync(rootPath, { recursive: true }),
  };
}

describe.each([
  ['InMemoryFileSource', createMemoryFixture],
  ['NodeFileSource', createNodeFixture],
])('%s', (_name, createFixture) => {
  let fixture;
  let source;

  const getLocation = (relativePath) => ({ root: fixture.root, relativePath });
  const getTarget = (parentPath, name) => ({ parent: getLocation(parentPath), name });
  const copyFile = (sourcePath, target, cancellation = new CancellationSource()) =>
    source.copyFile(getLocation(sourcePath), target, cancellation);
  const expectErrorCode = (promise, code) =>
    expect(promise).rejects.toMatchObject({ name: 'FileSourceError', code });

  async function listNames(relativePath) {
    const [listing] = await source.listDirectories([getLocation(relativePath)]);
    return listing.children.map((child) => child.name).sort();
  }

  beforeEach(() => {
    fixture = createFixture();
    source = fixture.source;
    fixture.writeFile('a.txt', 'first');
    fixture.writeFile('docs/b.txt', 'second');
  });

  afterEach(() => fixture.removeRoot());

  test('checkAccess of an existing root gives available', async () => {
    expect(await source.checkAccess(fixture.root)).toBe('available');
  });

  test('listDirectories gives one listing per directory, in order', async () => {
    const child = { name: 'b.txt', type: 'file', size: 6, modifiedAt: MODIFIED_AT };
    expect(await source.listDirectories(['absent', 'docs', 'a.txt'].map(getLocation))).toEqual([
      { status: 'missing', children: [] },
      { status: 'complete', children: [child] },
      { status: 'missing', children: [] },
    ]);
  });

  test.each(['line\nbreak', '__proto__', '🏖 "a" 50%#?.jpg', 'x'.repeat(255)])(
    'a file named %j is listed under exactly that name',
    async (name) => {
      fixture.writeFile(`other/${name}`, '');
      expect(await listNames('other')).toEqual([name]);
    },
  );

  test('a symbolic link to a directory is a symlink and is not listed through', async () => {
    fixture.addSymlink('link', 'docs');
    expect(await source.statEntry(getLocation('link'))).toMatchObject({ type: 'symlink', size: 4 });
    expect(await listNames('link')).toEqual([]);
  });

  test.each(['absent', 'a.txt/child'])('statEntry of %s gives null', async (relativePath) => {
    expect(await source.statEntry(getLocation(relativePath))).toBeNull();
  });

  test('createDirectory gives a directory without a size', async () => {
    const stat = await source.createDirectory(getTarget('docs', 'new'));
    expect(stat).toMatchObject({ name: 'new', type: 'directory', size: null });
  });

  test('createDirectory under a missing parent rejects with notFound', () =>
    expectErrorCode(source.createDirectory(getTarget('absent', 'new')), 'notFound'));

  test.each(['', '..', 'a/b', 'é'.repeat(128)])('the name %j rejects with invalidName', (name) =>
    expectErrorCode(source.createDirectory(getTarget('', name)), 'invalidName'),
  );

  test('copyFile keeps the contents, the size and the modification time', async () => {
    const stat = await copyFile('a.txt', getTarget('docs', 'c.txt'));
    expect(stat).toEqual({ name: 'c.txt', type: 'file', size: 5, modifiedAt: MODIFIED_AT });
    expect(fixture.readFile('docs/c.txt')).toBe('first');
  });

  test('copyFile of a symbolic link copies the link', async () => {
    fixture.addSymlink('link', 'a.txt');
    expect(await copyFile('link', getTarget('', 'copy'))).toMatchObject({ type: 'symlink' });
  });

  test('copyFile of a directory rejects and creates nothing', async () => {
    await expectErrorCode(copyFile('docs', getTarget('', 'copy')), 'ioError');
    expect(await listNames('')).toEqual(['a.txt', 'docs']);
  });

  test('copyFile with a cancelled token rejects with cancelled', async () => {
    const cancellation = new CancellationSource();
    cancellation.cancel();
    await expectErrorCode(copyFile('a.txt', getTarget('', 'c.txt'), cancellation), 'cancelled');
  });

  test.each([
    ['createDirectory', () => source.createDirectory(getTarget('', 'a.txt'))],
    ['copyFile', () => copyFile('docs/b.txt', getTarget('', 'a.txt'))],
    ['moveEntry', () => source.moveEntry(getLocation('docs/b.txt'), getTarget('', 'a.txt'))],
    ['renameEntry', () => source.renameEntry(getLocation('docs'), 'a.txt')],
  ])('%s onto an existing name rejects and overwrites nothing', async (_method, startCall) => {
    await expectErrorCode(startCall(), 'alreadyExists');
    expect(fixture.readFile('a.txt')).toBe('first');
  });

  test('moveEntry of a directory takes its children along', async () => {
    await source.createDirectory(getTarget('', 'archive'));
    await source.moveEntry(getLocation('docs'), getTarget('archive', 'moved'));
    expect(fixture.readFile('archive/moved/b.txt')).toBe('second');
    expect(await listNames('')).toEqual(['a.txt', 'archive']);
  });

  test('moveEntry of a directory into itself rejects with ioError', () =>
    expectErrorCode(source.moveEntry(getLocation('docs'), getTarget('docs', 'inner')), 'ioError'));

  test('renameEntry changes the name inside the same parent', async () => {
    await source.renameEntry(getLocation('docs/b.txt'), 'c.txt');
    expect(await listNames('docs')).toEqual(['c.txt']);
  });

  test('removeEntry removes a file, and then its empty directory', async () => {
    await source.removeEntry(getLocation('docs/b.txt'));
    await source.removeEntry(getLocation('docs'));
    expect(await listNames('')).toEqual(['a.txt']);
  });

  test.each([
    ['docs', 'notEmpty'],
    ['absent', 'notFound'],
  ])('removeEntry of %s rejects with %s', (relativePath, code) =>
    expectErrorCode(source.removeEntry(getLocation(relativePath)), code),
  );

  test('trashEntries removes an entry exactly when getTrashSupport is true', async () => {
    const location = getLocation('a.txt');
    const [isSupported] = await source.getTrashSupport([location]);
    const outcomes = await source.trashEntries([location]);
    expect(outcomes).toEqual([isSupported ? 'trashed' : 'unsupported']);
    expect((await source.statEntry(location)) === null).toBe(isSupported);
  });
});
