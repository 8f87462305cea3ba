import { getBaseName } from '@/lib/path';
import { MAX_SAVED_SEARCH_NAME_LENGTH } from '@/model/savedSearch';
import type { ParsedQuery, QueryToken } from '@/query/types';

/** Returns the message for a trimmed `name` that cannot be saved, or null. */
export function getNameError(name: string): string | null {
  if (name === '') return 'Enter a name';
  if (Array.from(name).length > MAX_SAVED_SEARCH_NAME_LENGTH) {
    return `Use ${MAX_SAVED_SEARCH_NAME_LENGTH} characters or fewer`;
  }
  return null;
}

/** `kind:videos size:>500mb` → `Videos over 500mb`. */
export function suggestName({ tokens }: ParsedQuery): string {
  const description = tokens
    .map((token) => `${token.isNegated ? 'not ' : ''}${describeToken(token)}`)
    .join(' ');
  const [firstCharacter = '', ...otherCharacters] = Array.from(description);
  return Array.from(firstCharacter.toUpperCase())
    .concat(otherCharacters)
    .slice(0, MAX_SAVED_SEARCH_NAME_LENGTH)
    .join('')
    .trim();
}

function describeToken({ text, filter }: QueryToken): string {
  const term = text.replace(/^!|"/g, '');
  const value = term.slice(term.indexOf(':') + 1).trim();
  switch (filter.type) {
    case 'kind':
      return value.replace(/,\s*/g, ', ');
    case 'extension':
      return value.replace(/,\s*/g, ', ').toUpperCase();
    case 'size':
      return value.replace(/^>=?\s*/, 'over ').replace(/^<=?\s*/, 'under ');
    case 'modified':
      return `modified ${value}`;
    case 'text':
      return (term.endsWith('/') && getBaseName(term.slice(0, -1))) || term;
  }
}
