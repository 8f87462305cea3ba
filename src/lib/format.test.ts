import { formatCount, formatDate, formatSize, formatTimeOrDate } from './format';

test.each([
  [null, '—'],
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KB'],
  [2.4 * 1024 ** 2, '2.4 MB'],
  [1024 ** 2 - 1, '1 MB'],
  [600 * 1024 ** 2, '600 MB'],
  [5000 * 1024 ** 4, '5000 TB'],
])('formatSize(%p) is %p', (byteCount, expected) => {
  expect(formatSize(byteCount)).toBe(expected);
});

test.each([
  [0, '0 files'],
  [1, '1 file'],
  [1234567, '1,234,567 files'],
])('formatCount(%p) is %p', (count, expected) => {
  expect(formatCount(count, 'file')).toBe(expected);
});

test('formatDate shows the unknown time as a dash', () => {
  expect(formatDate(0)).toBe('—');
});

const now = new Date(2025, 2, 12, 18, 0).getTime();

test('formatTimeOrDate shows the time of day for the same day', () => {
  expect(formatTimeOrDate(new Date(2025, 2, 12, 9, 5).getTime(), now)).toBe('09:05');
});

test('formatTimeOrDate shows the date for another day', () => {
  expect(formatTimeOrDate(new Date(2025, 2, 11, 23, 59).getTime(), now)).toBe('11 Mar 2025');
});
