import { getCursorAfterEdit } from './cursor';

test.each([
  ['rep', 'repo', 4],
  ['repo', 'rep', 3],
  ['ki pdf', 'kin pdf', 3],
  ['kin pdf', 'ki pdf', 2],
  ['aa', 'aaa', 3],
  ['report', '', 0],
])('after %p becomes %p the cursor is at %p', (previousText, text, expected) => {
  expect(getCursorAfterEdit(previousText, text)).toBe(expected);
});
