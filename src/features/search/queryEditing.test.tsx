import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderIndexedApp } from '@test/renderApp';
import {
  getQueryField,
  getResultPaths,
  pressButton,
  typeKeys,
  typeQuery,
  waitForResults,
} from '@test/searchScreen';

const FILES = { 'clip.mp4': '', 'notes.txt': '', 'Tax papers/return.pdf': '' };

test('tapping a prefix and then a value runs that filter', async () => {
  await renderIndexedApp(FILES);
  pressButton('kind:');
  pressButton('videos');
  await waitForResults(['Phone/clip.mp4']);
});

test('a suggestion completes the token at the cursor and keeps the rest', async () => {
  await renderIndexedApp(FILES);
  typeQuery('kind:vi clip');
  fireEvent(getQueryField(), 'selectionChange', {
    nativeEvent: { selection: { start: 7, end: 7 } },
  });
  pressButton('videos');
  expect(getQueryField()).toHaveDisplayValue('kind:videos clip');
});

test('typing after a suggestion leaves the selection to the input method', async () => {
  await renderIndexedApp(FILES);
  pressButton('kind:');
  typeKeys('v');
  expect(getQueryField().props.selection).toBeUndefined();
});

test('a directory suggestion lists what lies below that directory', async () => {
  await renderIndexedApp(FILES);
  typeQuery('tax');
  fireEvent.press(await screen.findByRole('button', { name: 'Tax papers/' }));
  await waitForResults(['Phone/Tax papers/return.pdf']);
});

test('"Pick a date…" inserts the picked day', async () => {
  const { services } = await renderIndexedApp(FILES);
  typeQuery('modified:');
  pressButton('Pick a date…');
  act(() => services.views.openDatePicker.onClose(new Date(2026, 2, 8)));
  expect(getQueryField()).toHaveDisplayValue('modified:2026-03-08 ');
});

test('an invalid token shows a message that quotes it', async () => {
  await renderIndexedApp(FILES);
  typeQuery('notes size:>big');
  expect(screen.getByRole('alert')).toHaveTextContent(/size:>big/);
});

test('tapping the chip of an invalid token removes that token', async () => {
  await renderIndexedApp(FILES);
  typeQuery('size:>big notes');
  pressButton('Remove size:>big');
  expect(getQueryField()).toHaveDisplayValue('notes');
});

test('an invalid token disables the star', async () => {
  await renderIndexedApp(FILES);
  typeQuery('notes size:>big');
  expect(screen.getByRole('button', { name: 'Save search' })).toBeDisabled();
});

test('an incomplete filter alone shows the empty-query state', async () => {
  await renderIndexedApp(FILES);
  typeQuery('size:>');
  expect(screen.getByText('Type to search 3 files')).toBeOnTheScreen();
});

test('an invalid regex keeps the previous results when the other terms change', async () => {
  await renderIndexedApp(FILES);
  typeQuery('notes');
  fireEvent.changeText(getQueryField(), 'clip regex:(');
  expect(getResultPaths()).toEqual(['Phone/notes.txt']);
});

test('an invalid regex with no previous results lets the other terms apply', async () => {
  await renderIndexedApp(FILES);
  fireEvent.changeText(getQueryField(), 'clip regex:(');
  expect(getResultPaths()).toEqual(['Phone/clip.mp4']);
});

test('the clear button empties the field', async () => {
  await renderIndexedApp(FILES);
  typeQuery('notes');
  pressButton('Clear search');
  await waitFor(() => expect(getQueryField()).toHaveDisplayValue(''));
});
