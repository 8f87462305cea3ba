import type { SavedSearch } from '@/model/savedSearch';
import type { SortOrder } from '@/model/sortOrder';

import type { Connection } from './connection';
import { decodeSqlText, encodeSqlText } from './sqlText';

export interface SavedSearchRepository {
  /** In ascending `position`. */
  listSavedSearches(): Promise<SavedSearch[]>;
  replaceSavedSearches(savedSearches: readonly SavedSearch[]): Promise<void>;
}

type StoredSavedSearch = Omit<SavedSearch, 'sortOrder'> & SortOrder;

export function createSavedSearchRepository(connection: Connection): SavedSearchRepository {
  return {
    async listSavedSearches() {
      const rows = await connection.selectRows<StoredSavedSearch>(
        `SELECT id, name, query, sort_field AS field, sort_direction AS direction, position,
                created_at AS createdAt
         FROM saved_searches ORDER BY position`,
      );
      return rows.map(({ name, query, field, direction, ...columns }) => ({
        ...columns,
        name: decodeSqlText(name),
        query: decodeSqlText(query),
        sortOrder: { field, direction },
      }));
    },

    replaceSavedSearches(savedSearches) {
      const rows = savedSearches.map(({ id, name, query, sortOrder, position, createdAt }) => [
        id,
        encodeSqlText(name),
        encodeSqlText(query),
        sortOrder.field,
        sortOrder.direction,
        position,
        createdAt,
      ]);
      return connection.runTransaction(async (database) => {
        await database.runStatement('DELETE FROM saved_searches');
        await database.runStatement(
          `INSERT INTO saved_searches
             (id, name, query, sort_field, sort_direction, position, created_at)
           SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
                  value ->> 6
           FROM json_each(?)`,
          [JSON.stringify(rows)],
        );
      });
    },
  };
}
