import { createSearchIndex } from '@/engine';
import { runTaskSynchronously } from '@/lib/task';
import {
  applyChanges,
  createIndexWith,
  createRemoval,
  createVolume,
  findPaths,
} from '@test/engine/indexFixtures';

const PATHS = ['Docs/', 'Docs/отчёт 🏖.pdf', 'Docs/a\n"b".txt', 'notes.txt'];

function createParts(changes = PATHS) {
  return runTaskSynchronously(createIndexWith(changes).createSnapshot());
}

function restoreIndex(parts) {
  const index = createSearchIndex();
  const isRestored = runTaskSynchronously(index.restoreSnapshot(parts));
  runTaskSynchronously(index.setVolumes([createVolume('Phone')]));
  return { index, isRestored };
}

function flipLastBit(data) {
  if (typeof data === 'string') return `${data.slice(0, -1)}#`;
  return data.map((byte, position) => (position === data.length - 1 ? byte ^ 1 : byte));
}

describe('snapshots', () => {
  it('restores an index without entries', () => {
    const { index, isRestored } = restoreIndex(createParts([]));
    expect([isRestored, findPaths(index, '')]).toEqual([true, []]);
  });

  it('restores an index whose columns span several parts, and accepts changes afterwards', () => {
    const paths = Array.from({ length: 40_000 }, (_, number) => `${number % 1500}/${number}.jpg`);
    const { index } = restoreIndex(createParts([...paths, createRemoval('0')]));
    applyChanges(index, ['999/39999 copy.jpg']);
    expect(findPaths(index, '39999')).toEqual(['999/39999 copy.jpg', '999/39999.jpg']);
    expect(index.getFileCount()).toBe(40_000 - 27 + 1);
  });

  it('holds neither the name, the extension nor the directory of a removed entry', () => {
    const parts = createParts([...PATHS, 'secret/secret.secret', createRemoval('secret')]);
    expect(parts.filter(({ data }) => String(data).includes('secret'))).toEqual([]);
  });

  it('hides the restored entries until the volumes are set', () => {
    const index = createSearchIndex();
    runTaskSynchronously(index.restoreSnapshot(createParts()));
    expect(findPaths(index, '')).toEqual([]);
  });

  it('throws when the index already has entries', () => {
    const task = createIndexWith(['a']).restoreSnapshot(createParts());
    expect(() => runTaskSynchronously(task)).toThrow('needs an empty index');
  });

  it.each([
    ['missing', () => []],
    ['truncated', (part) => [{ ...part, data: part.data.slice(0, -1) }]],
    ['altered', (part) => [{ ...part, data: flipLastBit(part.data) }]],
  ])('returns false and stays empty when any one part is %s', (_damage, damagePart) => {
    const parts = createParts();
    for (const damagedPart of parts) {
      const damagedParts = parts.flatMap((part) =>
        part === damagedPart ? damagePart(part) : part,
      );
      const { index, isRestored } = restoreIndex(damagedParts);
      expect([damagedPart.key, isRestored, index.getFileCount()]).toEqual([
        damagedPart.key,
        false,
        0,
      ]);
    }
  });

  it('returns false for another format version', () => {
    const [manifest, ...parts] = createParts();
    const data = JSON.stringify({ ...JSON.parse(manifest.data), formatVersion: 0 });
    expect(restoreIndex([{ ...manifest, data }, ...parts]).isRestored).toBe(false);
  });
});
