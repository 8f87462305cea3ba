import type { NameLiteral } from '@/query/types';

export function createLiteralMatcher(literal: NameLiteral): (foldedText: string) => boolean {
  const { text, isAtStart, isAtEnd } = literal;
  if (isAtStart && isAtEnd) return (foldedText) => foldedText === text;
  if (isAtStart) return (foldedText) => foldedText.startsWith(text);
  if (isAtEnd) return (foldedText) => foldedText.endsWith(text);
  return (foldedText) => foldedText.includes(text);
}

/** True when every text that holds `literal` also holds `otherLiteral`. */
export function impliesLiteral(literal: NameLiteral, otherLiteral: NameLiteral): boolean {
  return (
    (literal.isAtStart || !otherLiteral.isAtStart) &&
    (literal.isAtEnd || !otherLiteral.isAtEnd) &&
    createLiteralMatcher(otherLiteral)(literal.text)
  );
}
