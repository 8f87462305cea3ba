import { EXTENSION_HELP } from '../help/filterHelp';
import { isPlainText } from '../text/clusters';
import { completeListItem } from './listSyntax';
import { acceptFilter, type FilterDefinition } from './types';

const EXTENSION = /^[^.,/*?|\s]+$/;
const MAX_SUGGESTION_COUNT = 8;

function isValidExtension(extension: string): boolean {
  return EXTENSION.test(extension);
}

function removeLeadingDots(value: string): string {
  return value.replace(/(^|,)\./g, '$1');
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
  help: EXTENSION_HELP,
  parseValue(value) {
    const items = removeLeadingDots(value).toLowerCase().split(',');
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
  suggestValues: (value, request) =>
    completeListItem(removeLeadingDots(value), request.getCommonExtensions()).slice(
      0,
      MAX_SUGGESTION_COUNT,
    ),
};
