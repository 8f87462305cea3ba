import * as fc from 'fast-check';

import { createIndexWith, findPaths } from '@test/engine/indexFixtures';

const createStrings = (characters) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 6 });

test('a wildcard term finds what the equivalent anchored RegExp finds', () => {
  const nameLists = fc.uniqueArray(createStrings('abé🌋'), { minLength: 20, maxLength: 40 });
  const globs = createStrings('ab🌋e**??').filter((glob) => /[*?]/.test(glob));
  fc.assert(
    fc.property(nameLists, globs, (names, glob) => {
      const source = glob.replaceAll('?', '.').replaceAll('*', '.*').replaceAll('e', '[eé]');
      const expected = names.filter((name) => new RegExp(`^${source}$`, 'u').test(name));
      expect(findPaths(createIndexWith(names), glob).sort()).toEqual(expected.sort());
    }),
    { seed: 3, numRuns: 400 },
  );
});
