import type { SortField, SortOrder } from './sortOrder';

export const MIN_GRID_ICON_SIZE = 48;
export const MAX_GRID_ICON_SIZE = 160;

export interface Settings {
  includeHidden: boolean;
  includePackages: boolean;
  includeDirectories: boolean;
  indexExternal: boolean;
  startOnBoot: boolean;
  showOngoingNotification: boolean;
  viewMode: 'list' | 'grid';
  sortField: SortField;
  sortDirection: SortOrder['direction'];
  gridIconSize: number;
  welcomeSeen: boolean;
  /** Most recent first. */
  recentQueries: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  includeHidden: false,
  includePackages: false,
  includeDirectories: true,
  indexExternal: true,
  startOnBoot: false,
  showOngoingNotification: false,
  viewMode: 'list',
  sortField: 'modified',
  sortDirection: 'desc',
  gridIconSize: 96,
  welcomeSeen: false,
  recentQueries: [],
};
