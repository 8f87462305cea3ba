export { buildCompletions, EMPTY_COMPLETIONS } from './completions';
export { findHints, type Hints, type Replacement } from './hints';
export { summarizeStorage, type StorageSummary } from './storageSummary';
