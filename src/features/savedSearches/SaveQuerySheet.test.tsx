import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderIndexedApp } from '@test/renderApp';
import { openTab, pressButton, typeQuery } from '@test/searchScreen';

async function openSaveSheet(queryText = 'kind:videos size:>500mb') {
  const app = await renderIndexedApp({ 'a.txt': '' });
  typeQuery(queryText);
  pressButton('Save search');
  const nameField = await screen.findByLabelText('Name');
  const getSavedSearches = () => app.container.savedSearches.getState().savedSearches;
  return { ...app, nameField, getSavedSearches };
}

test('the name field starts with a description of the query', async () => {
  const { nameField } = await openSaveSheet();

  expect(nameField).toHaveDisplayValue('Videos over 500mb');
});

test('the return key saves the trimmed name with the query and the sort order', async () => {
  const { nameField, getSavedSearches } = await openSaveSheet('tax ');

  fireEvent.changeText(nameField, '  Taxes ');
  fireEvent(nameField, 'submitEditing');
  await screen.findByText('Saved “Taxes”');

  expect(getSavedSearches()).toMatchObject([
    { name: 'Taxes', query: 'tax', sortOrder: { field: 'modified', direction: 'desc' } },
  ]);
});

test.each([
  ['only spaces', 'Enter a name', '   '],
  ['61 characters', 'Use 60 characters or fewer', 'a'.repeat(61)],
])('a name of %s is refused with "%s"', async (_, expectedMessage, name) => {
  const { nameField, getSavedSearches } = await openSaveSheet();

  fireEvent.changeText(nameField, name);
  pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSavedSearches()).toEqual([]);
});

test('submitting twice before the write ends saves one search', async () => {
  const { nameField, getSavedSearches } = await openSaveSheet();

  fireEvent(nameField, 'submitEditing');
  fireEvent(nameField, 'submitEditing');
  await screen.findByText(/^Saved “/);

  expect(getSavedSearches()).toHaveLength(1);
});

test('a failed write shows an error and keeps the name for another try', async () => {
  const { services, nameField } = await openSaveSheet();
  fireEvent.changeText(nameField, 'Big videos');

  services.databases.isDiskFull = true;
  pressButton('Save');
  await screen.findByText(/Couldn’t save/);
  services.databases.isDiskFull = false;
  pressButton('Save');

  expect(await screen.findByText('Saved “Big videos”')).toBeOnTheScreen();
});

test('a saved search is listed after a restart', async () => {
  const { services } = await openSaveSheet();
  pressButton('Save');
  await screen.findByText(/^Saved “/);

  await renderApp(services);
  openTab('Saved');

  expect(await screen.findByRole('button', { name: 'Videos over 500mb' })).toBeOnTheScreen();
});
