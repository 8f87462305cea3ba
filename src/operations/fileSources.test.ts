import { createMemoryFixture, createNodeFixture } from '@test/operationsFixture';

const TREE = {
  'Trip/a.jpg': 'first',
  'Trip/.hidden': 'hidden',
  'Trip/Day 1/b.jpg': 'second',
  'Trip/Day 1/Raw/c.dng': 'third',
};
const UNUSUAL_NAMES = ['a+b.txt', '100%20.txt', '#1?.txt', '10:30 x.txt', '🏖.jpg', 'שלום.txt'];

describe.each([
  ['InMemoryFileSource', createMemoryFixture],
  ['NodeFileSource', createNodeFixture],
])('%s', (_name, createFixture) => {
  let fixture;
  const readSource = () => fixture.readFiles(fixture.sourcePath);
  const readDestination = () => fixture.readFiles(fixture.destinationPath);

  afterEach(() => fixture.dispose());

  describe.each([
    ['copy', 'within a volume', {}],
    ['move', 'within a volume', {}],
    ['move', 'across volumes', { destination: {} }],
  ])('%s %s', (mode, _scope, options) => {
    const getExpectedSource = (files) => (mode === 'copy' ? files : {});

    test('a nested tree arrives whole, with its hidden file and its empty directory', async () => {
      fixture = createFixture(TREE, options);
      fixture.writeFiles(`${fixture.sourcePath}/Trip/Empty`, {});
      const paths = fixture.listPaths(fixture.sourcePath);
      const result = await fixture.transferPaths(mode, ['Trip/']);
      expect(result).toMatchObject({ totalCount: 1, succeededCount: 1, failures: [] });
      expect(readDestination()).toEqual(TREE);
      expect(fixture.listPaths(fixture.destinationPath)).toEqual(paths);
      expect(fixture.listPaths(fixture.sourcePath)).toEqual(mode === 'copy' ? paths : []);
    });

    test('two a.jpg next to an existing A.JPG become a (2).jpg and a (3).jpg', async () => {
      fixture = createFixture({ 'x/a.jpg': 'x', 'y/a.jpg': 'y' }, options);
      fixture.writeFiles(fixture.destinationPath, { 'A.JPG': 'old' });
      await fixture.transferPaths(mode, ['x/a.jpg', 'y/a.jpg']);
      expect(readDestination()).toEqual({ 'A.JPG': 'old', 'a (2).jpg': 'x', 'a (3).jpg': 'y' });
    });

    test('a directory next to one of its name is numbered, not merged', async () => {
      fixture = createFixture({ 'v1.2/a': 'new' }, options);
      fixture.writeFiles(fixture.destinationPath, { 'v1.2/a': 'old' });
      await fixture.transferPaths(mode, ['v1.2/']);
      expect(readDestination()).toEqual({ 'v1.2/a': 'old', 'v1.2 (2)/a': 'new' });
    });

    test('unusual names arrive exactly', async () => {
      const files = Object.fromEntries(UNUSUAL_NAMES.map((name) => [name, name]));
      fixture = createFixture(files, options);
      await fixture.transferPaths(mode, UNUSUAL_NAMES);
      expect(readDestination()).toEqual(files);
      expect(readSource()).toEqual(getExpectedSource(files));
    });

    test('a link to a directory arrives as a link, and its target stays', async () => {
      fixture = createFixture({ 'Trip/a': 'a', 'Other/b': 'b' }, options);
      const targetPath = `${fixture.sourcePath}/Other`;
      fixture.addSymlink(`${fixture.sourcePath}/Trip/link`, targetPath);
      await fixture.transferPaths(mode, ['Trip/']);
      expect(readDestination()).toEqual({ 'Trip/a': 'a', 'Trip/link': targetPath });
      expect(fixture.readFiles(targetPath)).toEqual({ b: 'b' });
    });

    test('a directory selected with its descendants is handled once', async () => {
      fixture = createFixture(TREE, options);
      const result = await fixture.transferPaths(mode, [
        'Trip/Day 1/b.jpg',
        'Trip/',
        'Trip/Day 1/',
      ]);
      expect(result).toMatchObject({ totalCount: 1, succeededCount: 1 });
      expect(readDestination()).toEqual(TREE);
    });

    test.each(['Trip', 'Trip/Day 1'])('Trip into %s is refused with no write', async (target) => {
      fixture = createFixture(TREE, options);
      const paths = fixture.listPaths(fixture.sourcePath);
      const result = await fixture.transferPaths(
        mode,
        ['Trip/'],
        `${fixture.sourcePath}/${target}`,
      );
      expect(result.failures).toEqual([{ path: 'Source/Trip', reason: 'intoItself' }]);
      expect(fixture.listPaths(fixture.sourcePath)).toEqual(paths);
    });

    test('a missing file fails and leaves the index, and the next file goes on', async () => {
      fixture = createFixture({ b: 'b' }, options);
      const result = await fixture.transferPaths(mode, ['a', 'b']);
      expect(result).toMatchObject({ succeededCount: 1, failedCount: 1 });
      expect(result.failures).toEqual([{ path: 'Source/a', reason: 'missing' }]);
      expect(fixture.reports).toContain('removed a');
      expect(readDestination()).toEqual({ b: 'b' });
    });

    test('a file keeps its modification time', async () => {
      fixture = createFixture({ a: 'a' }, options);
      const statFile = (directoryPath) =>
        fixture.fileSource.statEntry({
          root: fixture.fileSource.getRoot(directoryPath),
          relativePath: 'a',
        });
      const original = await statFile(fixture.sourcePath);
      await new Promise((resolve) => setTimeout(resolve, 5));
      await fixture.transferPaths(mode, ['a']);
      expect(await statFile(fixture.destinationPath)).toEqual(original);
    });
  });

  test('a move into the current parent changes and reports nothing', async () => {
    fixture = createFixture({ 'x/a': 'a' });
    const result = await fixture.transferPaths('move', ['x/a'], `${fixture.sourcePath}/x`);
    expect(result).toMatchObject({ succeededCount: 1, unchangedCount: 1 });
    expect(readSource()).toEqual({ 'x/a': 'a' });
    expect(fixture.reports).toEqual([]);
  });

  test('a copy into the current parent makes a numbered duplicate', async () => {
    fixture = createFixture({ 'a.txt': 'a' });
    await fixture.transferPaths('copy', ['a.txt'], fixture.sourcePath);
    expect(readSource()).toEqual({ 'a.txt': 'a', 'a (2).txt': 'a' });
  });

  test.each(['b.txt', 'A.TXT', ...UNUSUAL_NAMES])('a.txt is renamed to %s', async (name) => {
    fixture = createFixture({ 'a.txt': 'a' });
    expect(await fixture.rename('a.txt', name)).toEqual({ type: 'renamed', name });
    expect(readSource()).toEqual({ [name]: 'a' });
    expect(fixture.reports).toEqual(['removed a.txt', `added ${name}`]);
  });

  test('a renamed directory keeps its contents', async () => {
    fixture = createFixture({ 'x/y/a': 'a' });
    await fixture.rename('x/', 'z');
    expect(readSource()).toEqual({ 'z/y/a': 'a' });
  });

  test.each(['b.txt', 'B.TXT'])('a rename to %s next to b.txt is refused', async (name) => {
    const files = { 'a.txt': 'a', 'b.txt': 'b' };
    fixture = createFixture(files);
    expect(await fixture.rename('a.txt', name)).toEqual({
      type: 'refused',
      problem: 'alreadyExists',
    });
    expect(readSource()).toEqual(files);
  });

  describe('permanent deletion', () => {
    function createFixtureWithoutTrash(files) {
      fixture = createFixture(files);
      if (fixture.trash) fixture.trash.supportsPath = () => false;
    }

    test('a tree and files with unusual names go, and their sibling stays', async () => {
      const files = Object.fromEntries(UNUSUAL_NAMES.map((name) => [name, name]));
      createFixtureWithoutTrash({ ...TREE, ...files, kept: 'kept' });
      const result = await fixture.remove(['Trip/', ...UNUSUAL_NAMES]);
      expect(result).toMatchObject({ succeededCount: 7, trashedCount: 0, failures: [] });
      expect(fixture.listPaths(fixture.sourcePath)).toEqual(['kept']);
    });

    test('links to a directory are deleted, and the directory keeps its file', async () => {
      createFixtureWithoutTrash({ 'Trip/a': 'a', 'Other/b': 'b' });
      fixture.addSymlink(`${fixture.sourcePath}/Trip/link`, `${fixture.sourcePath}/Other`);
      fixture.addSymlink(`${fixture.sourcePath}/link`, `${fixture.sourcePath}/Other`);
      await fixture.remove(['Trip/', 'link']);
      expect(readSource()).toEqual({ 'Other/b': 'b' });
    });

    test('a subdirectory replaced by a link after the confirmation is not entered', async () => {
      createFixtureWithoutTrash({ 'Trip/Raw/b': 'old', 'Other/b': 'b' });
      const plan = await fixture.createPlan(['Trip/']);
      await fixture.remove(['Trip/Raw/']);
      fixture.addSymlink(`${fixture.sourcePath}/Trip/Raw`, `${fixture.sourcePath}/Other`);
      const result = await fixture.executePlan(plan);
      expect(result.failures).toEqual([{ path: 'Source/Trip/Raw', reason: 'sourceChanged' }]);
      expect(readSource()['Other/b']).toBe('b');
    });

    test('a file that arrives after the confirmation stays, with its directory', async () => {
      createFixtureWithoutTrash(TREE);
      const plan = await fixture.createPlan(['Trip/']);
      fixture.writeFiles(fixture.sourcePath, { 'Trip/late': 'late' });
      const result = await fixture.executePlan(plan);
      expect(result.failures).toEqual([{ path: 'Source/Trip', reason: 'notEmpty' }]);
      expect(readSource()).toEqual({ 'Trip/late': 'late' });
    });
  });
});
