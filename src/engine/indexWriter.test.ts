import { runTaskSynchronously } from '@/lib/task';
import {
  applyChanges,
  createEntry,
  createIndexWith,
  createRemoval,
  createUpsert,
  findPaths,
  searchIndex,
} from '@test/engine/indexFixtures';

function findRow(index, queryText) {
  return searchIndex(index, queryText).getRows(1)[0];
}

function listChildNames(index, directoryPath) {
  return runTaskSynchronously(index.listChildren('Phone', directoryPath)).map(({ name }) => name);
}

describe('applyChanges', () => {
  it('keeps the row of an updated entry', () => {
    const index = createIndexWith(['a.txt']);
    const row = findRow(index, 'a.txt');
    applyChanges(index, [createUpsert('a.txt', { size: 7 })]);
    expect(findRow(index, 'size:>6')).toBe(row);
  });

  it('gives a new row to an entry that is removed and added again', () => {
    const index = createIndexWith(['a.txt']);
    const row = findRow(index, 'a.txt');
    applyChanges(index, [createRemoval('a.txt'), 'a.txt']);
    expect(searchIndex(index, '').getRows(9)).toEqual([row + 1]);
  });

  it('still returns the entry of a removed row', () => {
    const index = createIndexWith(['Docs/a.txt']);
    const row = findRow(index, 'a.txt');
    applyChanges(index, [createRemoval('Docs')]);
    expect(index.getEntry(row).path).toBe('Phone/Docs/a.txt');
  });

  it('removes the descendants of a directory that has no entry of its own', () => {
    const index = createIndexWith(['a/b/c.txt', 'ab/d.txt', createRemoval('a')]);
    expect(findPaths(index, '')).toEqual(['ab/d.txt']);
  });

  it('keeps the children of a directory whose own entry arrives after them', () => {
    expect(findPaths(createIndexWith(['a/b.txt', 'a/']), '')).toEqual(['a', 'a/b.txt']);
  });

  it('drops the descendants of a directory that a file replaces', () => {
    const index = createIndexWith(['a/', 'a/b.txt', 'a']);
    expect(findPaths(index, 'kind:files')).toEqual(['a']);
  });

  it('ignores the removal of a name that is not indexed', () => {
    expect(createIndexWith(['a', createRemoval('A'), createRemoval('x/y')]).getFileCount()).toBe(1);
  });

  it('throws for a volume that was not added', () => {
    expect(() => createIndexWith([createUpsert('a', {}, 'Card')])).toThrow('volumeId Card');
  });

  it.each([
    ['a newline', 'a\nb'],
    ['quotes', `a"b'c`],
    ['an emoji', '🏖.jpg'],
    ['the text __proto__', '__proto__'],
    ['255 bytes', 'n'.repeat(255)],
    ['a full-width slash', 'a／b'],
    ['ligatures that fold to 1,500 characters', 'ﷺ'.repeat(85)],
  ])('indexes a directory and a file whose name has %s', (_description, name) => {
    const index = createIndexWith([`${name}/`, `${name}/${name}`, `${name}/zzz`]);
    expect(findPaths(index, '!zzz')).toEqual([name, `${name}/${name}`]);
  });

  it('finds and removes a file at depth 200', () => {
    const path = `${'d/'.repeat(200)}deep.txt`;
    const index = createIndexWith([path]);
    expect(findPaths(index, 'd/deep')).toEqual([path]);
    applyChanges(index, [createRemoval('d')]);
    expect(index.getFileCount()).toBe(0);
  });

  it('indexes a directory of 150,000 children, with a pause at least every 100 of them', () => {
    const upsertedEntries = Array.from({ length: 150_000 }, (_, n) => createEntry(`${n}.jpg`));
    const index = createIndexWith([]);
    const change = { volumeId: 'Phone', directoryPath: 'DCIM', upsertedEntries, removedNames: [] };
    expect([...index.applyChanges([change])].length).toBeGreaterThan(1500);
    expect(findPaths(index, '14999?.jpg 99.')).toEqual(['DCIM/149999.jpg']);
    expect(listChildNames(index, 'DCIM')).toHaveLength(150_000);
  });
});

describe('listChildren', () => {
  it('lists the present children, hidden directories included', () => {
    const index = createIndexWith(['a/x', 'b/y', 'a/sub/', 'a/sub/z', 'a/w', createRemoval('a/x')]);
    index.setDirectoriesVisible(false);
    expect(listChildNames(index, 'a')).toEqual(['sub', 'w']);
  });

  it('lists nothing for an unknown directory', () => {
    expect(listChildNames(createIndexWith(['a/x']), 'b/c')).toEqual([]);
  });
});
