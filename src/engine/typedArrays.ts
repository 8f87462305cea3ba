export type NumberColumn = Uint8Array | Int32Array | Uint32Array | Float64Array;

/** Above 1, so that appends take amortized constant time; low, so that little memory is unused. */
const GROWTH_FACTOR = 1.05;
const MIN_GROWTH = 64;

/** Returns `column`, or a zero-padded copy of it if it has fewer than `length` elements. */
export function ensureLength<Column extends NumberColumn>(column: Column, length: number): Column {
  if (column.length >= length) return column;
  const ColumnType = column.constructor as new (length: number) => Column;
  const grownColumn = new ColumnType(Math.ceil(length * GROWTH_FACTOR) + MIN_GROWTH);
  grownColumn.set(column);
  return grownColumn;
}
