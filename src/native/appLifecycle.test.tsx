import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

jest.spyOn(AppState, 'addEventListener');

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [false, true],
  ],
])('the states %j report %j', (states, expectedReports) => {
  const reports = [];
  appLifecycle.subscribe((isInForeground) => reports.push(isInForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  expect(reports).toEqual(expectedReports);
});
