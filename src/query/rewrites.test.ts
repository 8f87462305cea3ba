import { listRewrites } from './rewrites';

function listPeriodQueries(text) {
  return listRewrites(text)
    .filter(({ kind }) => kind === 'period')
    .map(({ query }) => query);
}

test.each([
  ['invoice last month', 'invoice modified:lastmonth'],
  ['This  Week pdf', 'modified:week pdf'],
  ['scan yesterday kind:images', 'scan modified:yesterday kind:images'],
])('the period in %p is rewritten as %p', (text, expected) => {
  expect(listPeriodQueries(text)).toEqual([expected]);
});

test.each(['last kind:images month', '"last month"', '!today', 'lastmonthly'])(
  '%p names no period',
  (text) => {
    expect(listPeriodQueries(text)).toEqual([]);
  },
);
