import { compileGlob } from './glob';
import { isOrderImplied, listGlobLiterals, selectPrefilterLiterals } from './nameLiterals';
import { foldText, selectFoldFunction, type FoldFunction } from './text/foldText';
import type { TextPattern } from './types';

/** A path term that starts with this is matched from the start of the path. */
export const ROOT_ANCHOR = '//';

export function hasWildcard(term: string): boolean {
  return term.includes('*') || term.includes('?');
}

function createPattern(
  directoryGlobSource: string | null,
  nameGlobSource: string,
  fold: FoldFunction,
): TextPattern {
  const directoryGlob =
    directoryGlobSource === null ? null : compileGlob(directoryGlobSource, fold);
  const nameGlob = compileGlob(nameGlobSource, fold);
  const literals = listGlobLiterals(nameGlobSource);
  const isDecidedByLiterals =
    (fold === foldText || literals.length === 0) &&
    !nameGlobSource.includes('?') &&
    isOrderImplied(literals);
  return {
    matchDirectory: directoryGlob?.matchText ?? null,
    nameLiterals: isDecidedByLiterals ? literals : selectPrefilterLiterals(literals),
    matchName: isDecidedByLiterals ? null : nameGlob.matchText,
    locateInDirectory: directoryGlob?.locateMatch,
    locateInName: nameGlob.locateMatch,
  };
}

/** Compiles a plain, wildcard or path term, given without its quotes. */
export function compileTextTerm(term: string): TextPattern[] {
  const fold = selectFoldFunction(term);
  const nameStart = term.lastIndexOf('/') + 1;
  if (nameStart === 0) return [createPattern(null, hasWildcard(term) ? term : `*${term}*`, fold)];

  const directory = term.slice(0, nameStart);
  const name = term.slice(nameStart);
  const isAnchored = term.startsWith(ROOT_ANCHOR) && term !== ROOT_ANCHOR;
  const directoryGlob = isAnchored ? directory.slice(1) : `*${directory}`;
  if (name === '' || hasWildcard(term)) {
    return [createPattern(`${directoryGlob}*`, name || '*', fold)];
  }
  // The term ends either inside the parent's path or inside the entry's own name.
  return [
    createPattern(`${directoryGlob}${name}*`, '*', fold),
    createPattern(directoryGlob, `${name}*`, fold),
  ];
}
