import { DEFAULT_MAX_ENTRY_COUNT } from '@/indexing/entryLimit';
import type { Database, DatabaseProvider } from '@/services';

/** Makes the stored index report the most entries that it may hold, which a browser cannot store. */
export function simulateFullIndex(provider: DatabaseProvider): DatabaseProvider {
  return {
    async openDatabase(name) {
      const database = await provider.openDatabase(name);
      const selectRows: Database['selectRows'] = (sql, parameters) =>
        database.selectRows(
          sql.replace(
            'count(*) AS entryCount',
            `max(count(*), ${DEFAULT_MAX_ENTRY_COUNT}) AS entryCount`,
          ),
          parameters,
        );
      return { ...database, selectRows };
    },
    deleteDatabase: (name) => provider.deleteDatabase(name),
  };
}
