import { SegmentedMap } from './segmentedMap';

test('5 keys in segments of 2 give their latest values, and another key gives undefined', () => {
  const map = new SegmentedMap(2);
  [...'abcdeb'].forEach((key, position) => map.setValue(key, position));
  expect([...'abcdef'].map((key) => map.getValue(key))).toEqual([0, 5, 2, 3, 4, undefined]);
});
