import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/model/settings';
import type { SortOrder } from '@/model/sortOrder';

export function getSortOrder(settings: Settings): SortOrder {
  return { field: settings.sortField, direction: settings.sortDirection };
}

export function setSortOrder(settings: StoreApi<Settings>, { field, direction }: SortOrder): void {
  settings.setState({ sortField: field, sortDirection: direction });
}
