import { joinPath } from '@/lib/path';
import type { DirectoryChange } from '@/model/fileEntry';
import type { Database } from '@/services';

import { encodeSqlText } from './sqlText';

// CROSS JOIN fixes the join order in SQLite: one index lookup for each element of the JSON array.

/** `0` is the character after `/`, so the range holds the path and all that lie below it. */
const SELECT_SUBTREE_IDS = `
  SELECT directories.id FROM json_each(?2) AS removed CROSS JOIN directories
  WHERE volume_id = ?1
    AND directories.path >= removed.value AND directories.path < removed.value || '0'
    AND (directories.path = removed.value OR directories.path >= removed.value || '/')`;

async function deleteEntries(
  database: Database,
  volumeId: string,
  changes: readonly DirectoryChange[],
): Promise<void> {
  const keys = changes.flatMap(({ directoryPath, removedNames }) =>
    removedNames.map((name) => [encodeSqlText(directoryPath), encodeSqlText(name)] as const),
  );
  if (keys.length === 0) return;
  await database.runStatement(
    `DELETE FROM entries WHERE (directory_id, name) IN (
       SELECT directories.id, removed.value ->> 1 FROM json_each(?2) AS removed CROSS JOIN directories
       WHERE volume_id = ?1 AND directories.path = removed.value ->> 0)`,
    [volumeId, JSON.stringify(keys)],
  );
  const subtrees = [volumeId, JSON.stringify(keys.map(([path, name]) => joinPath(path, name)))];
  await database.runStatement(
    `DELETE FROM entries WHERE directory_id IN (${SELECT_SUBTREE_IDS})`,
    subtrees,
  );
  await database.runStatement(
    `DELETE FROM directories WHERE id IN (${SELECT_SUBTREE_IDS})`,
    subtrees,
  );
}

interface LocatedChange {
  directoryId: number;
  change: DirectoryChange;
}

/** Leaves out each change whose directory is not stored. */
async function locateChanges(
  database: Database,
  volumeId: string,
  changes: readonly DirectoryChange[],
): Promise<LocatedChange[]> {
  const rows = await database.selectRows<{ position: number; directoryId: number }>(
    `SELECT changed.key AS position, directories.id AS directoryId
     FROM json_each(?2) AS changed CROSS JOIN directories
     WHERE volume_id = ?1 AND directories.path = changed.value
     ORDER BY position`,
    [volumeId, JSON.stringify(changes.map((change) => encodeSqlText(change.directoryPath)))],
  );
  return rows.map(({ position, directoryId }) => ({ directoryId, change: changes[position]! }));
}

async function upsertEntries(
  database: Database,
  volumeId: string,
  changes: readonly LocatedChange[],
): Promise<void> {
  const entryRows: unknown[] = [];
  const directoryRows: unknown[] = [];
  for (const { directoryId, change } of changes) {
    for (let i = 0; i < change.upsertedEntries.length; i++) {
      const entry = change.upsertedEntries[i]!;
      const { isDirectory, size, modifiedAt, isPlaceholder } = entry;
      const name = encodeSqlText(entry.name);
      const documentId = entry.documentId === undefined ? null : encodeSqlText(entry.documentId);
      entryRows.push([directoryId, name, isDirectory, size, modifiedAt, isPlaceholder, documentId]);
      if (!isDirectory) continue;
      const path = encodeSqlText(joinPath(change.directoryPath, entry.name));
      directoryRows.push([path, documentId, modifiedAt]);
    }
  }
  if (entryRows.length === 0) return;
  await database.runStatement(
    `INSERT OR REPLACE INTO entries
       (directory_id, name, is_directory, size, modified_at, is_placeholder, document_id)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [JSON.stringify(entryRows)],
  );
  if (directoryRows.length === 0) return;
  // Without a WHERE clause, SQLite reads ON as the start of a join constraint.
  await database.runStatement(
    `INSERT INTO directories (volume_id, path, document_id, modified_at, is_pending)
     SELECT ?1, value ->> 0, value ->> 1, value ->> 2, TRUE FROM json_each(?2) WHERE TRUE
     ON CONFLICT (volume_id, path) DO UPDATE
     SET document_id = excluded.document_id, modified_at = excluded.modified_at, is_pending = TRUE`,
    [volumeId, JSON.stringify(directoryRows)],
  );
}

/**
 * Runs inside a transaction and returns the changes that took effect. A change to a directory that
 * is not stored, or that `changes` removes, is dropped, so no entry ever lacks its parent.
 */
export async function writeEntryChanges(
  database: Database,
  volumeId: string,
  changes: readonly DirectoryChange[],
): Promise<DirectoryChange[]> {
  await database.runStatement('INSERT OR IGNORE INTO volumes (id) VALUES (?)', [volumeId]);
  await database.runStatement(
    `INSERT OR IGNORE INTO directories (volume_id, path) VALUES (?, '')`,
    [volumeId],
  );
  await deleteEntries(database, volumeId, changes);
  const locatedChanges = await locateChanges(database, volumeId, changes);
  await upsertEntries(database, volumeId, locatedChanges);
  return locatedChanges.map(({ change }) => change);
}
