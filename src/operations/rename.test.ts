import { FAT32_OPTIONS } from '@test/fakes/memoryVolume';
import { createMemoryFixture } from '@test/operationsFixture';

const createFatFixture = (files = { 'a.txt': 'a' }) =>
  createMemoryFixture(files, { source: FAT32_OPTIONS });

const isRenameTo = (name) => (call) =>
  call.method === 'renameEntry' && call.paths[1] === `/source/${name}`;

test.each([
  ['   ', 'empty'],
  ['x/y', 'illegalCharacter'],
  ['..', 'reserved'],
  ['what?.txt', 'invalidName'],
])('the name %j is refused as %s', async (name, problem) => {
  const fixture = createFatFixture();
  expect(await fixture.rename('a.txt', name)).toEqual({ type: 'refused', problem });
  expect(fixture.listPaths('/source')).toEqual(['a.txt']);
});

test('the present name with a trailing space changes nothing', async () => {
  const fixture = createFatFixture();
  expect(await fixture.rename('a.txt', 'a.txt ')).toEqual({ type: 'unchanged' });
  expect(fixture.faults.calls).toEqual([]);
});

test('a name that is taken after the listing is refused', async () => {
  const fixture = createFatFixture();
  fixture.faults.interceptCalls((call) => {
    if (isRenameTo('b.txt')(call)) fixture.writeFiles('/source', { 'b.txt': 'b' });
  });
  expect(await fixture.rename('a.txt', 'b.txt')).toMatchObject({ problem: 'alreadyExists' });
  expect(fixture.readFiles('/source')).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });
});

test('a missing file fails and leaves the index', async () => {
  const fixture = createFatFixture({});
  expect(await fixture.rename('a.txt', 'b.txt')).toEqual({ type: 'failed', reason: 'missing' });
  expect(fixture.reports).toEqual(['removed a.txt']);
});

test('a revoked root fails and stays in the index', async () => {
  const fixture = createFatFixture();
  fixture.fileSource.revokeAccess(fixture.root);
  expect(await fixture.rename('a.txt', 'b.txt')).toEqual({ type: 'failed', reason: 'revoked' });
  expect(fixture.reports).toEqual([]);
});

describe('a change of case alone on a case-insensitive volume', () => {
  test('works next to the first intermediate name', async () => {
    const fixture = createFatFixture({ 'a.txt': 'a', 'a (2).txt': 'other' });
    expect(await fixture.rename('a.txt', 'A.txt')).toEqual({ type: 'renamed', name: 'A.txt' });
    expect(fixture.readFiles('/source')).toEqual({ 'A.txt': 'a', 'a (2).txt': 'other' });
    expect(fixture.reports).toEqual(['removed a.txt', 'added A.txt']);
  });

  test('works where each rename changes the document id', async () => {
    const source = { isCaseSensitive: false, hasDocumentIds: true };
    const fixture = createMemoryFixture({ 'a.txt': 'a' }, { source });
    const { documentId } = fixture.disk.getStat('/source/a.txt');
    await fixture.rename(fixture.getEntry('a.txt', { documentId }), 'A.txt');
    expect(fixture.readFiles('/source')).toEqual({ 'A.txt': 'a' });
  });

  test('returns to the old name when the second step fails', async () => {
    const fixture = createFatFixture();
    fixture.faults.failCalls((call) => isRenameTo('A.txt')(call) && call.paths[0].includes('(2)'));
    expect(await fixture.rename('a.txt', 'A.txt')).toEqual({ type: 'failed', reason: 'ioError' });
    expect(fixture.readFiles('/source')).toEqual({ 'a.txt': 'a' });
  });

  test('leaves a visible, indexed file when nothing works after the first step', async () => {
    const fixture = createFatFixture();
    fixture.faults.failCalls(({ paths }) => paths[0].includes('(2)'));
    await fixture.rename('a.txt', 'A.txt');
    expect(fixture.readFiles('/source')).toEqual({ 'A (2).txt': 'a' });
    expect(fixture.reports).toEqual(['removed a.txt', 'added A (2).txt']);
  });
});
