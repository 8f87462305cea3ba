import { Bitset } from './bitset';

function createBitset(rows) {
  const bitset = Bitset.createEmpty();
  rows.forEach((row) => bitset.addRow(row));
  return bitset;
}

function listRows(bitset) {
  const rows = [];
  bitset.visitRows(0, bitset.blockCount, (row) => rows.push(row));
  return rows;
}

function listRange(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

describe('Bitset', () => {
  it('lists and counts rows at both ends of a word', () => {
    const bitset = createBitset([0, 31, 32, 63, 5000]);
    expect(listRows(bitset)).toEqual([0, 31, 32, 63, 5000]);
    expect(bitset.countRows()).toBe(5);
  });

  it('lacks a row past its last word', () => {
    expect(createBitset([1]).hasRow(1_000_001)).toBe(false);
  });

  it.each([
    [0, 1],
    [0, 32],
    [31, 33],
    [5, 20],
    [30, 130],
  ])('adds exactly the rows of the range from %i to %i', (start, end) => {
    const bitset = Bitset.createEmpty(160);
    bitset.addRange(start, end);
    expect(listRows(bitset)).toEqual(listRange(start, end));
  });

  it('drops the rows past a shorter set in an intersection', () => {
    const bitset = createBitset([1, 2, 9000]).intersectWith(createBitset([2]));
    expect(listRows(bitset)).toEqual([2]);
  });

  it('keeps the rows from endBlock on in an intersection', () => {
    const bitset = createBitset([1, 2, 40]).intersectWith(createBitset([2]), 1);
    expect(listRows(bitset)).toEqual([2, 40]);
  });

  it('includes the rows of a longer set in a union', () => {
    expect(listRows(createBitset([1]).createUnion(createBitset([9000])))).toEqual([1, 9000]);
  });

  it('is no subset of a shorter set that lacks its last row', () => {
    expect(createBitset([1, 9000]).isSubsetOf(createBitset([1]))).toBe(false);
  });

  it('renumbers the rows after a deleted one across word boundaries', () => {
    const keptRows = createBitset(listRange(0, 100).filter((row) => row !== 3));
    const compacted = createBitset([2, 3, 32, 63, 64, 99]).createCompacted(keptRows, 99);
    expect(listRows(compacted)).toEqual([2, 31, 62, 63, 98]);
  });
});
