import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryFileSource } from '@test/fakes/inMemoryFileSource';
import { FAT32_OPTIONS } from '@test/fakes/memoryVolume';
import { renderActionSheet } from '@test/fileActionsScreen';
import { ROOT_PATH } from '@test/renderApp';
import { pressButton, waitForResults } from '@test/searchScreen';

const FILES = { 'report.pdf': 'report', 'other.pdf': 'other' };

async function renderRenamePrompt() {
  const fileSource = new InMemoryFileSource({ volume: FAT32_OPTIONS });
  const app = await renderActionSheet(FILES, 'Phone/report.pdf', { fileSource });
  pressButton('Rename');
  await screen.findByLabelText('Name');
  return app;
}

function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  pressButton('Rename');
}

test('the field starts with the name, selected up to its extension', async () => {
  await renderRenamePrompt();
  expect(screen.getByLabelText('Name').props).toMatchObject({
    value: 'report.pdf',
    selection: { start: 0, end: 6 },
  });
});

test.each(['Tax 2025.pdf', 'Report.PDF'])('%s shows on the disk and in results', async (name) => {
  const { disk } = await renderRenamePrompt();
  submitName(name);
  await screen.findByText(`Renamed to ${name}`);
  await waitForResults([`Phone/${name}`, 'Phone/other.pdf']);
  expect(disk.readFiles(ROOT_PATH)).toEqual({ [name]: 'report', 'other.pdf': 'other' });
});

test.each([
  [' ', /Enter a name/],
  ['OTHER.pdf', /already has that name/],
  ['a/b.pdf', /can’t contain \//],
  ['why?.pdf', /doesn’t accept that name/],
])('%j is refused under the field, which keeps the text', async (name, message) => {
  const { disk } = await renderRenamePrompt();
  submitName(name);
  await screen.findByText(message);
  expect(screen.getByLabelText('Name').props.value).toBe(name);
  expect(disk.readFiles(ROOT_PATH)).toEqual(FILES);
});

test('a read-only volume is explained under the field', async () => {
  const { disk } = await renderRenamePrompt();
  disk.getVolume(ROOT_PATH).isReadOnly = true;
  submitName('new.pdf');
  await screen.findByText('Couldn’t rename it. The location is read-only.');
  expect(screen.getByLabelText('Name').props.value).toBe('new.pdf');
});
