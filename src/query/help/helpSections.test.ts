import { createIndexWith, createUpsert } from '@test/engine/indexFixtures';

import { runTaskSynchronously } from '@/lib/task';

import { parseQueryText } from '../parser';
import { HELP_SECTIONS } from './helpSections';

const examples = HELP_SECTIONS.flatMap((section) => section.examples);

function createSampleUpsert({ path, isDirectory, size, getModifiedAt }, now) {
  const modifiedAt = getModifiedAt(now);
  return isDirectory ? createUpsert(`${path}/`) : createUpsert(path, { size, modifiedAt });
}

describe.each(['2027-02-01T00:00', '2028-12-31T23:59'])('at %s', (localTime) => {
  const now = new Date(localTime).getTime();

  test.each(examples)('$query finds its matches and no other sample', (example) => {
    const samples = [...example.matches, ...example.nonMatches];
    const index = createIndexWith(samples.map((sample) => createSampleUpsert(sample, now)));
    const { tokens } = parseQueryText(example.query, now);
    const sortOrder = { field: 'path', direction: 'asc' };
    const rows = runTaskSynchronously(index.search({ tokens, sortOrder })).getRows(Infinity);
    expect(rows.map((row) => index.getEntry(row).relativePath).sort()).toEqual(
      example.matches.map(({ path }) => path).sort(),
    );
  });
});
