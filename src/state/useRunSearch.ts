import { router } from 'expo-router';

import type { SortOrder } from '@/model/sortOrder';

import { useContainer } from './containerContext';

/** Shows Search from any screen, closing the screens that were pushed over the tabs. */
export function navigateToSearch(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Returns the function that runs a query and shows its results. */
export function useRunSearch(): (queryText: string, sortOrder?: SortOrder) => void {
  const { search } = useContainer();
  return (queryText, sortOrder) => {
    search.getState().runQuery(queryText, sortOrder);
    navigateToSearch();
  };
}
