import * as fc from 'fast-check';

import { getParentPath } from '@/lib/path';
import { getCanonicalPath } from '@/model/fileLocation';

import { restartIndexer, stopIndexers } from '../indexingFixture';
import { formatEntries, getEntryKey, listExpectedEntries } from './expectedEntries';
import { ModelDevice } from './modelDevice';
import { sequenceArbitrary } from './steps';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 500;

// With the clock stopped no time slice runs out, so a seed alone decides how the work interleaves.
beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(0));

async function advanceTicks(tickCount) {
  for (let tick = 0; tick < tickCount; tick++) await null;
}

/**
 * Watches for entries that the index drops although they have been on disk, and within the rules,
 * ever since a clean sync stored them.
 */
class RetentionCheck {
  retainedKeys = new Set();

  recordCleanSync(indexer) {
    this.retainedKeys = new Set(listExpectedEntries(indexer).map(getEntryKey));
  }

  async assertRetained(indexer) {
    const expectedKeys = new Set(listExpectedEntries(indexer).map(getEntryKey));
    this.retainedKeys = new Set([...this.retainedKeys].filter((key) => expectedKeys.has(key)));
    const storedEntries = await indexer.listStoredEntries();
    const storedKeys = new Set(storedEntries.map(getEntryKey));
    expect([...this.retainedKeys].filter((key) => !storedKeys.has(key))).toEqual([]);

    const orphans = storedEntries.filter((entry) => {
      const parent = {
        ...entry,
        relativePath: getParentPath(entry.relativePath),
        isDirectory: true,
      };
      return parent.relativePath !== '' && !storedKeys.has(getEntryKey(parent));
    });
    expect(orphans).toEqual([]);
  }
}

async function assertAgreement(indexer) {
  const expectedLines = formatEntries(listExpectedEntries(indexer));
  expect(formatEntries(indexer.listEntries())).toEqual(expectedLines);
  expect(formatEntries(await indexer.listStoredEntries())).toEqual(expectedLines);
  const paths = indexer.listEntries().map(getCanonicalPath);
  expect(new Set(paths).size).toBe(paths.length);
}

async function runSequence({ hasDocumentIds, initialFiles, steps }) {
  const device = new ModelDevice(hasDocumentIds);
  initialFiles.forEach((path) => device.forceFile(path));
  await device.indexer.manager.start();
  await device.indexer.indexDirectory('/home');
  const retention = new RetentionCheck();
  retention.recordCleanSync(device.indexer);

  for (const { step, tickCount } of steps) {
    await device.runStep(step);
    await advanceTicks(tickCount);
    await retention.assertRetained(device.indexer);
  }

  device.clearFaults();
  await device.indexer.manager.syncVolumes();
  expect(device.indexer.getStatus().problem).toBeNull();
  await assertAgreement(device.indexer);

  const restarted = await restartIndexer(device.indexer);
  await restarted.manager.syncVolumes();
  await assertAgreement(restarted);
}

test(
  'random changes and faults drop no entry, and one clean sync makes memory, SQLite and disk agree',
  () =>
    fc.assert(
      fc.asyncProperty(sequenceArbitrary, (sequence) =>
        runSequence(sequence).finally(stopIndexers),
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  TIMEOUT_MS,
);
