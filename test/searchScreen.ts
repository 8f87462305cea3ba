import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const RESULT_TEST_ID_PREFIX = 'result:';

export function getQueryField() {
  return screen.getByLabelText('Search files');
}

/** Appends `text` to the query, one keystroke for each character. */
export function typeKeys(text: string) {
  for (const character of text) {
    fireEvent.changeText(getQueryField(), getQueryField().props.value + character);
  }
}

/** Replaces the query by `text`, one keystroke for each character. */
export function typeQuery(text: string) {
  fireEvent.changeText(getQueryField(), '');
  typeKeys(text);
}

/** The display paths of the drawn results, in order. The start page's rows are not results. */
export function getResultPaths(): string[] {
  const resultList = screen.queryByTestId('result-list');
  if (!resultList) return [];
  const getPosition = (row) => findAncestorWithIndex(row).props.index;
  return screen
    .queryAllByTestId(new RegExp(`^${RESULT_TEST_ID_PREFIX}`))
    .sort((left, right) => getPosition(left) - getPosition(right))
    .map((row) => row.props.testID.slice(RESULT_TEST_ID_PREFIX.length));
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function findAncestorWithIndex(element) {
  return typeof element.props.index === 'number' ? element : findAncestorWithIndex(element.parent);
}

/** Waits until the results are exactly `expectedPaths`, in any order. */
export function waitForResults(expectedPaths: string[]) {
  return waitFor(() => expect(getResultPaths().sort()).toEqual([...expectedPaths].sort()));
}

export function getResult(path: string) {
  return screen.getByTestId(RESULT_TEST_ID_PREFIX + path);
}

/** Long-presses the first result and taps the others. */
export function selectResults(...paths: string[]) {
  paths.forEach((path, position) =>
    fireEvent(getResult(path), position === 0 ? 'longPress' : 'press'),
  );
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function openTab(name: 'Search' | 'Saved' | 'Settings' | 'Help') {
  fireEvent.press(screen.getByRole('tab', { name }));
}
