import { FILE_KINDS, type FileKind } from '@/model/fileKind';

import { KIND_HELP } from '../help/filterHelp';
import { foldText } from '../text/foldText';
import { completeListItem } from './listSyntax';
import { acceptFilter, type FilterDefinition } from './types';

const VALUE_BY_KIND: Record<FileKind, string> = {
  image: 'images',
  video: 'videos',
  document: 'documents',
  directory: 'folders',
  audio: 'audio',
  archive: 'archives',
  app: 'apps',
  other: 'other',
};
const ALL_FILES_VALUE = 'files';

const KIND_VALUES = [...Object.values(VALUE_BY_KIND), ALL_FILES_VALUE];

function removePluralEnding(value: string): string {
  return value.endsWith('s') ? value.slice(0, -1) : value;
}

function findKinds(item: string): FileKind[] {
  const isNamed = (value: string) => removePluralEnding(value) === removePluralEnding(item);
  return FILE_KINDS.filter(
    (kind) => isNamed(VALUE_BY_KIND[kind]) || (kind !== 'directory' && isNamed(ALL_FILES_VALUE)),
  );
}

function isValidItem(item: string): boolean {
  return findKinds(item).length > 0;
}

function isItemPrefix(item: string): boolean {
  return isValidItem(item) || KIND_VALUES.some((value) => value.startsWith(item));
}

export const KIND_FILTER: FilterDefinition = {
  prefix: 'kind:',
  example: 'kind:images',
  help: KIND_HELP,
  parseValue(value) {
    const items = foldText(value).split(',');
    if (items.every(isValidItem)) {
      return acceptFilter({ type: 'kind', kinds: Array.from(new Set(items.flatMap(findKinds))) });
    }
    return {
      reason: 'is not a kind of file',
      isIncomplete: items.slice(0, -1).every(isValidItem) && items.slice(-1).every(isItemPrefix),
    };
  },
  isContinuedBy: (value, word) =>
    value.endsWith(',') && foldText(word).split(',').every(isItemPrefix),
  suggestValues: (value) => completeListItem(value, KIND_VALUES),
};

/** Returns the token that lists the entries of `kind`. */
export function createKindToken(kind: FileKind): string {
  return KIND_FILTER.prefix + VALUE_BY_KIND[kind];
}
