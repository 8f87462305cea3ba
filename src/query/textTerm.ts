import { compileGlob } from './glob';
import { isOrderImplied, listGlobLiterals, selectPrefilterLiterals } from './nameLiterals';
import { foldText, selectFoldFunction, type FoldFunction } from './text/foldText';
import type { TextPattern } from './types';

/** A path term that starts with this is matched from the start of the path. */
export const ROOT_ANCHOR = '//';

/** A directory path ends in `/`, so `*chat*` + `/` says no more than `*chat*`: one literal. */
const IMPLIED_TAIL = /([^/*?])\*+\/$/;

export function hasWildcard(term: string): boolean {
  return term.includes('*') || term.includes('?');
}

/** Splits the work of a glob between literals, which the index finds fast, and a predicate. */
function planGlob(source: string, fold: FoldFunction) {
  const glob = compileGlob(source, fold);
  const literals = listGlobLiterals(source);
  const ignoresAccents = fold === foldText || literals.length === 0;
  if (ignoresAccents && !source.includes('?') && isOrderImplied(literals)) {
    return { literals, predicate: null, simpleRule: null, locate: glob.locateMatch };
  }
  const isSufficient =
    ignoresAccents && literals.every(({ isAtStart, isAtEnd }) => isAtStart || isAtEnd);
  return {
    literals: selectPrefilterLiterals(literals),
    predicate: glob.matchText,
    simpleRule: { length: glob.simpleLength, isSufficient },
    locate: glob.locateMatch,
  };
}

function createPattern(
  directoryGlob: string | null,
  nameGlob: string,
  fold: FoldFunction,
): TextPattern {
  const directory = directoryGlob === null ? null : planGlob(directoryGlob, fold);
  const name = planGlob(nameGlob, fold);
  return {
    directoryLiterals: directory?.literals ?? [],
    matchDirectory: directory?.predicate ?? null,
    nameLiterals: name.literals,
    matchName: name.predicate,
    simpleNameRule: name.simpleRule,
    locateInDirectory: directory?.locate,
    locateInName: name.locate,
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
    return [createPattern(`${directoryGlob.replace(IMPLIED_TAIL, '$1')}*`, name || '*', fold)];
  }
  // The term ends either inside the parent's path or inside the entry's own name.
  return [
    createPattern(`${directoryGlob}${name}*`, '*', fold),
    createPattern(directoryGlob, `${name}*`, fold),
  ];
}
