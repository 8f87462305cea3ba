import { EXTENSION_FILTER } from './extensionFilter';
import { KIND_FILTER } from './kindFilter';
import { MODIFIED_FILTER } from './modifiedFilter';
import { REGEX_FILTER } from './regexFilter';
import { SIZE_FILTER } from './sizeFilter';
import type { FilterDefinition } from './types';

/** Every filter, in the order in which suggestions and Help present them. */
export const FILTER_DEFINITIONS: readonly FilterDefinition[] = [
  KIND_FILTER,
  SIZE_FILTER,
  MODIFIED_FILTER,
  REGEX_FILTER,
  EXTENSION_FILTER,
];

/** Returns the filter whose prefix, in any case, stands at `offset` in `text`. */
export function findFilterAt(text: string, offset: number): FilterDefinition | undefined {
  return FILTER_DEFINITIONS.find(
    ({ prefix }) =>
      text[offset + prefix.length - 1] === ':' &&
      text.slice(offset, offset + prefix.length).toLowerCase() === prefix,
  );
}
