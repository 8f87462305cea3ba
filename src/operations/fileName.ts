import { parsePlaceholderName } from '@/model/placeholder';
import { TEMPORARY_NAME_PREFIX } from '@/model/temporaryName';

export const MAX_NAME_BYTE_COUNT = 255;

export type NameProblem = 'empty' | 'illegalCharacter' | 'tooLong' | 'reserved';

const NON_ASCII_CHARACTER = /[^\u0000-\u007f]/;
const ILLEGAL_CHARACTER = /[/\u0000-\u001f\u007f]/;
const EXTENSION = /(\.tar)?\.[^.\s]{1,16}$/i;

/** Android's MediaProvider deletes a file with such a name once the time in it has passed. */
const EXPIRING_NAME = /^\.(pending|trashed)-/i;

function getCodePointByteCount(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** The length of `text` in UTF-8. */
export function getByteCount(text: string): number {
  let byteCount = 0;
  for (const character of text) byteCount += getCodePointByteCount(character.codePointAt(0) ?? 0);
  return byteCount;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  const characters = Array.from(text);
  let byteCount = getByteCount(text);
  while (byteCount > maxByteCount) byteCount -= getByteCount(characters.pop() ?? '');
  return characters.join('');
}

/** Equal for two names that a case-insensitive or normalizing volume treats as one. */
export function getConflictKey(name: string): string {
  if (!NON_ASCII_CHARACTER.test(name)) return name.toLowerCase();
  return name.normalize('NFD').toUpperCase().toLowerCase();
}

/** `extension` includes its dot. A directory and a name such as `.env` have none. */
export function splitName(name: string, isDirectory: boolean): { stem: string; extension: string } {
  const extension = isDirectory ? '' : (EXTENSION.exec(name.slice(1))?.[0] ?? '');
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns `a (2).jpg` for `a.jpg` and 2, with the stem shortened to fit the name limit. */
export function createNumberedName(name: string, isDirectory: boolean, number: number): string {
  const { stem, extension } = splitName(name, isDirectory);
  const suffix = ` (${number})${extension}`;
  return truncateToByteCount(stem, MAX_NAME_BYTE_COUNT - getByteCount(suffix)) + suffix;
}

/** Applies the rules that hold on every volume. A volume may still reject a name that passes. */
export function findNameProblem(name: string): NameProblem | null {
  if (name === '') return 'empty';
  if (ILLEGAL_CHARACTER.test(name)) return 'illegalCharacter';
  if (getByteCount(name) > MAX_NAME_BYTE_COUNT) return 'tooLong';
  const isReserved =
    name === '.' ||
    name === '..' ||
    name.startsWith(TEMPORARY_NAME_PREFIX) ||
    EXPIRING_NAME.test(name) ||
    parsePlaceholderName(name) !== null;
  return isReserved ? 'reserved' : null;
}
