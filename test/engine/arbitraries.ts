import * as fc from 'fast-check';

import type { IndexVolume } from '@/engine';
import type { DirectoryChange, IndexedEntry } from '@/model/fileEntry';
import { SORT_FIELDS, type SortOrder } from '@/model/sortOrder';

import { createVolume, NOW } from './indexFixtures';

const DAY_MS = 86_400_000;
export const VOLUME_IDS = ['first', 'second', 'third'];

/** Few, so that names collide, differ only in case or accent, and contain each other. */
const NAME_PARTS = 'a A ab b img_ IMG_ 1 02 2 10 . - é e ß ss я 🏖 ／ __proto__'.split(' ');
const EXTENSIONS = ['', '', '.jpg', '.JPG', '.pdf', '.mp4'];
const DIRECTORY_NAMES = ['a', 'A', 'a b', 'ab', '2', '10', 'é'];
const FILTERS = (
  'kind:images kind:folders kind:files kind:videos,documents ext:jpg ext:pdf,mp4 ext:none ' +
  'size:>1 size:<2kb size:>=0 size:1b..1kb modified:today modified:7d modified:<2026-06-14 ' +
  'modified:>2020 regex:^a.*\\d regex:b$ regex:[aя]\\. regex:img_\\d+ regex:a/b'
).split(' ');

function joinParts(parts: string[], maxLength: number): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...parts), { minLength: 1, maxLength })
    .map((selectedParts) => selectedParts.join(''));
}

const nameArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom(...DIRECTORY_NAMES) },
  {
    weight: 5,
    arbitrary: fc
      .tuple(joinParts([...NAME_PARTS, ' ', '\n'], 4), fc.constantFrom(...EXTENSIONS))
      .map(([stem, extension]) => stem + extension),
  },
);

const entryArbitrary: fc.Arbitrary<IndexedEntry> = fc
  .record({
    name: nameArbitrary,
    isDirectory: fc.constantFrom(false, false, false, true),
    size: fc.constantFrom(null, 0, 1, 2, 1024, 2048, 2 ** 40),
    modifiedAt: fc.constantFrom(0, -DAY_MS, NOW, NOW - 1, NOW - 3 * DAY_MS, NOW + 400 * DAY_MS),
    isPlaceholder: fc.constantFrom(false, false, true),
    documentId: fc.constantFrom(undefined, undefined, 'document:1'),
  })
  .map((entry) => (entry.isDirectory ? { ...entry, size: null } : entry));

export function createChangesArbitrary(
  minEntryCount: number,
  maxEntryCount: number,
): fc.Arbitrary<DirectoryChange[]> {
  const change = fc.record({
    volumeId: fc.constantFrom(...VOLUME_IDS),
    directoryPath: fc
      .array(fc.constantFrom(...DIRECTORY_NAMES), { maxLength: 2 })
      .map((names) => names.join('/')),
    upsertedEntries: fc.array(entryArbitrary, {
      minLength: minEntryCount,
      maxLength: maxEntryCount,
      size: 'max',
    }),
    removedNames: fc.array(nameArbitrary, { maxLength: 4 }),
  });
  return fc.array(change, { minLength: 1, maxLength: 5 });
}

/** Display names are unique, and their order among the volumes varies. */
export const volumesArbitrary: fc.Arbitrary<IndexVolume[]> = fc
  .tuple(
    fc.shuffledSubarray(['a', 'A', 'Phone', 'Card 2'], { minLength: 3 }),
    fc.array(fc.constantFrom('visible', 'visible', 'stale', 'hidden', null), { minLength: 3 }),
  )
  .map(([displayNames, visibilities]) =>
    VOLUME_IDS.flatMap((id, index) => {
      const visibility = visibilities[index]!;
      return visibility ? createVolume(id, { displayName: displayNames[index]!, visibility }) : [];
    }),
  );

const tokenArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '', '!'),
    fc.oneof(
      joinParts([...NAME_PARTS, '.jpg', 'jp'], 3),
      joinParts([...NAME_PARTS, '.jpg', '*', '*', '*', '?', '?', '/', '/', '|'], 4),
      fc.constantFrom(...FILTERS),
    ),
  )
  .map(([negation, token]) => negation + token);

export const queryArbitrary = fc
  .array(tokenArbitrary, { maxLength: 3 })
  .map((tokens) => tokens.join(' '));

export const sortOrderArbitrary: fc.Arbitrary<SortOrder> = fc.record({
  field: fc.constantFrom(...SORT_FIELDS),
  direction: fc.constantFrom('asc', 'desc'),
});
