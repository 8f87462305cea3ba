import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderIndexedApp } from '@test/renderApp';
import { getQueryField, getResultPaths, openTab, pressButton } from '@test/searchScreen';

const LARGEST_FIRST = { field: 'size', direction: 'desc' };
const FILES = { 'a.txt': { size: 1 }, 'b.txt': { size: 3 }, 'c.txt': { size: 2 } };

async function renderSavedSearches(...names) {
  const app = await renderIndexedApp(FILES);
  const { addSavedSearch } = app.container.savedSearches.getState();
  for (const name of names) {
    await act(() => addSavedSearch({ name, query: '*.txt', sortOrder: LARGEST_FIRST }));
  }
  openTab('Saved');
  return app;
}

function waitForNames(expectedNames) {
  const getNames = () =>
    screen
      .queryAllByRole('button', { value: { text: '*.txt' } })
      .map((item) => item.props.accessibilityLabel);
  return waitFor(() => expect(getNames()).toEqual(expectedNames));
}

function performAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function pressSwipeAction(label, position) {
  fireEvent.press(screen.getAllByText(label, { includeHiddenElements: true })[position]);
}

test('an empty list explains the star and leads to Search', async () => {
  await renderSavedSearches();
  expect(screen.getByText('No saved searches yet')).toBeOnTheScreen();

  pressButton('Start a search');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('a tap runs the query in its saved sort order', async () => {
  await renderSavedSearches('Texts');

  pressButton('Texts');

  expect(getQueryField()).toHaveDisplayValue('*.txt');
  await waitFor(() =>
    expect(getResultPaths()).toEqual(['Phone/b.txt', 'Phone/c.txt', 'Phone/a.txt']),
  );
});

test('the swipe action Rename stores the new name', async () => {
  await renderSavedSearches('A', 'B');

  pressSwipeAction('Rename', 1);
  fireEvent.changeText(await screen.findByDisplayValue('B'), 'Notes');
  pressButton('Save');

  await waitForNames(['A', 'Notes']);
});

test('Undo after the swipe action Delete restores the search at its position', async () => {
  await renderSavedSearches('A', 'B', 'C');
  pressSwipeAction('Delete', 1);
  await waitForNames(['A', 'C']);

  pressButton('Undo');

  await waitForNames(['A', 'B', 'C']);
});

test('a failed delete keeps the search and shows an error', async () => {
  const { services } = await renderSavedSearches('A', 'B');
  services.databases.isDiskFull = true;

  pressSwipeAction('Delete', 0);

  expect(await screen.findByText('Couldn’t delete “A”')).toBeOnTheScreen();
  await waitForNames(['A', 'B']);
});

test('a failed Undo can be tried again', async () => {
  const { services } = await renderSavedSearches('A');
  pressSwipeAction('Delete', 0);
  await waitForNames([]);

  services.databases.isDiskFull = true;
  pressButton('Undo');
  await screen.findByText('Couldn’t restore “A”');
  services.databases.isDiskFull = false;
  pressButton('Try again');

  await waitForNames(['A']);
});

describe('accessibility actions', () => {
  test.each([
    ['moveUp', ['B', 'A', 'C']],
    ['moveDown', ['A', 'C', 'B']],
    ['delete', ['A', 'C']],
  ])('%s on the second of three gives %j', async (actionName, expectedNames) => {
    await renderSavedSearches('A', 'B', 'C');

    performAction('B', actionName);

    await waitForNames(expectedNames);
  });

  test('rename opens the form with the present name', async () => {
    await renderSavedSearches('A');

    performAction('A', 'rename');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('A');
  });

  test('no move past either end is offered', async () => {
    await renderSavedSearches('A', 'B');
    const getLabels = (name) =>
      screen.getByRole('button', { name }).props.accessibilityActions.map(({ label }) => label);

    expect(getLabels('A')).toEqual(['Rename', 'Delete', 'Move down']);
    expect(getLabels('B')).toEqual(['Rename', 'Delete', 'Move up']);
  });

  test('a failed move keeps the order and shows an error', async () => {
    const { services } = await renderSavedSearches('A', 'B');
    services.databases.isDiskFull = true;

    performAction('B', 'moveUp');

    expect(await screen.findByText('Couldn’t save the new order')).toBeOnTheScreen();
    await waitForNames(['A', 'B']);
  });
});
