import type { ExcludedDirectory, Volume } from '@/model/volume';

import type { Connection } from './connection';
import { decodeSqlText, encodeSqlText } from './sqlText';

export type VolumeRecord = Pick<Volume, 'id' | 'displayName' | 'root' | 'origin' | 'uuid'>;

/** What the user has chosen to index. It is small, so it is read and written whole. */
export interface VolumeConfiguration {
  volumes: readonly VolumeRecord[];
  excludedDirectories: readonly ExcludedDirectory[];
}

export interface VolumeRepository {
  readConfiguration(): Promise<VolumeConfiguration>;
  replaceConfiguration(configuration: VolumeConfiguration): Promise<void>;
}

type VolumeRow = Omit<VolumeRecord, 'root'> & { rootJson: string };

export function createVolumeRepository(connection: Connection): VolumeRepository {
  return {
    async readConfiguration() {
      // SQLite does not detect damage inside a value, and one such row must not block the others.
      const volumeRows = await connection.selectRows<VolumeRow>(
        `SELECT id, display_name AS displayName, origin, uuid, root_json AS rootJson
         FROM volumes WHERE json_valid(root_json) ORDER BY position`,
      );
      const exclusionRows = await connection.selectRows<ExcludedDirectory>(
        `SELECT volume_id AS volumeId, relative_path AS relativePath
         FROM excluded_directories
         WHERE volume_id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
        [JSON.stringify(volumeRows.map(({ id }) => id))],
      );
      return {
        volumes: volumeRows.map(({ displayName, rootJson, ...columns }) => ({
          ...columns,
          displayName: decodeSqlText(displayName),
          root: JSON.parse(decodeSqlText(rootJson)) as VolumeRecord['root'],
        })),
        excludedDirectories: exclusionRows.map(({ volumeId, relativePath }) => ({
          volumeId,
          relativePath: decodeSqlText(relativePath),
        })),
      };
    },

    replaceConfiguration({ volumes, excludedDirectories }) {
      const volumeRows = volumes.map(({ id, displayName, origin, uuid, root }) => [
        id,
        encodeSqlText(displayName),
        origin,
        uuid,
        encodeSqlText(JSON.stringify(root)),
      ]);
      const exclusionRows = excludedDirectories.map(({ volumeId, relativePath }) => [
        volumeId,
        encodeSqlText(relativePath),
      ]);
      return connection.runTransaction(async (database) => {
        await database.executeScript('DELETE FROM volumes; DELETE FROM excluded_directories;');
        await database.runStatement(
          `INSERT INTO volumes (position, id, display_name, origin, uuid, root_json)
           SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
           FROM json_each(?)`,
          [JSON.stringify(volumeRows)],
        );
        await database.runStatement(
          `INSERT INTO excluded_directories (volume_id, relative_path)
           SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
          [JSON.stringify(exclusionRows)],
        );
      });
    },
  };
}
