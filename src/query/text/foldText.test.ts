import * as fc from 'fast-check';

import { foldText } from './foldText';

test.each([
  ['Report.PDF', 'report.pdf'],
  ['ПРИВЕТ', 'привет'],
  ['Große ẞ', 'grosse ss'],
  ['ΟΔΌΣ οδός', 'οδοσ οδοσ'],
  ['İIıi', 'iiii'],
  ['it’s', "it's"],
  ['2024–2025 — a‑b', '2024-2025 - a-b'],
  ['Ｒｅｐｏｒｔ１', 'report1'],
  ['ﾊﾞｽ', 'バス'],
  ['ﬁle Œuvre Æ', 'file oeuvre ae'],
  ['a\u00a0b\u202fc\nd', 'a b c d'],
  ['Łódź Øre Đà Nẵng', 'lodz ore da nang'],
  ['cafe\u0301', 'cafe'],
  ['ЙЁ', 'йё'],
  ['は\u3099', 'ば'],
  ['\u1112\u1161\u11ab', '한'],
  ['a／b℀', 'a／ba／c'],
  ['a\0b', 'a\ufffdb'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('no character of the BMP but the slash folds to a slash, U+0000 or nothing', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  expect(characters.filter((character) => /[/\0]|^$/.test(foldText(character)))).toEqual(['/']);
});

test('every character of the BMP folds like its decomposition', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const isConsistent = (text) => foldText(text) === foldText(text.normalize('NFD'));
  expect(characters.filter((character) => !isConsistent(character))).toEqual([]);
});

test('folding a folded text changes nothing', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aIİßẞςΐǰᾳŁйばﬁ’ \u0301\u0307🏖') });
  fc.assert(
    fc.property(texts, (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    { seed: 1 },
  );
});
