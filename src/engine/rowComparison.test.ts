import { createIndexWith, createUpsert, findPaths } from '@test/engine/indexFixtures';

function sortPaths(changes, field, direction = 'asc') {
  return findPaths(createIndexWith(changes), '', { field, direction });
}

describe('sort orders', () => {
  it('sorts names without regard to case or accents, and digits by value', () => {
    const paths = sortPaths(['ch 10', 'd', 'Ch 2', 'çh 3', 'ch 1'], 'name');
    expect(paths).toEqual(['ch 1', 'Ch 2', 'çh 3', 'ch 10', 'd']);
  });

  it('sorts a directory, its descendants and then its next sibling by path', () => {
    const paths = sortPaths(['a b', 'a/z', 'a/b/c', 'a/', 'a.txt'], 'path');
    expect(paths).toEqual(['a', 'a/b/c', 'a/z', 'a b', 'a.txt']);
  });

  it('interleaves by path the children of directories that differ only in case', () => {
    expect(sortPaths(['Docs/b', 'docs/c', 'docs/a'], 'path')).toEqual([
      'docs/a',
      'Docs/b',
      'docs/c',
    ]);
  });

  it.each(['name', 'size', 'modified'])('breaks a tie in %s by path', (field) => {
    expect(sortPaths(['10/a', '2/a', '1/a'], field)).toEqual(['1/a', '2/a', '10/a']);
  });

  it.each(['name', 'path', 'size', 'modified'])('reverses ties too in descending %s', (field) => {
    const changes = ['b/a', 'a/A', 'a/a', 'a/01', 'a/1'];
    expect(sortPaths(changes, field, 'desc')).toEqual(sortPaths(changes, field).reverse());
  });

  it('sorts a directory and an unknown size before an empty file', () => {
    const changes = [createUpsert('a', { size: 0 }), createUpsert('b', { size: null }), 'c/'];
    expect(sortPaths(changes, 'size')).toEqual(['b', 'c', 'a']);
  });

  it('sorts an unknown time before a time earlier than 1970', () => {
    const changes = [createUpsert('a', { modifiedAt: -5 }), createUpsert('b', { modifiedAt: 0 })];
    expect(sortPaths(changes, 'modified')).toEqual(['b', 'a']);
  });

  it('moves an entry whose size is updated', () => {
    const changes = ['a', createUpsert('b', { size: 5 }), createUpsert('a', { size: 9 })];
    expect(sortPaths(changes, 'size')).toEqual(['b', 'a']);
  });
});
