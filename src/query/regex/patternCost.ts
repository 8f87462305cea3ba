import type { AST } from '@eslint-community/regexpp';

/** File systems allow 255 bytes or code units. */
const MAX_NAME_LENGTH = 255;
/** What is left of the longest name, averaged over the offsets at which a match can start. */
const MEAN_REMAINING_LENGTH = 128;

/** Relative to a character class, which counts as one step and one state. */
const LITERAL_STEP_COUNT = 0.25;
const BACKREFERENCE_STEP_COUNT = 8;
const LITERAL_STATE_COUNT = 1 / 16;

interface BacktrackingCost {
  /** The ways in which a node can match. Whatever follows it runs once for each. */
  pathCount: number;
  stepCount: number;
}

function estimateAlternatives(alternatives: AST.Alternative[]): BacktrackingCost {
  const total = { pathCount: 0, stepCount: alternatives.length };
  for (const { elements } of alternatives) {
    let pathCount = 1;
    for (const element of elements) {
      const cost = estimateElement(element);
      total.stepCount += pathCount * cost.stepCount;
      pathCount *= cost.pathCount;
    }
    total.pathCount += pathCount;
  }
  return total;
}

function estimateElement(element: AST.Element): BacktrackingCost {
  if (element.type === 'Character') return { pathCount: 1, stepCount: LITERAL_STEP_COUNT };
  if (element.type === 'Backreference') {
    return { pathCount: 1, stepCount: BACKREFERENCE_STEP_COUNT };
  }
  if (element.type === 'Quantifier') {
    const { min, max } = element;
    const body = estimateElement(element.element);
    const repeatCount = Math.min(max, min + MEAN_REMAINING_LENGTH);
    const bodyPathCount = body.pathCount ** repeatCount;
    return {
      pathCount: (repeatCount - min + 1) * bodyPathCount,
      stepCount: repeatCount * Math.max(body.stepCount, 1) * bodyPathCount,
    };
  }
  if (!('alternatives' in element)) return { pathCount: 1, stepCount: 1 };
  const cost = estimateAlternatives(element.alternatives);
  if (element.type !== 'Assertion') return cost;
  // A lookaround is atomic. A lookbehind runs right to left, so any part of it may come last.
  const orderFactor = element.kind === 'lookbehind' ? cost.pathCount : 1;
  return { pathCount: 1, stepCount: cost.stepCount * orderFactor };
}

export function isAnchoredAtStart({ elements: [first] }: AST.Alternative): boolean {
  return first?.type === 'Assertion' && first.kind === 'start';
}

/** Estimates the steps of a backtracking engine on the name that is worst for `pattern`. */
export function estimateBacktrackingSteps(pattern: AST.Pattern): number {
  return pattern.alternatives.reduce((sum, alternative) => {
    const startCount = isAnchoredAtStart(alternative) ? 1 : MAX_NAME_LENGTH;
    return sum + startCount * estimateAlternatives([alternative]).stepCount;
  }, 0);
}

/**
 * Estimates how many states of an automaton for `pattern` can be active at once, which is a linear
 * engine's cost per character. Counted repetitions are unrolled. Different literals exclude each
 * other, so only the most frequent counts in full; all count a little, which bounds compilation.
 */
export function estimateActiveStates(pattern: AST.Pattern): number {
  const countByLiteral = new Map<string, number>();

  function countStates(node: AST.Pattern | AST.Element, copyCount: number): number {
    if (node.type === 'Character') {
      const literal = String.fromCodePoint(node.value).toLowerCase();
      countByLiteral.set(literal, (countByLiteral.get(literal) ?? 0) + copyCount);
      return copyCount * LITERAL_STATE_COUNT;
    }
    if (node.type === 'Quantifier') {
      const repeatCount = node.max === Infinity ? Math.max(node.min, 1) : node.max;
      const branchCount = Math.min(node.max - node.min, repeatCount);
      return copyCount * branchCount + countStates(node.element, copyCount * repeatCount);
    }
    if (!('alternatives' in node)) return copyCount;
    return node.alternatives
      .flatMap(({ elements }) => elements)
      .reduce(
        (sum, element) => sum + countStates(element, copyCount),
        copyCount * (node.alternatives.length - 1),
      );
  }

  return countStates(pattern, 1) + Math.max(0, ...Array.from(countByLiteral.values()));
}
