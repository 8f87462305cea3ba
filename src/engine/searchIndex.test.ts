import { runTaskSynchronously } from '@/lib/task';
import {
  applyChanges,
  BY_PATH,
  createIndexWith,
  createRemoval,
  createUpsert,
  createVolume,
  findPaths,
  NOW,
  parseTokens,
  searchIndex,
} from '@test/engine/indexFixtures';

import { EMPTY_ROW_SET } from '.';

function createIndexWithCard(overrides) {
  const index = createIndexWith(['phone.txt']);
  runTaskSynchronously(index.setVolumes([createVolume('Phone'), createVolume('Card')]));
  applyChanges(index, [createUpsert('card.txt', {}, 'Card')]);
  runTaskSynchronously(index.setVolumes([createVolume('Phone'), createVolume('Card', overrides)]));
  return index;
}

describe('getEntry', () => {
  it('returns every field of a placeholder in a subdirectory', () => {
    const fields = { size: null, isPlaceholder: true, documentId: 'id:7' };
    expect(createIndexWith([createUpsert('Docs/Tax/A.PDF', fields)]).getEntry(0)).toEqual({
      ...fields,
      name: 'A.PDF',
      isDirectory: false,
      modifiedAt: NOW,
      kind: 'document',
      volumeId: 'Phone',
      root: createVolume('Phone').root,
      relativePath: 'Docs/Tax/A.PDF',
      parentPath: 'Phone/Docs/Tax',
      path: 'Phone/Docs/Tax/A.PDF',
      isStale: false,
    });
  });

  it('throws for a row that was never given out', () => {
    expect(() => createIndexWith(['a']).getEntry(1)).toThrow(RangeError);
  });
});

describe('volumes', () => {
  it('neither finds nor counts the entries of a hidden volume', () => {
    const index = createIndexWithCard({ visibility: 'hidden' });
    expect(findPaths(index, '!zzz')).toEqual(['phone.txt']);
    expect(index.getFileCount()).toBe(1);
  });

  it('counts the files and matches of a hidden volume that is asked for by id', () => {
    const index = createIndexWithCard({ visibility: 'hidden' });
    expect(index.getFileCount('Card')).toBe(1);
    expect(runTaskSynchronously(index.countVolumeMatches(parseTokens('txt'), 'Card'))).toBe(1);
  });

  it('marks the entries of a stale volume', () => {
    expect(createIndexWithCard({ visibility: 'stale' }).getEntry(1).isStale).toBe(true);
  });

  it('matches and sorts by the new display name of a renamed volume, with the same rows', () => {
    const index = createIndexWithCard({ displayName: 'USB' });
    expect(searchIndex(index, 'usb/').getRows(9)).toEqual([1]);
    expect(findPaths(index, '')).toEqual(['phone.txt', 'card.txt']);
  });

  it('has no entries on a volume that was left out and added again', () => {
    const index = createIndexWith(['a']);
    runTaskSynchronously(index.setVolumes([]));
    runTaskSynchronously(index.setVolumes([createVolume('Phone')]));
    expect(findPaths(index, '')).toEqual([]);
  });

  it('finds the files of a directory while directories are not visible', () => {
    const index = createIndexWith(['a/', 'a/a.txt']);
    index.setDirectoriesVisible(false);
    expect(findPaths(index, 'a')).toEqual(['a/a.txt']);
  });
});

describe('row sets', () => {
  it('toggles a row without changing the original set', () => {
    const selection = EMPTY_ROW_SET.toggleRow(40);
    expect([selection.count, selection.hasRow(40)]).toEqual([1, true]);
    expect([EMPTY_ROW_SET.count, EMPTY_ROW_SET.hasRow(40)]).toEqual([0, false]);
    expect(selection.toggleRow(40).count).toBe(0);
  });

  it('sums the known sizes only', () => {
    const changes = [createUpsert('a', { size: 2 ** 40 }), createUpsert('b', { size: null }), 'c/'];
    const index = createIndexWith([...changes, 'd']);
    expect(runTaskSynchronously(index.sumSizes(searchIndex(index, '').matches))).toBe(2 ** 40 + 1);
  });

  it('lists a selection in sort order', () => {
    const index = createIndexWith(['c', 'b', 'a']);
    const selection = EMPTY_ROW_SET.toggleRow(0).toggleRow(2);
    expect(runTaskSynchronously(index.listRows(selection, BY_PATH))).toEqual([2, 0]);
  });

  it('drops a removed row from a selection', () => {
    const index = createIndexWith(['a', 'b']);
    const { matches } = searchIndex(index, '');
    applyChanges(index, [createRemoval('a')]);
    const retainedRows = index.retainVisibleRows(matches);
    expect([retainedRows.count, retainedRows.hasRow(1)]).toEqual([1, true]);
  });

  it('returns the same selection when all its rows are visible', () => {
    const selection = EMPTY_ROW_SET.toggleRow(0);
    expect(createIndexWith(['a']).retainVisibleRows(selection)).toBe(selection);
  });
});

describe('getView', () => {
  it('has another version after a change, and keeps its own rows', () => {
    const index = createIndexWith(['a']);
    const view = index.getView();
    applyChanges(index, ['b']);
    expect(index.getView().version).not.toBe(view.version);
    expect([...runTaskSynchronously(view.listVisibleRows())]).toEqual([0]);
  });
});
