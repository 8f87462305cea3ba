import { foldText } from './text/foldText';
import type { NameLiteral } from './types';

/** Each literal costs a scan of the index, and further ones rarely narrow the candidates. */
const MAX_PREFILTER_LITERAL_COUNT = 3;

/** Returns the runs of `globSource` between its wildcards, folded. */
export function listGlobLiterals(globSource: string): NameLiteral[] {
  const runs = globSource.split(/[*?]+/);
  return runs
    .map((run, index) => ({
      text: foldText(run),
      isAtStart: index === 0,
      isAtEnd: index === runs.length - 1,
    }))
    .filter((literal) => literal.text !== '');
}

/** True when the end of `prefix` can be the start of `suffix`: `ab*ba` does not match `aba`. */
function canOverlap(prefix: string, suffix: string): boolean {
  for (let length = Math.min(prefix.length, suffix.length); length > 0; length--) {
    if (prefix.endsWith(suffix.slice(0, length))) return true;
  }
  return false;
}

/** For a glob without `?`: true when holding `literals` implies that they occur in order. */
export function isOrderImplied(literals: readonly NameLiteral[]): boolean {
  const [first, second] = literals;
  if (first === undefined || second === undefined) return true;
  return first.isAtStart && second.isAtEnd && !canOverlap(first.text, second.text);
}

/** Returns the longest distinct literals, as the prefilter for a predicate. */
export function selectPrefilterLiterals(literals: readonly NameLiteral[]): NameLiteral[] {
  return literals
    .filter(
      ({ text, isAtStart, isAtEnd }, index) =>
        isAtStart || isAtEnd || literals.findIndex((other) => other.text === text) === index,
    )
    .sort((left, right) => right.text.length - left.text.length)
    .slice(0, MAX_PREFILTER_LITERAL_COUNT);
}
