import { RegExpParser, RegExpSyntaxError, type AST } from '@eslint-community/regexpp';

import { REGEX_HELP } from '../help/filterHelp';
import { createRegexMatcher, type RegexMatcher } from '../regex/regexMatcher';
import { listRequiredLiterals } from '../regex/requiredLiterals';
import { composeText } from '../text/clusters';
import { mapToOriginalRanges } from '../text/foldedOffsets';
import type { SimpleNameRule, TextPattern } from '../types';
import type { FilterDefinition } from './types';

const parser = new RegExpParser({ ecmaVersion: 2024 });

/** The first keystrokes of most patterns, such as `^` and `.*`, match every name. */
const UNIVERSAL_PATTERN = /^\^?(?:\.[*+]?)?$/;

/** Most keystrokes of a pattern: ASCII text, perhaps anchored, which its literal decides. */
const LITERAL_PATTERN = /^\^?(?:[\w -]|\\\.)+(?:\$|\.\*)?$/;
const LITERAL_RULE: SimpleNameRule = { length: { start: 0, end: Infinity }, isSufficient: true };

function parsePattern(source: string, mode: { unicode: boolean }): AST.Pattern | RegExpSyntaxError {
  try {
    return parser.parsePattern(source, 0, source.length, mode);
  } catch (error) {
    if (error instanceof RegExpSyntaxError) return error;
    throw error;
  }
}

/** Unicode syntax reads an emoji as one character, but only legacy syntax allows `\_` or `{`. */
function parseEitherSyntax(source: string): AST.Pattern | RegExpSyntaxError {
  const pattern = parsePattern(source, { unicode: true });
  return pattern instanceof RegExpSyntaxError ? parsePattern(source, { unicode: false }) : pattern;
}

function describeSyntaxError({ message }: RegExpSyntaxError): string {
  return `is not a valid regex (${message.slice(message.lastIndexOf(': ') + 2).toLowerCase()})`;
}

function createTextPatterns(pattern: AST.Pattern, matcher: RegexMatcher): TextPattern[] {
  const unfilteredPattern: TextPattern = {
    directoryLiterals: [],
    matchDirectory: null,
    simpleNameRule: LITERAL_PATTERN.test(pattern.raw) ? LITERAL_RULE : null,
    nameLiterals: [],
    matchName: UNIVERSAL_PATTERN.test(pattern.raw)
      ? null
      : (name) => matcher.hasMatch(composeText(name)),
    locateInName(name) {
      const range = matcher.findMatch(composeText(name));
      return range && mapToOriginalRanges(name, composeText, [range]);
    },
  };
  const literalSets = pattern.alternatives.map(listRequiredLiterals);
  if (literalSets.some((literals) => literals.length === 0)) return [unfilteredPattern];
  return literalSets.map((nameLiterals) => ({ ...unfilteredPattern, nameLiterals }));
}

export const REGEX_FILTER: FilterDefinition = {
  prefix: 'regex:',
  example: 'regex:^IMG_\\d+',
  help: REGEX_HELP,
  isVerbatim: true,
  parseValue(value) {
    if (value === '') return { reason: 'is empty', isIncomplete: true };
    const pattern = parseEitherSyntax(composeText(value));
    if (pattern instanceof RegExpSyntaxError) {
      return { reason: describeSyntaxError(pattern), isIncomplete: false };
    }
    const matcher = createRegexMatcher(pattern);
    if (typeof matcher === 'string') return { reason: matcher, isIncomplete: false };
    return {
      filter: { type: 'text', alternatives: createTextPatterns(pattern, matcher) },
      cacheKey: `regex:${value}`,
    };
  },
  isContinuedBy: () => false,
  suggestValues: () => [],
};
