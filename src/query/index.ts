export { createDirectoryTerm } from './directoryTerm';
export { createKindToken } from './filters/kindFilter';
export { getHighlightRanges } from './highlights';
export { MAX_QUERY_LENGTH, parseQueryText } from './parser';
export { foldText } from './text/foldText';
export { createSortKey } from './text/sortKey';
