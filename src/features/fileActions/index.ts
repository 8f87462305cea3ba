export { FileActionSheet } from './FileActionSheet';
export { SelectionActionBar } from './SelectionActionBar';
