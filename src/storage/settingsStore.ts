import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_SETTINGS,
  MAX_GRID_ICON_SIZE,
  MIN_GRID_ICON_SIZE,
  type Settings,
} from '@/model/settings';
import { SORT_FIELDS } from '@/model/sortOrder';
import type { KeyValueStorage } from '@/services';

type SettingName = keyof Settings;

const SETTING_SCHEMAS: { [Name in SettingName]: z.ZodMiniType<Settings[Name]> } = {
  includeHidden: z.boolean(),
  includePackages: z.boolean(),
  includeDirectories: z.boolean(),
  indexExternal: z.boolean(),
  startOnBoot: z.boolean(),
  showOngoingNotification: z.boolean(),
  viewMode: z.enum(['list', 'grid']),
  sortField: z.enum(SORT_FIELDS),
  sortDirection: z.enum(['asc', 'desc']),
  gridIconSize: z.number().check(z.gte(MIN_GRID_ICON_SIZE), z.lte(MAX_GRID_ICON_SIZE)),
  welcomeSeen: z.boolean(),
  recentQueries: z.array(z.string()),
};

const SETTING_NAMES = Object.keys(SETTING_SCHEMAS) as SettingName[];

function getStorageKey(name: SettingName): string {
  return `settings.${name}`;
}

function readSetting<Name extends SettingName>(
  storage: KeyValueStorage,
  name: Name,
): Settings[Name] {
  const json = storage.getString(getStorageKey(name));
  if (json === undefined) return DEFAULT_SETTINGS[name];
  try {
    return SETTING_SCHEMAS[name].parse(JSON.parse(json));
  } catch {
    return DEFAULT_SETTINGS[name];
  }
}

/** Each setting has a key of its own, so an invalid value resets that setting alone. */
export function createSettingsStore(storage: KeyValueStorage): StoreApi<Settings> {
  const store = createStore<Settings>(() =>
    SETTING_NAMES.reduce(
      (settings, name) => ({ ...settings, [name]: readSetting(storage, name) }),
      DEFAULT_SETTINGS,
    ),
  );
  store.subscribe((settings, previousSettings) => {
    for (const name of SETTING_NAMES) {
      if (settings[name] === previousSettings[name]) continue;
      storage.setString(getStorageKey(name), JSON.stringify(settings[name]));
    }
  });
  return store;
}
