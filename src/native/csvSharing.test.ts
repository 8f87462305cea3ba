import { shareAsync } from 'expo-sharing';

import { shareCsvFile } from './csvSharing';

const mockBytesByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function createDirectory() {
    return { exists: mockBytesByUri.size > 0, create() {}, delete: () => mockBytesByUri.clear() };
  },
  File: function createFile(_directory, uri) {
    return {
      uri,
      create: () => mockBytesByUri.set(uri, []),
      open: () => ({ writeBytes: (bytes) => mockBytesByUri.get(uri).push(...bytes), close() {} }),
    };
  },
}));

const shareChunks = (fileName, chunks) =>
  shareCsvFile(fileName, async () => chunks.shift() ?? null);

test('chunks are written in order as UTF-8, the byte order mark included', async () => {
  await shareChunks('a.csv', ['\uFEFFa', 'é']);
  expect(mockBytesByUri.get('a.csv')).toEqual([0xef, 0xbb, 0xbf, 0x61, 0xc3, 0xa9]);
});

test('the file is shared as text/csv', async () => {
  await shareChunks('a.csv', []);
  const options = expect.objectContaining({ mimeType: 'text/csv' });
  expect(shareAsync).toHaveBeenLastCalledWith('a.csv', options);
});

test('a second export removes the first', async () => {
  await shareChunks('a.csv', []);
  await shareChunks('b.csv', []);
  expect([...mockBytesByUri.keys()]).toEqual(['b.csv']);
});
