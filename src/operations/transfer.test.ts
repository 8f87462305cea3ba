import { FAT32_OPTIONS } from '@test/fakes/memoryVolume';
import { createMemoryFixture } from '@test/operationsFixture';

const ACROSS_VOLUMES = { source: {}, destination: {} };

const getReasons = ({ failures }) => failures.map(({ reason }) => reason);

function runBeforeMethod({ faults }, method, action) {
  faults.interceptCalls((call) => (call.method === method ? action(call) : undefined));
}

describe('a destination that refuses a move', () => {
  test.each([
    ['noSpace', { freeByteCount: 3 }],
    ['readOnly', { isReadOnly: true }],
    ['fileTooLarge', { maxFileSize: 3 }],
    ['invalidName', FAT32_OPTIONS],
    ['unmounted', { isMounted: false }],
  ])('gives %s and leaves the source and no partial file', async (reason, destination) => {
    const fixture = createMemoryFixture({ '10:30.txt': 'contents' }, { destination });
    const result = await fixture.transferPaths('move', ['10:30.txt']);
    expect(result.failures).toEqual([{ path: 'Source/10:30.txt', reason }]);
    expect(fixture.readFiles('/source')).toEqual({ '10:30.txt': 'contents' });
    expect(fixture.listPaths('/destination')).toEqual([]);
    expect(fixture.reports).toEqual([]);
  });

  test('with a partial listing receives nothing', async () => {
    const fixture = createMemoryFixture({ a: 'a' });
    fixture.faults.setListingStatus('/destination', 'partial');
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual([
      'unreadableDestination',
    ]);
    expect(fixture.listPaths('/destination')).toEqual([]);
  });

  test('with alreadyExists for every name ends in a failure', async () => {
    const fixture = createMemoryFixture({ a: 'a' });
    fixture.faults.failCalls('moveEntry', 'alreadyExists');
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual(['alreadyExists']);
  });

  test('for one file of a directory keeps that file and moves the others', async () => {
    const files = { 'Trip/a': 'a', 'Trip/Day/b?': 'b', 'Trip/Night/c': 'c' };
    const fixture = createMemoryFixture(files, { destination: FAT32_OPTIONS });
    const result = await fixture.transferPaths('move', ['Trip/']);
    expect(result).toMatchObject({ succeededCount: 0, failedCount: 1 });
    expect(result.failures).toEqual([{ path: 'Source/Trip/Day/b?', reason: 'invalidName' }]);
    expect(fixture.listPaths('/source')).toEqual(['Trip', 'Trip/Day', 'Trip/Day/b?']);
    expect(fixture.reports).toEqual(['added Trip']);
  });
});

describe('the source of a move across volumes stays', () => {
  test('when it is edited during the copy, which is discarded', async () => {
    const fixture = createMemoryFixture({ a: { contents: 'old', modifiedAt: 1 } }, ACROSS_VOLUMES);
    runBeforeMethod(fixture, 'copyFile', () =>
      fixture.disk.writeFile('/source/a', { contents: 'new', modifiedAt: 2 }),
    );
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual(['sourceChanged']);
    expect(fixture.readFiles('/source')).toEqual({ a: 'new' });
    expect(fixture.listPaths('/destination')).toEqual([]);
  });

  test('when it is edited after the copy was verified', async () => {
    const fixture = createMemoryFixture({ a: 'old' }, ACROSS_VOLUMES);
    runBeforeMethod(fixture, 'renameEntry', () => fixture.writeFiles('/source', { a: 'longer' }));
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual(['sourceNotRemoved']);
    expect(fixture.readFiles('/source')).toEqual({ a: 'longer' });
  });

  test('when the copy has fewer bytes', async () => {
    const fixture = createMemoryFixture({ a: 'contents' }, ACROSS_VOLUMES);
    const copyFile = fixture.fileSource.copyFile.bind(fixture.fileSource);
    fixture.fileSource.copyFile = async (...call) => ({ ...(await copyFile(...call)), size: 4 });
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual(['sizeMismatch']);
    expect(fixture.readFiles('/source')).toEqual({ a: 'contents' });
    expect(fixture.listPaths('/destination')).toEqual([]);
  });

  test('when its size is unknown', async () => {
    const fixture = createMemoryFixture({ a: { contents: 'a', size: null } }, ACROSS_VOLUMES);
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual(['sizeUnknown']);
    expect(fixture.readFiles('/source')).toEqual({ a: 'a' });
  });

  test.each(['partial', 'denied', 'failed'])('when its listing is %s', async (status) => {
    const fixture = createMemoryFixture({ 'x/y/a': 'a', 'x/y/b': 'b' }, ACROSS_VOLUMES);
    fixture.faults.setListingStatus('/source/x/y', status);
    const result = await fixture.transferPaths('move', ['x/']);
    expect(result.failures).toEqual([{ path: 'Source/x/y', reason: 'unreadableDirectory' }]);
    expect(fixture.readFiles('/source')).toEqual({ 'x/y/a': 'a', 'x/y/b': 'b' });
  });
});

describe('the index', () => {
  test('learns of each moved file before the next one starts', async () => {
    const fixture = createMemoryFixture({ a: 'a', b: 'b' });
    const result = await fixture.transferPaths('move', ['a', 'b'], '/source/X');
    expect(fixture.reports).toEqual(['removed a', 'added X/a', 'removed b', 'added X/b']);
    expect(result.isOutsideIndex).toBe(false);
  });

  test('drops a file that is moved outside every root', async () => {
    const fixture = createMemoryFixture({ a: 'a' });
    expect(await fixture.transferPaths('move', ['a'])).toMatchObject({ isOutsideIndex: true });
    expect(fixture.reports).toEqual(['removed a']);
  });

  test('records the name that the destination really gave', async () => {
    const source = { adjustName: (name) => name.replace(':', '_') };
    const fixture = createMemoryFixture({ 'a:b': 'a' }, { source });
    await fixture.transferPaths('copy', ['a:b'], '/source/X');
    expect(fixture.reports).toEqual(['added X/a_b']);
  });

  test.each(['revoked', 'unmounted'])('keeps a file that a %s root hides', async (status) => {
    const fixture = createMemoryFixture();
    fixture.fileSource.checkAccess = async () => status;
    expect(getReasons(await fixture.transferPaths('move', ['a']))).toEqual([status]);
    expect(fixture.reports).toEqual([]);
  });
});

