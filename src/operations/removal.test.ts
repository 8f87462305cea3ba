import { createMemoryFixture } from '@test/operationsFixture';

import { mergeRemovalResults } from './removal';

const getNames = (targets) => targets.map(({ entry }) => entry.name);

/** Like Android, whose trash takes media only. */
function createMixedFixture() {
  const fixture = createMemoryFixture({ 'a.jpg': 'a', 'b.jpg': 'b', 'c.pdf': 'c' });
  fixture.trash.supportsPath = (path) => path.endsWith('.jpg');
  return fixture;
}

describe('planRemoval', () => {
  test('a mixed selection is split by trash support, and nothing changes', async () => {
    const fixture = createMixedFixture();
    const plan = await fixture.createPlan(['a.jpg', 'c.pdf', 'b.jpg']);
    expect(getNames(plan.trashTargets)).toEqual(['a.jpg', 'b.jpg']);
    expect(getNames(plan.permanentTargets)).toEqual(['c.pdf']);
    expect(fixture.listPaths('/source')).toHaveLength(3);
  });

  test('a directory is measured live, hidden files included', async () => {
    const fixture = createMemoryFixture({ 'x/a': '12', 'x/.cache/b': '345' });
    const plan = await fixture.createPlan(['x/', 'x/a']);
    expect(plan.trashTargets).toMatchObject([
      { contents: { fileCount: 2, byteCount: 5, isComplete: true } },
    ]);
  });

  test('a directory with an unreadable subdirectory is measured as incomplete', async () => {
    const fixture = createMemoryFixture({ 'x/a': '12', 'x/y/b': '345' });
    fixture.faults.setListingStatus('/source/x/y', 'denied');
    const [{ contents }] = (await fixture.createPlan(['x/'])).trashTargets;
    expect(contents).toMatchObject({ fileCount: 1, isComplete: false });
  });

  test('a file that has become a directory is not offered', async () => {
    const fixture = createMemoryFixture({ 'x/a': 'a' });
    expect(await fixture.createPlan(['x'])).toEqual({
      trashTargets: [],
      permanentTargets: [],
      failures: [{ path: 'Source/x', reason: 'sourceChanged' }],
    });
  });

  test('a file on an unplugged volume fails and stays in the index', async () => {
    const fixture = createMemoryFixture({ a: 'a' }, { source: { isMounted: false } });
    const plan = await fixture.createPlan(['a']);
    expect(plan.failures).toEqual([{ path: 'Source/a', reason: 'unmounted' }]);
    expect(fixture.reports).toEqual([]);
  });

  test('a cancellation gives no plan', async () => {
    const fixture = createMixedFixture();
    fixture.faults.interceptCalls(() => fixture.cancellation.cancel());
    expect(await fixture.createPlan(['a.jpg', 'b.jpg'])).toBeNull();
  });
});

describe('removeEntries', () => {
  test('a mixed plan trashes in one call and deletes the rest', async () => {
    const fixture = createMixedFixture();
    const result = await fixture.remove(['a.jpg', 'b.jpg', 'c.pdf']);
    expect(result).toMatchObject({ totalCount: 3, succeededCount: 3, trashedCount: 2 });
    expect(fixture.faults.calls.filter(({ method }) => method === 'trashEntries')).toHaveLength(1);
    expect(fixture.trash.trashedPaths).toEqual(['/source/a.jpg', '/source/b.jpg']);
    expect(fixture.reports).toEqual(['removed a.jpg', 'removed b.jpg', 'removed c.pdf']);
  });

  test('a declined system dialog also keeps the files to delete permanently', async () => {
    const fixture = createMixedFixture();
    fixture.trash.outcome = 'cancelled';
    const result = await fixture.remove(['a.jpg', 'c.pdf']);
    expect(result).toMatchObject({ succeededCount: 0, isCancelled: true });
    expect(fixture.listPaths('/source')).toHaveLength(3);
    expect(fixture.reports).toEqual([]);
  });

  test('a trash that turns out unsupported deletes nothing until a second plan', async () => {
    const fixture = createMixedFixture();
    fixture.trash.outcome = 'unsupported';
    const first = await fixture.remove(['a.jpg', 'c.pdf']);
    expect(fixture.listPaths('/source')).toEqual(['a.jpg', 'b.jpg']);

    const plan = { trashTargets: [], permanentTargets: first.unsupportedTargets, failures: [] };
    const result = mergeRemovalResults(first, await fixture.executePlan(plan));
    expect(result).toMatchObject({ totalCount: 2, succeededCount: 2, trashedCount: 0 });
    expect(fixture.listPaths('/source')).toEqual(['b.jpg']);
  });

  test('a trash that fails keeps the file on the device and in the index', async () => {
    const fixture = createMixedFixture();
    fixture.trash.outcome = 'failed';
    const result = await fixture.remove(['a.jpg']);
    expect(result.failures).toEqual([{ path: 'Source/a.jpg', reason: 'ioError' }]);
    expect(fixture.disk.hasPath('/source/a.jpg')).toBe(true);
    expect(fixture.reports).toEqual([]);
  });

  test('a trash call that rejects fails its entries with that reason', async () => {
    const fixture = createMixedFixture();
    fixture.faults.failCalls('trashEntries', 'readOnly');
    const result = await fixture.remove(['a.jpg', 'c.pdf']);
    expect(result.failures).toEqual([{ path: 'Source/a.jpg', reason: 'readOnly' }]);
    expect(fixture.listPaths('/source')).toEqual(['a.jpg', 'b.jpg']);
  });

  test('a cancellation during the system dialog still reports what was trashed', async () => {
    const fixture = createMixedFixture();
    const plan = await fixture.createPlan(['a.jpg', 'c.pdf']);
    fixture.faults.interceptCalls(() => fixture.cancellation.cancel());
    expect(await fixture.executePlan(plan)).toMatchObject({ trashedCount: 1, isCancelled: true });
    expect(fixture.reports).toEqual(['removed a.jpg']);
  });

  test('an undeletable file keeps its directory, which the index reads again', async () => {
    const fixture = createMemoryFixture({ 'x/a': 'a', 'x/b': 'b' });
    fixture.trash.supportsPath = () => false;
    fixture.faults.failCalls(({ paths }) => paths[0] === '/source/x/a', 'accessDenied');
    const result = await fixture.remove(['x/']);
    expect(result.failures).toEqual([{ path: 'Source/x/a', reason: 'accessDenied' }]);
    expect(fixture.listPaths('/source')).toEqual(['x', 'x/a']);
    expect(fixture.reports).toEqual(['added x']);
  });

  test('a descendant that went after the confirmation is no failure', async () => {
    const fixture = createMemoryFixture({ 'x/a': 'a', 'x/b': 'b' });
    fixture.trash.supportsPath = () => false;
    const plan = await fixture.createPlan(['x/']);
    fixture.disk.removePath('/source/x/a');
    expect(await fixture.executePlan(plan)).toMatchObject({ succeededCount: 1, failures: [] });
  });

  test.each([true, false])(
    'a placeholder goes without a download when trash support is %s',
    async (hasTrash) => {
      const fixture = createMemoryFixture();
      fixture.trash.supportsPath = () => hasTrash;
      fixture.disk.addPlaceholder('/source/a.pdf');
      fixture.faults.failCalls('downloadFile');
      await fixture.remove(['a.pdf']);
      expect(fixture.listPaths('/source')).toEqual([]);
      expect(fixture.reports).toEqual(['removed a.pdf']);
    },
  );
});
