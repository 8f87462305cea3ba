import type { FileKind } from '@/model/fileKind';

/** Text, folded by `foldText`, that a folded name or path has to contain. Never empty. */
export interface NameLiteral {
  text: string;
  isAtStart: boolean;
  isAtEnd: boolean;
}

/** Decides a name or a directory path from its original spelling and its `foldText` form. */
export type TextPredicate = (text: string, foldedText: string) => boolean;

/** Returns the ranges of `text`, in its original spelling, that a pattern matched, or null. */
export type TextLocator = (text: string) => NumberRange[] | null;

/** Spares calls of `matchName` for the names that satisfy `isSimpleText`. */
export interface SimpleNameRule {
  /** Such a name of any other length does not match. */
  length: NumberRange;
  /** True when such a name matches if it has that length and holds the literals. */
  isSufficient: boolean;
}

/**
 * One way for a text token to match. Plain, path, wildcard and regex tokens all compile to this,
 * so the engine knows nothing of their syntax. An entry matches when all parts hold.
 */
export interface TextPattern {
  /** Looked for in `/` + the parent's display path + `/`. */
  directoryLiterals: NameLiteral[];
  /** Receives that same path, if it holds every literal. Null when the literals decide alone. */
  matchDirectory: TextPredicate | null;
  nameLiterals: NameLiteral[];
  /** Called only for names that hold every literal. Null when the literals decide alone. */
  matchName: TextPredicate | null;
  /** Null without `matchName`, and where nothing is known. */
  simpleNameRule: SimpleNameRule | null;
  /** For highlights only. Receives the same text as `matchDirectory`. */
  locateInDirectory?: TextLocator;
  /** For highlights only. */
  locateInName?: TextLocator;
}

/** From `start` inclusive to `end` exclusive; either may be infinite. */
export interface NumberRange {
  start: number;
  end: number;
}

export type TokenFilter =
  | { type: 'text'; alternatives: TextPattern[] }
  | { type: 'kind'; kinds: FileKind[] }
  /** Each as `getExtension` returns it. */
  | { type: 'extension'; extensions: string[] }
  | { type: 'size'; range: NumberRange }
  | { type: 'modified'; range: NumberRange };

/** A part of the query text, from `start` inclusive to `end` exclusive. */
export interface TokenSpan {
  text: string;
  start: number;
  end: number;
}

export interface QueryToken extends TokenSpan {
  filter: TokenFilter;
  /** Equal for two tokens only when their filters match the same entries. */
  cacheKey: string;
  isNegated: boolean;
}

export interface InvalidToken extends TokenSpan {
  /** For the user: quotes the token and gives one valid example. */
  message: string;
  /** While an invalid regex stands, the previous results stay on screen. */
  isRegex: boolean;
}

export interface ParsedQuery {
  text: string;
  /** The tokens in effect. Incomplete and invalid ones are left out. */
  tokens: QueryToken[];
  invalidTokens: InvalidToken[];
}
