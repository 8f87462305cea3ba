import { getBaseName } from '@/lib/path';
import { TEMPORARY_NAME_PREFIX } from '@/model/temporaryName';
import { createMemoryFixture } from '@test/operationsFixture';

const SOURCE_FILES = {
  'a.txt': 'contents of a',
  'Trip/b.jpg': 'contents of b',
  'Trip/.hidden': 'contents of hidden',
  'Trip/Day 1/c.jpg': 'contents of c',
  'Trip/Day 1/Raw/d.dng': 'contents of d',
  'e.txt': 'contents of e',
};
const EXISTING_FILES = { 'a.txt': 'existing a', 'Trip/b.jpg': 'existing b' };
const SELECTION = ['a.txt', 'Trip/', 'e.txt'];

const isTemporaryPath = (path) => getBaseName(path).startsWith(TEMPORARY_NAME_PREFIX);

describe.each([
  ['copy', 'within a volume', {}],
  ['copy', 'across volumes', { source: {}, destination: {} }],
  ['move', 'within a volume', {}],
  ['move', 'across volumes', { source: {}, destination: {} }],
  ['move', 'to a document provider', { source: {}, destination: { hasDocumentIds: true } }],
])('%s %s', (mode, _scope, options) => {
  function createFixture() {
    const fixture = createMemoryFixture(SOURCE_FILES, options);
    fixture.disk.writeFiles('/destination', EXISTING_FILES);
    return fixture;
  }

  /** Runs `checkCall` on a new fixture for each call number of an undisturbed transfer. */
  async function visitEachCall(checkCall) {
    const undisturbed = createFixture();
    await undisturbed.transferPaths(mode, SELECTION);
    expect(undisturbed.faults.calls.length).toBeGreaterThan(SELECTION.length);
    for (const { number } of undisturbed.faults.calls) await checkCall(createFixture(), number);
  }

  function expectNothingLost({ disk, reports }, sourceFiles = SOURCE_FILES) {
    const source = disk.readFiles('/source');
    const destination = disk.readFiles('/destination');
    const finalContents = Object.keys(destination)
      .filter((path) => !isTemporaryPath(path))
      .map((path) => destination[path]);
    const knownContents = [SOURCE_FILES, sourceFiles, EXISTING_FILES].flatMap(Object.values);

    expect(destination).toMatchObject(EXISTING_FILES);
    expect(knownContents).toEqual(expect.arrayContaining(finalContents));
    if (mode === 'copy') expect(source).toEqual(sourceFiles);
    for (const [path, contents] of Object.entries(sourceFiles)) {
      if (source[path] !== contents) expect(finalContents).toContain(contents);
    }
    for (const report of reports.filter((text) => text.startsWith('removed '))) {
      expect(disk.hasPath(`/source/${report.slice('removed '.length)}`)).toBe(false);
    }
  }

  function expectNoTemporaryFile({ disk }) {
    expect(disk.listPaths('/destination').filter(isTemporaryPath)).toEqual([]);
  }

  function runBeforeCall({ faults }, callNumber, action) {
    faults.interceptCalls((call) => (call.number === callNumber ? action(call) : undefined));
  }

  test.each(['ioError', 'notFound'])(
    '%s from each call in turn is reported, and leaves every file and no partial one',
    (code) =>
      visitEachCall(async (fixture, callNumber) => {
        fixture.faults.failCalls(callNumber, code);
        const result = await fixture.transferPaths(mode, SELECTION);
        expect(result.failedCount).toBeGreaterThan(0);
        expect(result.succeededCount + result.failedCount).toBe(SELECTION.length);
        expectNothingLost(fixture);
        expectNoTemporaryFile(fixture);
      }),
  );

  test('a failure of every call from each one on loses no file', () =>
    visitEachCall(async (fixture, callNumber) => {
      fixture.faults.failCalls((call) => call.number >= callNumber);
      await fixture.transferPaths(mode, SELECTION);
      expectNothingLost(fixture);
    }));

  test('a process that stops at each call loses no file', () =>
    visitEachCall(async (fixture, callNumber) => {
      fixture.faults.hangCalls(callNumber);
      await new Promise((resolve) => {
        runBeforeCall(fixture, callNumber, () => void setImmediate(resolve));
        fixture.transferPaths(mode, SELECTION);
      });
      expect(fixture.faults.calls).toHaveLength(callNumber);
      expectNothingLost(fixture);
    }));

  test('a cancellation at each call leaves every file and no partial one', () =>
    visitEachCall(async (fixture, callNumber) => {
      runBeforeCall(fixture, callNumber, () => fixture.cancellation.cancel());
      const result = await fixture.transferPaths(mode, SELECTION);
      expect(result.failures).toEqual([]);
      expect(result.isCancelled).toBe(result.succeededCount < SELECTION.length);
      expectNothingLost(fixture);
      expectNoTemporaryFile(fixture);
    }));

  test.each(['/source', '/destination'])(
    'unplugging %s at each call loses no file and reports none as missing',
    (volumePath) =>
      visitEachCall(async (fixture, callNumber) => {
        runBeforeCall(fixture, callNumber, () => fixture.disk.setVolumeMounted(volumePath, false));
        const { failures } = await fixture.transferPaths(mode, SELECTION);
        expect(failures.filter(({ reason }) => reason === 'missing')).toEqual([]);
        expectNothingLost(fixture);
      }),
  );

  test('a file that arrives in the source directory at each call survives', () =>
    visitEachCall(async (fixture, callNumber) => {
      const sourceFiles = { ...SOURCE_FILES };
      runBeforeCall(fixture, callNumber, () => {
        sourceFiles['Trip/Day 1/late.jpg'] = 'contents of late';
        fixture.disk.writeFile('/source/Trip/Day 1/late.jpg', { contents: 'contents of late' });
      });
      await fixture.transferPaths(mode, SELECTION);
      fixture.reports.length = 0;
      expectNothingLost(fixture, sourceFiles);
    }));

  test('a file that takes the target name at each call is not overwritten', () =>
    visitEachCall(async (fixture, callNumber) => {
      let expected = SOURCE_FILES['e.txt'];
      runBeforeCall(fixture, callNumber, () => {
        if (fixture.disk.hasPath('/destination/e.txt')) return;
        expected = 'late';
        fixture.disk.writeFile('/destination/e.txt', { contents: expected });
      });
      const result = await fixture.transferPaths(mode, SELECTION);
      expect(result.failures).toEqual([]);
      expect(fixture.disk.readFile('/destination/e.txt')).toBe(expected);
      expect(Object.values(fixture.disk.readFiles('/destination'))).toContain('contents of e');
    }));
});
