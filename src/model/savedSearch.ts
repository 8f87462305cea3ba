import type { SortOrder } from './sortOrder';

export const MAX_SAVED_SEARCH_NAME_LENGTH = 60;

export interface SavedSearch {
  id: string;
  name: string;
  query: string;
  sortOrder: SortOrder;
  position: number;
  createdAt: number;
}
