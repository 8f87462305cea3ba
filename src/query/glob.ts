import { isSimpleText } from './text/clusters';
import { mapCodePointEnds, mapToOriginalRanges } from './text/foldedOffsets';
import { foldText, type FoldFunction } from './text/foldText';
import type { NumberRange, TextLocator, TextPredicate } from './types';

/** Folded literal text, or null for `?`. */
type GlobPart = string | null;

/** The parts between two `*`. */
interface GlobSegment {
  parts: GlobPart[];
  /** The length of a match in which each `?` takes one code unit. */
  minLength: number;
}

interface Subject {
  text: string;
  /** Null when each `?` takes one code unit. */
  codePointEnds: (number | undefined)[] | null;
}

export interface Glob {
  /** The lengths that a text which satisfies `isSimpleText` needs. Empty when none can match. */
  simpleLength: NumberRange;
  matchText: TextPredicate;
  locateMatch: TextLocator;
}

const NO_MATCH = -1;

function parseSegment(source: string, fold: FoldFunction): GlobSegment {
  const parts = (source.match(/\?|[^?]+/g) ?? []).map((part) => (part === '?' ? null : fold(part)));
  return { parts, minLength: parts.reduce((sum, part) => sum + (part?.length ?? 1), 0) };
}

/** Returns where `parts` end when matched at `start`. Adds each literal's range to `ranges`. */
function matchParts(
  parts: GlobPart[],
  { text, codePointEnds }: Subject,
  start: number,
  ranges?: NumberRange[],
): number {
  let offset = start;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    if (typeof part === 'string') {
      if (!text.startsWith(part, offset)) return NO_MATCH;
      ranges?.push({ start: offset, end: offset + part.length });
      offset += part.length;
    } else {
      offset = codePointEnds === null ? offset + 1 : (codePointEnds[offset] ?? Infinity);
      if (offset > text.length) return NO_MATCH;
    }
  }
  return offset;
}

/** Each segment takes its leftmost match and is never revisited, so `*` causes no backtracking. */
function matchSegments(segments: GlobSegment[], subject: Subject, ranges?: NumberRange[]): boolean {
  const { text } = subject;
  let offset = 0;
  for (let index = 0; index < segments.length; index++) {
    const { parts, minLength } = segments[index]!;
    const isLast = index === segments.length - 1;
    const lastStart = index === 0 ? 0 : text.length - minLength;
    const firstPart = parts[0];
    let start = isLast && subject.codePointEnds === null ? Math.max(offset, lastStart) : offset;
    for (; ; start++) {
      if (index > 0 && typeof firstPart === 'string') start = text.indexOf(firstPart, start);
      if (start === NO_MATCH || start > lastStart) return false;
      offset = matchParts(parts, subject, start);
      if (isLast ? offset === text.length : offset !== NO_MATCH) break;
    }
    if (ranges !== undefined) matchParts(parts, subject, start, ranges);
  }
  return true;
}

/** `source` covers the whole text: `*` is any run, `?` one code point of the composed text. */
export function compileGlob(source: string, fold: FoldFunction): Glob {
  const segments = source.split(/\*+/).map((segment) => parseSegment(segment, fold));
  const hasQuestionMark = source.includes('?');

  function createSubject(text: string, foldedText: string): Subject {
    return {
      text: fold === foldText ? foldedText : fold(text),
      codePointEnds: hasQuestionMark && !isSimpleText(text) ? mapCodePointEnds(text, fold) : null,
    };
  }

  const minLength = segments.reduce((sum, segment) => sum + segment.minLength, 0);
  const lengthLimit = segments.length > 1 ? Infinity : minLength + 1;
  return {
    simpleLength: { start: minLength, end: isSimpleText(fold(source)) ? lengthLimit : minLength },
    matchText: (text, foldedText) => matchSegments(segments, createSubject(text, foldedText)),
    locateMatch(text) {
      const ranges: NumberRange[] = [];
      const isMatch = matchSegments(segments, createSubject(text, foldText(text)), ranges);
      return isMatch ? mapToOriginalRanges(text, fold, ranges) : null;
    },
  };
}