describe('an iCloud placeholder', () => {
  test.each([
    ['copy', 'x/a.pdf', {}, 'a.pdf'],
    ['move', 'x/a.pdf', {}, 'a.pdf'],
    ['copy', 'x/', {}, 'x/a.pdf'],
    ['move', 'x/', {}, 'x/a.pdf'],
    ['move', 'x/', ACROSS_VOLUMES, 'x/a.pdf'],
  ])('is downloaded for a %s of %s with %j', async (mode, selected, options, expectedPath) => {
    const fixture = createMemoryFixture({}, options);
    fixture.disk.addPlaceholder('/source/x/a.pdf', { contents: 'remote' });
    await fixture.transferPaths(mode, [selected]);
    expect(fixture.readFiles('/destination')).toEqual({ [expectedPath]: 'remote' });
  });

  test.each(['x/a.pdf', 'x/'])('that cannot be downloaded fails a move of %s', async (selected) => {
    const fixture = createMemoryFixture();
    fixture.disk.addPlaceholder('/source/x/a.pdf');
    fixture.faults.failCalls('downloadFile', 'notDownloaded');
    expect(getReasons(await fixture.transferPaths('move', [selected]))).toEqual(['notDownloaded']);
    expect(fixture.listPaths('/destination')).toEqual([]);
    expect(fixture.reports).toEqual([]);
  });

  test('whose download never ends does not block a cancellation', async () => {
    const fixture = createMemoryFixture();
    fixture.disk.addPlaceholder('/source/a.pdf');
    fixture.faults.hangCalls('downloadFile');
    runBeforeMethod(fixture, 'downloadFile', () => fixture.cancellation.cancel());
    expect(await fixture.transferPaths('copy', ['a.pdf'])).toMatchObject({ isCancelled: true });
  });

  test('in the destination takes its name', async () => {
    const fixture = createMemoryFixture({ 'a.pdf': 'a' });
    fixture.disk.addPlaceholder('/destination/a.pdf');
    await fixture.transferPaths('move', ['a.pdf']);
    expect(fixture.listPaths('/destination')).toEqual(['.a.pdf.icloud', 'a (2).pdf']);
  });
});

test('a stale entry fails as revoked and stays', async () => {
  const fixture = createMemoryFixture({ a: 'a' });
  const result = await fixture.transferPaths('move', [fixture.getEntry('a', { isStale: true })]);
  expect(getReasons(result)).toEqual(['revoked']);
  expect(fixture.readFiles('/source')).toEqual({ a: 'a' });
});

test('a decomposed name next to its composed spelling is numbered', async () => {
  const fixture = createMemoryFixture({ 'cafe\u0301.txt': 'new' });
  fixture.writeFiles('/destination', { 'caf\u00e9.txt': 'old' });
  await fixture.transferPaths('move', ['cafe\u0301.txt']);
  expect(fixture.readFiles('/destination')['cafe\u0301 (2).txt']).toBe('new');
});

test('a directory copied into a sibling whose name starts alike is not refused', async () => {
  const fixture = createMemoryFixture({ 'Trip/a': 'a' });
  await fixture.transferPaths('copy', ['Trip/'], '/source/Trip 2');
  expect(fixture.readFiles('/source/Trip 2')).toEqual({ 'Trip/a': 'a' });
});

test('a file that already has the temporary name is neither overwritten nor removed', async () => {
  const fixture = createMemoryFixture({ a: 'a' });
  fixture.writeFiles('/destination', { '.filespot-partial-id-1': 'earlier' });
  await fixture.transferPaths('copy', ['a']);
  expect(fixture.readFiles('/destination')).toEqual({ '.filespot-partial-id-1': 'earlier' });
});

test('1,000 files of one name take one listing and two calls each', async () => {
  const paths = Array.from({ length: 1000 }, (_, index) => `${index}/a.txt`);
  const fixture = createMemoryFixture(Object.fromEntries(paths.map((path) => [path, path])));
  await fixture.transferPaths('move', paths);
  expect(fixture.faults.calls).toHaveLength(1 + 2 * 1000);
  expect(fixture.disk.readFile('/destination/a (1000).txt')).toBe('999/a.txt');
});

test('progress advances through the files of a directory', async () => {
  const fixture = createMemoryFixture({ 'x/a': 'a', 'x/b': 'b', c: 'c' });
  await fixture.transferPaths('copy', ['x/', 'c']);
  expect(
    fixture.progressEvents.map(({ currentName, fraction }) => [currentName, fraction]),
  ).toEqual([
    ['x', 0],
    ['a', 0],
    ['b', 0.25],
    ['c', 0.5],
  ]);
});

test('a slow copy finishes in the background, where no timer fires', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const fixture = createMemoryFixture({ a: 'a', b: 'b' });
  fixture.appLifecycle.setForeground(false);
  fixture.faults.interceptCalls(() => jest.setSystemTime(Date.now() + 1000));
  const result = await fixture.transferPaths('copy', ['a', 'b']).finally(jest.useRealTimers);
  expect(result.succeededCount).toBe(2);
});
