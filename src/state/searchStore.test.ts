import { createStore } from 'zustand/vanilla';

import { EMPTY_ROW_SET } from '@/engine';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { FakeClock } from '@test/fakes/fakeClock';

import { createSearchStore, getFinalMatches } from './searchStore';

const SLOW_ROW = 1;
const FAST_ROW = 2;

function createResults(row) {
  return { matches: EMPTY_ROW_SET.toggleRow(row), getRows: () => [row] };
}

/** An index that takes several slices for the query `slow`, and one for any other. */
function createStoreOverSlowIndex() {
  const index = {
    *search({ tokens, onFirstRows }) {
      if (tokens[0].text !== 'slow') return createResults(FAST_ROW);
      onFirstRows?.([SLOW_ROW]);
      for (let slice = 0; slice < 3; slice++) {
        jest.setSystemTime(Date.now() + 20);
        yield;
      }
      return createResults(SLOW_ROW);
    },
  };
  const settings = createStore(() => DEFAULT_SETTINGS);
  return createSearchStore({ index, settings, clock: new FakeClock(), reportCrash: jest.fn() });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow search shows its first rows before its count', () => {
  const store = createStoreOverSlowIndex();
  store.getState().setQueryText('slow');
  expect(store.getState().results).toMatchObject({ rows: [SLOW_ROW], matches: null });
});

test('the matches of a slow search are final only once it ends', () => {
  const store = createStoreOverSlowIndex();
  store.getState().setQueryText('slow');
  expect(getFinalMatches(store.getState())).toBeNull();
  jest.runAllTimers();
  expect(getFinalMatches(store.getState()).count).toBe(1);
});

test('a slow search never replaces the results of a newer query', () => {
  const store = createStoreOverSlowIndex();
  store.getState().setQueryText('slow');
  store.getState().setQueryText('fast');
  jest.runAllTimers();
  expect(store.getState().results.rows).toEqual([FAST_ROW]);
});

test('a refresh keeps the count on screen while it runs', () => {
  const store = createStoreOverSlowIndex();
  store.getState().setQueryText('slow');
  jest.runAllTimers();
  store.getState().refreshResults();
  expect(store.getState().results.matches.count).toBe(1);
});

test('a refresh that finds the same rows keeps their list', () => {
  const store = createStoreOverSlowIndex();
  store.getState().setQueryText('fast');
  const { rows } = store.getState().results;
  store.getState().refreshResults();
  expect(store.getState().results.rows).toBe(rows);
});
