import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import type { SearchIndexReader } from '@/engine/types';
import { runTask, type Task } from '@/lib/task';
import type { FileEntry } from '@/model/fileEntry';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const HEADER = ['name', 'path', 'size_bytes', 'modified_iso', 'kind'];

/** papaparse's own pattern ends in `.*$`, which no field with a line break matches. */
const FORMULA_START = /^[=+\-@\t\r]/;

const ROWS_PER_CHUNK = 2000;
const ROWS_PER_STEP = 50;

type CsvRecord = (string | number | null)[];
type EntryReader = Pick<SearchIndexReader, 'getEntry'>;

function createRecord(entry: FileEntry): CsvRecord {
  return [
    entry.name,
    entry.path,
    entry.size,
    entry.modifiedAt === 0 ? null : formatISO(entry.modifiedAt),
    entry.isDirectory ? 'folder' : entry.kind,
  ];
}

function formatRecords(records: CsvRecord[]): string {
  return (
    Papa.unparse(records, { newline: LINE_ENDING, escapeFormulae: FORMULA_START }) + LINE_ENDING
  );
}

function* formatRows(index: EntryReader, rows: readonly number[]): Task<string> {
  const parts: string[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    const stepRows = rows.slice(start, start + ROWS_PER_STEP);
    parts.push(formatRecords(stepRows.map((row) => createRecord(index.getEntry(row)))));
    yield;
  }
  return parts.join('');
}

/** Returns the function that gives the CSV text of `rows` chunk by chunk, and null at its end. */
export function createCsvReader(
  index: EntryReader,
  rows: readonly number[],
  onProgress?: (writtenRowCount: number) => void,
): () => Promise<string | null> {
  let isHeaderRead = false;
  let nextStart = 0;

  return async function readChunk() {
    if (!isHeaderRead) {
      isHeaderRead = true;
      return BYTE_ORDER_MARK + formatRecords([HEADER]);
    }
    onProgress?.(nextStart);
    if (nextStart === rows.length) return null;
    const chunkRows = rows.slice(nextStart, nextStart + ROWS_PER_CHUNK);
    nextStart += chunkRows.length;
    // The caller may write synchronously, so only this timer separates two chunks' time slices.
    await new Promise((resolve) => setTimeout(resolve, 0));
    return runTask(formatRows(index, chunkRows));
  };
}

export function createCsvFileName(time: number): string {
  return `search-export-${format(time, 'yyyyMMdd-HHmm')}.csv`;
}
