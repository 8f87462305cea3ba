import { fireEvent, screen } from '@testing-library/react-native';

import { renderIndexedApp } from './renderApp';
import { getResult, selectResults, typeQuery } from './searchScreen';

/** Launches the app with every entry of `files` among the results. */
export async function renderAllResults(files, options = {}) {
  const app = await renderIndexedApp(files, options);
  typeQuery('Phone/');
  await screen.findByTestId('result-list');
  return { ...app, ...app.services.fileSource };
}

export async function openActionSheet(path: string) {
  fireEvent.press(getResult(path));
  await screen.findByRole('button', { name: 'Copy path' });
}

export async function renderActionSheet(files, path: string, options = {}) {
  const app = await renderAllResults(files, options);
  await openActionSheet(path);
  return app;
}

export async function renderSelection(files, paths: string[], options = {}) {
  const app = await renderAllResults(files, options);
  selectResults(...paths);
  return app;
}

/** Waits for the button, which may be in a sheet or a toast that is still opening. */
export async function findAndPressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
