import { createNativeError } from '@test/native/fakeFileAccess';

import { toFileSourceError } from './nativeErrors';

test.each([
  ['EROFS', 'readOnly'],
  ['EFBIG', 'fileTooLarge'],
  ['ENAMETOOLONG', 'invalidName'],
  ['EPERM', 'accessDenied'],
  ['ERR_UNEXPECTED', 'ioError'],
])('the native code %s becomes %s', (nativeCode, code) => {
  expect(toFileSourceError(createNativeError(nativeCode), 'a.txt').code).toBe(code);
});

test('EPERM for a new name with a reserved character becomes invalidName', () => {
  expect(toFileSourceError(createNativeError('EPERM'), 'a?.txt').code).toBe('invalidName');
});

test('an error without a code becomes ioError and keeps its message', () => {
  expect(toFileSourceError(new Error('lost'))).toMatchObject({ code: 'ioError', message: 'lost' });
});
