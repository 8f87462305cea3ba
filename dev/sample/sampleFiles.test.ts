import { createLargePhoneFiles, createPhoneFiles } from './sampleFiles';

const NOW = Date.parse('2026-01-01T08:00:00Z');

test('one time gives the same sample phone twice', () => {
  expect(createPhoneFiles(NOW)).toEqual(createPhoneFiles(NOW));
});

test('no file of the sample phone is dated in the future', () => {
  expect(createPhoneFiles(NOW).filter((file) => file.modifiedAt > NOW)).toEqual([]);
});

test('the large phone has 200,000 distinct paths', () => {
  const paths = createLargePhoneFiles(NOW).map((file) => file.relativePath);
  expect(new Set(paths).size).toBe(200_000);
});
