export { createIndexManager } from './createIndexManager';
export type * from './types';
