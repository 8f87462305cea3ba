import type { AST } from '@eslint-community/regexpp';

import { listGlobLiterals, selectPrefilterLiterals } from '../nameLiterals';
import { isPlainText } from '../text/clusters';
import { hasWildcard } from '../textTerm';
import type { NameLiteral } from '../types';
import { isAnchoredAtStart } from './patternCost';

/** Only plain characters are kept: any other may fold differently next to a combining mark. */
function approximateElement(element: AST.Element): string {
  if (element.type === 'Character') {
    const character = String.fromCodePoint(element.value);
    return isPlainText(character) && !hasWildcard(character) ? character : '*';
  }
  const isGroup = element.type === 'Group' || element.type === 'CapturingGroup';
  if (!isGroup || element.alternatives.length > 1) return '*';
  return approximateElements(element.alternatives.flatMap(({ elements }) => elements));
}

/** Returns a glob that matches at least what `elements` match. */
function approximateElements(elements: AST.Element[]): string {
  return elements.map(approximateElement).join('');
}

/** Returns literals that the folded form of every name matched by `alternative` holds. */
export function listRequiredLiterals(alternative: AST.Alternative): NameLiteral[] {
  const last = alternative.elements[alternative.elements.length - 1];
  const isAtStart = isAnchoredAtStart(alternative);
  const isAtEnd = last?.type === 'Assertion' && last.kind === 'end';
  const body = alternative.elements.slice(isAtStart ? 1 : 0, isAtEnd ? -1 : undefined);
  const glob = `${isAtStart ? '' : '*'}${approximateElements(body)}${isAtEnd ? '' : '*'}`;
  return selectPrefilterLiterals(listGlobLiterals(glob));
}
