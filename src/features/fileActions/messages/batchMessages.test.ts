import { describeTransfer } from './batchMessages';

test('a move with mayBeOutsideIndex says that the results depend on the destination', () => {
  const result = { succeededCount: 2, unchangedCount: 0, mayBeOutsideIndex: true };
  expect(describeTransfer('move', result, 'New')).toBe(
    'Moved 2 items to New; they will show in results only if that folder is indexed',
  );
});
