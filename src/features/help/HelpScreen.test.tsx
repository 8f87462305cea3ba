import { screen } from '@testing-library/react-native';

import { HELP_SECTIONS } from '@/query';
import { renderIndexedApp } from '@test/renderApp';
import { getQueryField, openTab, pressButton, waitForResults } from '@test/searchScreen';

async function renderHelp(files = {}) {
  const app = await renderIndexedApp(files);
  openTab('Help');
  return app;
}

test('every syntax topic expands to its description and examples', async () => {
  await renderHelp();

  for (const { title } of HELP_SECTIONS.slice(1)) pressButton(title);

  for (const { description, examples } of HELP_SECTIONS) {
    expect(screen.getByText(description)).toBeOnTheScreen();
    for (const { query } of examples) {
      expect(screen.getByLabelText(`Search for ${query}`)).toBeOnTheScreen();
    }
  }
});

test('an example tells a screen reader which names match and which do not', async () => {
  await renderHelp();

  expect(screen.getByLabelText('Search for repo')).toHaveAccessibilityValue({
    text: 'Finds Report.PDF, but not Receipt.pdf',
  });
});

test('a tap on an expanded topic collapses it', async () => {
  await renderHelp();

  pressButton('Words');

  expect(screen.getByRole('button', { name: 'Words' })).toBeCollapsed();
  expect(screen.queryByLabelText('Search for repo')).toBeNull();
});

test('a tap on the example *.pdf runs it on Search', async () => {
  await renderHelp({ 'lease.pdf': '', 'lease.txt': '' });

  pressButton('Wildcards');
  pressButton('Search for *.pdf');

  expect(getQueryField()).toHaveDisplayValue('*.pdf');
  await waitForResults(['Phone/lease.pdf']);
});

test('a guide topic expands to its text', async () => {
  await renderHelp();

  pressButton('Selecting several files');

  expect(screen.getByText(/Touch and hold a result/)).toBeOnTheScreen();
});

describe('the welcome opened from Help', () => {
  test.each(['Not now', 'Close welcome'])('returns to Help on "%s"', async (buttonName) => {
    await renderHelp();
    pressButton('Show the welcome again');

    pressButton(buttonName);

    expect(screen.queryByText(/Find any file/)).toBeNull();
    expect(screen.getByRole('tab', { name: 'Help' })).toBeSelected();
  });

  test('leads to Search once a directory is chosen', async () => {
    const { services } = await renderHelp({ 'a.txt': '' });
    services.fileSource.disk.writeFiles('/storage/emulated/0/Music', { 'b.mp3': '' });
    services.directoryPicker.queuePick('/storage/emulated/0/Music');
    pressButton('Show the welcome again');

    pressButton('Choose folder');

    expect(await screen.findByText('Type to search 2 files')).toBeOnTheScreen();
  });
});
