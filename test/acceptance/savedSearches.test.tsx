import { fireEvent, screen } from '@testing-library/react-native';

import { renderIndexedApp } from '@test/renderApp';
import { getQueryField, openTab, pressButton, typeQuery, waitForResults } from '@test/searchScreen';

const NOW = new Date(2026, 2, 12, 14, 32).getTime();
const LAST_YEAR = new Date(2025, 2, 12).getTime();

test('check 8: modified:today saved as "Today" restores the same query and results', async () => {
  await renderIndexedApp(
    { 'new.txt': { modifiedAt: NOW }, 'old.txt': { modifiedAt: LAST_YEAR } },
    { now: NOW },
  );
  typeQuery('modified:today');
  await waitForResults(['Phone/new.txt']);

  pressButton('Save search');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Today');
  pressButton('Save');
  await screen.findByText('Saved “Today”');
  typeQuery('old');
  await waitForResults(['Phone/old.txt']);
  openTab('Saved');
  pressButton('Today');

  expect(getQueryField()).toHaveDisplayValue('modified:today');
  await waitForResults(['Phone/new.txt']);
});
