export { SavedSearchesScreen } from './SavedSearchesScreen';
export { SaveQuerySheet } from './SaveQuerySheet';
