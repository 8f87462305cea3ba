import { SortedRowList } from './sortedRowList';

const ROW_COUNT = 5000;
const ASCENDING_ROWS = Array.from({ length: ROW_COUNT }, (_, row) => row);
const SHUFFLED_ROWS = ASCENDING_ROWS.map((row) => (row * 2039) % ROW_COUNT);

function createProbe(row) {
  return (otherRow) => otherRow - row;
}

describe('SortedRowList', () => {
  it.each([
    ['ascending', ASCENDING_ROWS],
    ['descending', [...ASCENDING_ROWS].reverse()],
    ['shuffled', SHUFFLED_ROWS],
  ])('lists 5,000 rows in order after %s insertions', (_order, rows) => {
    const list = new SortedRowList();
    rows.forEach((row) => list.insertRow(row, createProbe(row)));
    expect([...list.listRows()]).toEqual(ASCENDING_ROWS);
  });

  it('keeps the other rows when removals empty whole segments', () => {
    const list = new SortedRowList(Uint32Array.from(ASCENDING_ROWS));
    SHUFFLED_ROWS.filter((row) => row < 4998).forEach((row) => list.removeRow(createProbe(row)));
    expect([...list.listRows()]).toEqual([4998, 4999]);
  });

  it('finds the next row for a position at the end of a segment', () => {
    const list = new SortedRowList(Uint32Array.from(ASCENDING_ROWS));
    expect(list.findRow(createProbe(1023.5))).toBe(1024);
  });

  it('finds no row for a position after the last', () => {
    expect(new SortedRowList(Uint32Array.of(1, 2)).findRow(createProbe(3))).toBeUndefined();
  });
});
