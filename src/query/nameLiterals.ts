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

function isUnanchored({ isAtStart, isAtEnd }: NameLiteral): boolean {
  return !isAtStart && !isAtEnd;
}

/** True when a name can hold both literals, and `second` start before `first` has ended. */
function canIntersect(first: NameLiteral, second: NameLiteral): boolean {
  return (
    canOverlap(first.text, second.text) ||
    (isUnanchored(second) && first.text.includes(second.text)) ||
    (isUnanchored(first) && second.text.includes(first.text))
  );
}

/** For a glob without `?`: true when holding `literals` implies that they occur in order. */
export function isOrderImplied(literals: readonly NameLiteral[]): boolean {
  return (
    literals.filter(isUnanchored).length <= 1 &&
    literals.slice(1).every((literal, index) => !canIntersect(literals[index]!, literal))
  );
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
