export { EMPTY_ROW_SET } from './rowSet';
export { createSearchIndex } from './searchIndex';
export type * from './types';
