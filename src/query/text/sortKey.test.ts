import * as fc from 'fast-check';

import { createSortKey } from './sortKey';

test.each([
  ['ch 2', 'Ch 10'],
  ['apple', 'Banana'],
  ['école', 'fable'],
  ['v1.9', 'v1.10'],
  ['0', '1'],
  ['007', '10'],
  ['99999999', '100000000'],
  ['9 lives', 'a'],
  ['a', 'a1'],
])('%p sorts before %p', (first, second) => {
  expect(createSortKey(first) < createSortKey(second)).toBe(true);
});

test('names that differ in case, accents and leading zeros have one key', () => {
  expect(createSortKey('CAFÉ 007')).toBe(createSortKey('cafe 7'));
});

test('digit runs of up to 250 digits sort by value', () => {
  const digitRuns = fc.string({
    unit: fc.constantFrom(...'0123456789'),
    minLength: 1,
    maxLength: 250,
    size: 'max',
  });
  fc.assert(
    fc.property(digitRuns, digitRuns, (first, second) => {
      const isBefore = createSortKey(`a${first}b`) < createSortKey(`a${second}b`);
      expect(isBefore).toBe(BigInt(first) < BigInt(second));
    }),
    { seed: 2, numRuns: 500 },
  );
});
