import { visitRegExpAST, type AST } from '@eslint-community/regexpp';
import { RE2JS, RE2JSException } from 're2js';

import type { NumberRange } from '../types';
import { estimateActiveStates, estimateBacktrackingSteps } from './patternCost';
import { printPattern } from './printPattern';

/** Hermes has no regex timeout. Within these limits, the worst name takes under a frame there. */
const MAX_BACKTRACKING_STEP_COUNT = 400_000;
const MAX_ACTIVE_STATE_COUNT = 40;
/** `test` builds DFA states lazily: fast on average, but at worst 0.1 ms for each character. */
const MAX_DFA_TEXT_LENGTH = 80;
/** re2js takes about 3 ms to compile each `\p{…}`. */
const MAX_PROPERTY_ESCAPE_COUNT = 3;
/** Nested groups are visited recursively, and Hermes overflows its native stack near 190. */
const MAX_GROUP_COUNT = 40;

export interface RegexMatcher {
  hasMatch(text: string): boolean;
  findMatch(text: string): NumberRange | null;
}

function createNativeMatcher(source: string): RegexMatcher {
  const regex = new RegExp(source, 'isu');
  return {
    hasMatch: (text) => regex.test(text),
    findMatch(text) {
      const match = regex.exec(text);
      return match && { start: match.index, end: match.index + match[0].length };
    },
  };
}

function createLinearMatcher(source: string): RegexMatcher {
  const regex = RE2JS.compile(source, RE2JS.CASE_INSENSITIVE | RE2JS.DOTALL);
  return {
    hasMatch: (text) =>
      text.length <= MAX_DFA_TEXT_LENGTH ? regex.test(text) : regex.matcher(text).find(),
    findMatch(text) {
      const matcher = regex.matcher(text);
      return matcher.find() ? { start: matcher.start(), end: matcher.end() } : null;
    },
  };
}

/** `\p{…}` is absent from older Hermes; lookarounds and backreferences are absent from RE2. */
function inspectSyntax(pattern: AST.Pattern) {
  const syntax = { propertyEscapeCount: 0, isLinearSyntax: true };
  visitRegExpAST(pattern, {
    onCharacterSetEnter({ kind }) {
      if (kind === 'property') syntax.propertyEscapeCount++;
    },
    onAssertionEnter(assertion) {
      if ('alternatives' in assertion) syntax.isLinearSyntax = false;
    },
    onBackreferenceEnter() {
      syntax.isLinearSyntax = false;
    },
  });
  return syntax;
}

/**
 * Uses the native `RegExp` where its backtracking is bounded, and the linear re2js elsewhere.
 * Returns the reason, as a phrase for the user, when neither can run `pattern` safely.
 */
export function createRegexMatcher(pattern: AST.Pattern): RegexMatcher | string {
  if (pattern.raw.split('(').length - 1 > MAX_GROUP_COUNT) {
    return `has more than ${MAX_GROUP_COUNT} groups`;
  }
  const { propertyEscapeCount, isLinearSyntax } = inspectSyntax(pattern);
  if (propertyEscapeCount > MAX_PROPERTY_ESCAPE_COUNT) {
    return `has more than ${MAX_PROPERTY_ESCAPE_COUNT} Unicode properties`;
  }
  const isNativeSyntax = propertyEscapeCount === 0;
  const source = printPattern(pattern);
  try {
    if (isNativeSyntax && estimateBacktrackingSteps(pattern) <= MAX_BACKTRACKING_STEP_COUNT) {
      return createNativeMatcher(source);
    }
    if (!isLinearSyntax) return 'is too complex for a lookaround or backreference';
    if (estimateActiveStates(pattern) <= MAX_ACTIVE_STATE_COUNT) return createLinearMatcher(source);
    return 'repeats too much and would be too slow';
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof RE2JSException) {
      return 'uses syntax that is not supported';
    }
    throw error;
  }
}
