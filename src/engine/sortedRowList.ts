/** Negative where `row` sorts before the sought position, zero at it and positive after it. */
export type RowProbe = (row: number) => number;

/** An insertion moves at most this many rows. */
const SEGMENT_CAPACITY = 512;

interface Segment {
  rows: Uint32Array;
  rowCount: number;
}

function createSegment(rows: Uint32Array): Segment {
  const segment = { rows: new Uint32Array(SEGMENT_CAPACITY), rowCount: rows.length };
  segment.rows.set(rows);
  return segment;
}

/** Returns the first index of `rows[start]` to `rows[end - 1]` that does not sort before `probe`. */
export function findLowerBound(
  rows: ArrayLike<number>,
  start: number,
  end: number,
  probe: RowProbe,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (probe(rows[middle]!) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Rows in a total order, as a two-level B-tree: an insertion or removal is two binary searches and
 * a short move, so nothing is ever sorted as a whole. No segment is empty.
 */
export class SortedRowList {
  private segments: Segment[] = [];
  /** The first row of each segment. */
  private firstRows: number[] = [];
  private lastSegmentIndex = 0;
  /** Increases with each insertion and removal. */
  version = 0;

  constructor(sortedRows: Uint32Array = new Uint32Array(0)) {
    this.fillSegments(sortedRows);
  }

  /** Returns the first row that does not sort before `probe`. */
  findRow(probe: RowProbe): number | undefined {
    const segmentIndex = this.findSegmentIndex(probe);
    const segment = this.segments[segmentIndex];
    if (segment === undefined) return undefined;
    const index = findLowerBound(segment.rows, 0, segment.rowCount, probe);
    return index < segment.rowCount ? segment.rows[index] : this.firstRows[segmentIndex + 1];
  }

  insertRow(row: number, probe: RowProbe): void {
    this.version++;
    const segmentIndex = this.findSegmentIndex(probe);
    const segment = this.segments[segmentIndex];
    if (segment === undefined) {
      this.insertSegment(0, Uint32Array.of(row));
      return;
    }
    if (segment.rowCount === SEGMENT_CAPACITY) {
      segment.rowCount = SEGMENT_CAPACITY / 2;
      this.insertSegment(segmentIndex + 1, segment.rows.subarray(segment.rowCount));
      this.insertRow(row, probe);
      return;
    }
    const index = findLowerBound(segment.rows, 0, segment.rowCount, probe);
    segment.rows.copyWithin(index + 1, index, segment.rowCount++);
    segment.rows[index] = row;
    if (index === 0) this.firstRows[segmentIndex] = row;
  }

  /** Removes the row, which must be present, for which `probe` returns zero. */
  removeRow(probe: RowProbe): void {
    this.version++;
    const segmentIndex = this.findSegmentIndex(probe);
    const segment = this.segments[segmentIndex]!;
    const index = findLowerBound(segment.rows, 0, segment.rowCount, probe);
    segment.rows.copyWithin(index, index + 1, segment.rowCount--);
    this.firstRows[segmentIndex] = segment.rows[0]!;
    if (segment.rowCount === 0) {
      this.segments.splice(segmentIndex, 1);
      this.firstRows.splice(segmentIndex, 1);
    }
  }

  /** Returns a copy, which later changes leave alone. */
  listRows(): Uint32Array {
    const rows = new Uint32Array(this.segments.reduce((sum, { rowCount }) => sum + rowCount, 0));
    let offset = 0;
    this.segments.forEach((segment) => {
      rows.set(segment.rows.subarray(0, segment.rowCount), offset);
      offset += segment.rowCount;
    });
    return rows;
  }

  /** A split leaves two segments half empty; this frees that memory. */
  packSegments(): void {
    this.fillSegments(this.listRows());
  }

  private fillSegments(sortedRows: Uint32Array): void {
    this.segments = [];
    this.firstRows = [];
    for (let start = 0; start < sortedRows.length; start += SEGMENT_CAPACITY) {
      this.insertSegment(
        this.segments.length,
        sortedRows.subarray(start, start + SEGMENT_CAPACITY),
      );
    }
  }

  /** Returns the last segment whose first row does not sort after `probe`, or else the first. */
  private findSegmentIndex(probe: RowProbe): number {
    const { firstRows, lastSegmentIndex } = this;
    const startsAfterProbe = (index: number) =>
      index >= firstRows.length || probe(firstRows[index]!) > 0;
    // Siblings arrive together, and are often neighbors in the order too.
    if (startsAfterProbe(lastSegmentIndex) || !startsAfterProbe(lastSegmentIndex + 1)) {
      const index = findLowerBound(firstRows, 0, firstRows.length, probe);
      this.lastSegmentIndex = startsAfterProbe(index) ? Math.max(index - 1, 0) : index;
    }
    return this.lastSegmentIndex;
  }

  private insertSegment(segmentIndex: number, rows: Uint32Array): void {
    this.segments.splice(segmentIndex, 0, createSegment(rows));
    this.firstRows.splice(segmentIndex, 0, rows[0]!);
  }
}
