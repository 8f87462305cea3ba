import { isPlainText } from '../text/clusters';
import { acceptFilter, type FilterDefinition } from './types';

const EXTENSION = /^[^.,/*?|\s]+$/;

/** True when `ext:` can name `extension`, which has no leading dot. */
export function isValidExtension(extension: string): boolean {
  return EXTENSION.test(extension);
}

/** The index keeps an extension as the device spelled it. */
function listSpellings(extension: string): string[] {
  return isPlainText(extension)
    ? [extension]
    : [extension.normalize('NFC'), extension.normalize('NFD')];
}

export const EXTENSION_FILTER: FilterDefinition = {
  prefix: 'ext:',
  example: 'ext:pdf,docx',
  parseValue(value) {
    const items = value
      .toLowerCase()
      .split(',')
      .map((item) => item.replace(/^\./, ''));
    if (items.every(isValidExtension)) {
      const extensions = Array.from(new Set(items.flatMap(listSpellings)));
      return acceptFilter({ type: 'extension', extensions });
    }
    return {
      reason: 'is not a file extension',
      isIncomplete: items.pop() === '' && items.every(isValidExtension),
    };
  },
  isContinuedBy: (value) => value.endsWith(','),
};
