import type { SortOrder } from '@/model/sortOrder';
import { useRunSearch } from '@/state';

const LARGEST_FIRST: SortOrder = { field: 'size', direction: 'desc' };

export function useRunSearchBySize(): (queryText: string) => void {
  const runSearch = useRunSearch();
  return (queryText) => runSearch(queryText, LARGEST_FIRST);
}
