import { REGEX_FILTER } from './filters/regexFilter';
import { isRejection, type AcceptedFilter } from './filters/types';
import { isOpenEnded, splitIntoLexemes, type Lexeme, type TermLexeme } from './lexer';
import { compileTextTerm } from './textTerm';
import type { InvalidToken, ParsedQuery, QueryToken } from './types';

export const MAX_QUERY_LENGTH = 500;

function compileTerm({ alternatives }: TermLexeme): AcceptedFilter | null {
  const terms = alternatives.filter((term) => term !== '');
  if (terms.length === 0) return null;
  return {
    filter: { type: 'text', alternatives: terms.flatMap(compileTextTerm) },
    cacheKey: JSON.stringify(terms),
  };
}

function createToken({ text, start, end, isNegated }: Lexeme, result: AcceptedFilter): QueryToken {
  return { text, start, end, isNegated, filter: result.filter, cacheKey: result.cacheKey };
}

function createOverlongToken(text: string): InvalidToken {
  const message = `A search can have at most ${MAX_QUERY_LENGTH} characters.`;
  return { text, start: 0, end: text.length, message, isRegex: false };
}

/** `now`, in milliseconds since the epoch, anchors relative dates such as `modified:today`. */
export function parseQueryText(text: string, now: number): ParsedQuery {
  if (text.length > MAX_QUERY_LENGTH) {
    return { text, tokens: [], invalidTokens: [createOverlongToken(text)] };
  }
  const query: ParsedQuery = { text, tokens: [], invalidTokens: [] };
  splitIntoLexemes(text).forEach((lexeme, index, lexemes) => {
    if (lexeme.type === 'term') {
      const term = compileTerm(lexeme);
      if (term !== null) query.tokens.push(createToken(lexeme, term));
      return;
    }
    const { definition, value } = lexeme;
    const result = definition.parseValue(value, now);
    if (!isRejection(result)) {
      query.tokens.push(createToken(lexeme, result));
      return;
    }
    const isBeingTyped = index === lexemes.length - 1 && isOpenEnded(lexeme, text.length);
    if (result.isIncomplete && isBeingTyped) return;
    const reason = value === '' ? 'needs a value' : result.reason;
    query.invalidTokens.push({
      text: lexeme.text,
      start: lexeme.start,
      end: lexeme.end,
      message: `“${lexeme.text}” ${reason}. Try ${definition.example}`,
      isRegex: definition === REGEX_FILTER && value !== '',
    });
  });
  return query;
}
