import type { DirectoryChange, IndexedEntry } from '@/model/fileEntry';

import type { Connection } from './connection';
import { decodeSqlText } from './sqlText';

/** Parsing one page stays within a frame on Hermes. */
const PAGE_ENTRY_COUNT = 2000;

/** The primary key of the last entry read. */
export interface EntryCursor {
  directoryId: number;
  lastName: string;
}

export interface EntryPage {
  /** A directory comes after its parent, because it is stored later and so has the larger id. */
  changes: DirectoryChange[];
  /** Null after the last page. */
  nextCursor: EntryCursor | null;
}

interface DirectoryRow extends EntryCursor {
  volumeId: string;
  path: string;
  entriesJson: string;
}

type EntryColumns = [
  name: string,
  isDirectory: number,
  size: number | null,
  modifiedAt: number,
  isPlaceholder: number,
  documentId: string | null,
];

function parseEntry(columns: EntryColumns): IndexedEntry {
  const documentId = columns[5];
  return {
    name: decodeSqlText(columns[0]),
    isDirectory: columns[1] === 1,
    size: columns[2],
    modifiedAt: columns[3],
    isPlaceholder: columns[4] === 1,
    documentId: documentId === null ? undefined : decodeSqlText(documentId),
  };
}

/** Returns one row for each directory, since the driver builds an object for each row. */
export async function readEntryPage(
  connection: Connection,
  cursor: EntryCursor = { directoryId: 0, lastName: '' },
): Promise<EntryPage> {
  const rows = await connection.selectRows<DirectoryRow>(
    `SELECT directory_id AS directoryId, volume_id AS volumeId, path, max(name) AS lastName,
            json_group_array(json_array(
              name, is_directory, size, page.modified_at, is_placeholder, page.document_id
            )) AS entriesJson
     FROM (
       SELECT * FROM entries WHERE (directory_id, name) > (?, ?)
       ORDER BY directory_id, name LIMIT ?
     ) AS page CROSS JOIN directories ON directories.id = directory_id
     GROUP BY directory_id ORDER BY directory_id`,
    [cursor.directoryId, cursor.lastName, PAGE_ENTRY_COUNT],
  );
  return {
    changes: rows.map((row) => ({
      volumeId: row.volumeId,
      directoryPath: decodeSqlText(row.path),
      upsertedEntries: (JSON.parse(row.entriesJson) as EntryColumns[]).map(parseEntry),
      removedNames: [],
    })),
    nextCursor: rows[rows.length - 1] ?? null,
  };
}
