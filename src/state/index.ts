export * from './containerContext';
export { createAppContainer, type AppContainer } from './createAppContainer';
export { getFinalMatches, isQuerySavable } from './searchStore';
export { getSortOrder, setSortOrder } from './sortOrder';
export { useIndexTask } from './useIndexTask';
export { useRootActions } from './useRootActions';
export { navigateToSearch, useRunSearch } from './useRunSearch';
export { useTileProps } from './useTileProps';
