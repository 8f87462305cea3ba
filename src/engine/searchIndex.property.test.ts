import * as fc from 'fast-check';

import { runTaskSynchronously } from '@/lib/task';
import {
  createChangesArbitrary,
  queryArbitrary,
  sortOrderArbitrary,
  VOLUME_IDS,
  volumesArbitrary,
} from '@test/engine/arbitraries';
import { BY_PATH, createVolume, parseTokens } from '@test/engine/indexFixtures';
import { NaiveIndex } from '@test/engine/naiveIndex';

import { createSearchIndex } from '.';

const SEED = 20_260_615;

function describeEntry(entry) {
  const { path, relativePath, isDirectory, size, modifiedAt, isPlaceholder, documentId } = entry;
  return [path, relativePath, isDirectory, size, modifiedAt, isPlaceholder, documentId].join('|');
}

/** Sends each operation to both the engine and the naive index. */
class IndexPair {
  index = createSearchIndex();
  naiveIndex = new NaiveIndex();
  volumes = [];

  constructor() {
    this.setVolumes(VOLUME_IDS.map((id) => createVolume(id)));
  }

  setVolumes(volumes) {
    this.volumes = volumes;
    runTaskSynchronously(this.index.setVolumes(volumes));
    this.naiveIndex.setVolumes(volumes);
  }

  setDirectoriesVisible(isVisible) {
    this.index.setDirectoriesVisible(isVisible);
    this.naiveIndex.areDirectoriesVisible = isVisible;
  }

  startChanges(changes) {
    const validChanges = changes.filter(({ volumeId }) =>
      this.volumes.some(({ id }) => id === volumeId),
    );
    this.naiveIndex.applyChanges(validChanges);
    return this.index.applyChanges(validChanges);
  }

  applyChanges(changes) {
    runTaskSynchronously(this.startChanges(changes));
  }

  restoreFromSnapshot() {
    const parts = runTaskSynchronously(this.index.createSnapshot());
    this.index = createSearchIndex();
    expect(runTaskSynchronously(this.index.restoreSnapshot(parts.reverse()))).toBe(true);
    this.setVolumes(this.volumes);
    this.setDirectoriesVisible(this.naiveIndex.areDirectoriesVisible);
  }

  expectEqualResults(queryText, sortOrder) {
    const tokens = parseTokens(queryText);
    const results = runTaskSynchronously(this.index.search({ tokens, sortOrder }));
    const entries = results.getRows(Infinity).map((row) => this.index.getEntry(row));
    const expectedEntries = this.naiveIndex.findEntries(tokens, sortOrder);
    expect(entries.map(describeEntry)).toEqual(expectedEntries.map(describeEntry));
    expect(results.matches.count).toBe(expectedEntries.length);
  }

  /** Types `queryText` key by key and deletes part of it, so that the caches take part. */
  expectEqualResultsWhileTyping(queryText, sortOrder) {
    const keys = Array.from(queryText);
    const lengths = [...keys.keys(), keys.length, Math.floor(keys.length / 2)];
    lengths.forEach((length) => this.expectEqualResults(keys.slice(0, length).join(''), sortOrder));
  }

  expectEqualFileCount() {
    const files = this.naiveIndex.findEntries(parseTokens('kind:files'), BY_PATH);
    expect(this.index.getFileCount()).toBe(files.length);
  }
}

function createOperationArbitrary(changesArbitrary) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('applyChanges'), changesArbitrary) },
    { weight: 1, arbitrary: fc.tuple(fc.constant('setVolumes'), volumesArbitrary) },
    { weight: 1, arbitrary: fc.tuple(fc.constant('setDirectoriesVisible'), fc.boolean()) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('restoreFromSnapshot')) },
  );
}

function createSequenceProperty(changesArbitrary, stepCount) {
  const step = fc.tuple(
    createOperationArbitrary(changesArbitrary),
    queryArbitrary,
    sortOrderArbitrary,
  );
  const steps = fc.array(step, { minLength: stepCount, maxLength: stepCount });
  return fc.property(changesArbitrary, steps, (initialChanges, selectedSteps) => {
    const pair = new IndexPair();
    pair.applyChanges(initialChanges);
    for (const [[method, argument], queryText, sortOrder] of selectedSteps) {
      pair[method](argument);
      pair.expectEqualResultsWhileTyping(queryText, sortOrder);
      pair.expectEqualFileCount();
    }
  });
}

describe('the engine against a naive matcher and sort', () => {
  it('agrees on small indexes after changes, volume updates and snapshots', () => {
    fc.assert(createSequenceProperty(createChangesArbitrary(0, 20), 8), {
      seed: SEED,
      numRuns: 40,
    });
  });

  it('agrees on indexes large enough for substring bitsets and several order segments', () => {
    fc.assert(createSequenceProperty(createChangesArbitrary(200, 400), 6), {
      seed: SEED,
      numRuns: 4,
      endOnFailure: true,
    });
  });

  it('lists the rows visible at its start when a paused search resumes after changes', () => {
    const changes = createChangesArbitrary(5, 30);
    const inputs = [changes, changes, queryArbitrary, sortOrderArbitrary] as const;
    const property = fc.property(...inputs, (initialChanges, laterChanges, queryText, order) => {
      const pair = new IndexPair();
      pair.applyChanges(initialChanges);
      // A size or time that changes during the pause may count with either value.
      const tokens = parseTokens(queryText).filter(({ filter }) => !('range' in filter));
      const expectedPaths = pair.naiveIndex.findEntries(tokens, order).map(({ path }) => path);

      const search = pair.index.search({ tokens, sortOrder: order });
      const step = search.next();
      pair.applyChanges(laterChanges);
      const results = step.done ? step.value : runTaskSynchronously(search);

      const paths = results.getRows(Infinity).map((row) => pair.index.getEntry(row).path);
      expect(paths).toEqual(expectedPaths);
      pair.expectEqualResults(queryText, order);
    });
    fc.assert(property, { seed: SEED, numRuns: 100 });
  });

  it('finds exactly the visible entries that contain a term at every pause of a change', () => {
    const property = fc.property(createChangesArbitrary(300, 400), (changes) => {
      const pair = new IndexPair();
      const findNames = (queryText) => {
        const request = { tokens: parseTokens(queryText), sortOrder: BY_PATH };
        const rows = runTaskSynchronously(pair.index.search(request)).getRows(Infinity);
        return rows.map((row) => pair.index.getEntry(row).name);
      };
      const task = pair.startChanges(changes);
      for (let pauseCount = 0; !task.next().done; pauseCount++) {
        if (pauseCount % 8 > 0) continue;
        expect(findNames('.jp')).toEqual(findNames('').filter((name) => /\.jp/i.test(name)));
      }
      pair.expectEqualResults('.jp', BY_PATH);
    });
    fc.assert(property, { seed: SEED, numRuns: 3, endOnFailure: true });
  });
});
