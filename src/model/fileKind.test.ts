import { getExtension, getFileKind } from './fileKind';

test.each([
  ['Report.PDF', 'pdf'],
  ['backup.tar.gz', 'gz'],
  ['README', ''],
  ['.env', ''],
  ['.config.json', 'json'],
  ['draft.', ''],
])('getExtension(%p) is %p', (name, expected) => {
  expect(getExtension(name)).toBe(expected);
});

test.each([
  ['a.HEIC', 'image'],
  ['a.dng', 'image'],
  ['a.webp', 'image'],
  ['a.3gp', 'video'],
  ['a.MOV', 'video'],
  ['a.opus', 'audio'],
  ['a.m4a', 'audio'],
  ['a.xlsx', 'document'],
  ['a.odt', 'document'],
  ['a.epub', 'document'],
  ['a.tar.gz', 'archive'],
  ['a.apk', 'app'],
  ['a.ts', 'other'],
  ['jpg', 'other'],
  ['a.constructor', 'other'],
  ['a.__proto__', 'other'],
])('the file %p has the kind %p', (name, expected) => {
  expect(getFileKind(name, false)).toBe(expected);
});

test('a directory named like an image has the kind directory', () => {
  expect(getFileKind('a.jpg', true)).toBe('directory');
});
