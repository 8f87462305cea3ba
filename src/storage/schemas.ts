import type { DatabaseName } from '@/services';

export interface DatabaseSchema {
  name: DatabaseName;
  /** Run on every new connection. */
  pragmas: string;
  /** `migrations[n]` takes `user_version` from n to n + 1. A released migration never changes. */
  migrations: readonly string[];
  /** True if the contents can be made again, so that a file of a newer version may be replaced. */
  isRebuildable: boolean;
}

export const USER_SCHEMA: DatabaseSchema = {
  name: 'user.db',
  pragmas: 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;',
  isRebuildable: false,
  migrations: [
    `CREATE TABLE volumes (
       id TEXT PRIMARY KEY,
       position INTEGER NOT NULL,
       display_name TEXT NOT NULL UNIQUE,
       origin TEXT NOT NULL,
       uuid TEXT UNIQUE,
       root_json TEXT NOT NULL
     );
     CREATE TABLE excluded_directories (
       volume_id TEXT NOT NULL,
       relative_path TEXT NOT NULL,
       UNIQUE (volume_id, relative_path)
     );
     CREATE TABLE saved_searches (
       id TEXT PRIMARY KEY,
       name TEXT NOT NULL,
       query TEXT NOT NULL,
       sort_field TEXT NOT NULL,
       sort_direction TEXT NOT NULL,
       position INTEGER NOT NULL,
       created_at INTEGER NOT NULL
     );`,
  ],
};

export const INDEX_SCHEMA: DatabaseSchema = {
  name: 'index.db',
  // With WAL, NORMAL can lose the last transactions in a power failure but never damages the file.
  pragmas:
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA journal_size_limit = 4194304;',
  isRebuildable: true,
  migrations: [
    `CREATE TABLE volumes (
       id TEXT PRIMARY KEY,
       last_sync_at INTEGER,
       skipped_directory_count INTEGER NOT NULL DEFAULT 0
     );
     CREATE TABLE directories (
       id INTEGER PRIMARY KEY,
       volume_id TEXT NOT NULL,
       path TEXT NOT NULL,
       document_id TEXT,
       modified_at INTEGER NOT NULL DEFAULT 0,
       is_pending INTEGER NOT NULL DEFAULT 0,
       UNIQUE (volume_id, path)
     );
     CREATE TABLE entries (
       directory_id INTEGER NOT NULL,
       name TEXT NOT NULL,
       is_directory INTEGER NOT NULL,
       size INTEGER,
       modified_at INTEGER NOT NULL,
       is_placeholder INTEGER NOT NULL,
       document_id TEXT,
       PRIMARY KEY (directory_id, name)
     ) WITHOUT ROWID;
     CREATE TABLE revisions (index_revision INTEGER NOT NULL, snapshot_revision INTEGER);
     INSERT INTO revisions (index_revision) VALUES (0);
     CREATE TABLE snapshot_parts (position INTEGER PRIMARY KEY, key TEXT NOT NULL, data NOT NULL);`,
  ],
};
