export const SORT_FIELDS = ['name', 'path', 'size', 'modified'] as const;

export type SortField = (typeof SORT_FIELDS)[number];

export interface SortOrder {
  field: SortField;
  direction: 'asc' | 'desc';
}
