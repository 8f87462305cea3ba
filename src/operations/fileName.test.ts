import * as fc from 'fast-check';

import { createNumberedName, findNameProblem, getByteCount, getConflictKey } from './fileName';

describe('createNumberedName', () => {
  test.each([
    ['a.jpg', 'a (2).jpg'],
    ['archive.tar.gz', 'archive (2).tar.gz'],
    ['.env', '.env (2)'],
    ['.eslintrc.json', '.eslintrc (2).json'],
    ['Film (2024).mp4', 'Film (2024) (2).mp4'],
    ['README', 'README (2)'],
    ['notes.v2.txt', 'notes.v2 (2).txt'],
    ['No. 5 draft', 'No. 5 draft (2)'],
  ])('the file %s becomes %s', (name, expected) => {
    expect(createNumberedName(name, false, 2)).toBe(expected);
  });

  test('the directory v1.2 becomes v1.2 (2)', () => {
    expect(createNumberedName('v1.2', true, 2)).toBe('v1.2 (2)');
  });

  test('a name of 252 bytes loses whole emoji from its stem to fit 255 bytes', () => {
    expect(createNumberedName(`${'🏖'.repeat(62)}.jpg`, false, 2)).toBe(`${'🏖'.repeat(61)} (2).jpg`);
  });

  test('any name gives at most 255 bytes of well-formed text with the number in it', () => {
    const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 200, size: 'max' });
    const property = fc.property(names, fc.boolean(), (name, isDirectory) => {
      const numberedName = createNumberedName(name, isDirectory, 12);
      expect(getByteCount(numberedName)).toBe(Buffer.byteLength(numberedName));
      expect(Buffer.byteLength(numberedName)).toBeLessThanOrEqual(255);
      expect(Buffer.from(numberedName).toString()).toBe(numberedName);
      expect(numberedName).toContain(' (12)');
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getConflictKey', () => {
  test.each([
    ['Report.PDF', 'report.pdf'],
    ['caf\u00e9', 'CAFE\u0301'],
    ['ΟΔΟΣ', 'οδοσ'],
  ])('%s conflicts with %s', (first, second) => {
    expect(getConflictKey(first)).toBe(getConflictKey(second));
  });

  test('café does not conflict with cafe', () => {
    expect(getConflictKey('café')).not.toBe(getConflictKey('cafe'));
  });
});

describe('findNameProblem', () => {
  test.each([
    ['', 'empty'],
    ['a/b', 'illegalCharacter'],
    ['a\0b', 'illegalCharacter'],
    ['a\nb', 'illegalCharacter'],
    ['.', 'reserved'],
    ['..', 'reserved'],
    ['.trashed-1-a.jpg', 'reserved'],
    ['.Pending-1-a.jpg', 'reserved'],
    ['.filespot-partial-a', 'reserved'],
    ['.a.pdf.icloud', 'reserved'],
    ['a+b %20 #1?.txt', null],
    ['.env', null],
  ])('%j gives %s', (name, expected) => {
    expect(findNameProblem(name)).toBe(expected);
  });

  test('255 bytes pass, and 128 two-byte letters are too long', () => {
    expect(findNameProblem('a'.repeat(255))).toBeNull();
    expect(findNameProblem('é'.repeat(128))).toBe('tooLong');
  });
});
