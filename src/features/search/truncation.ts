/** In dp, at the text size `fine`. */
export const AVERAGE_CHARACTER_WIDTH = 6.7;

/** Shorter names fit any row, and are drawn in one piece. */
const MIN_TRUNCATED_NAME_LENGTH = 16;
const EXTENSION = /\.\w{1,8}$/;
/** A short last word, which often tells two files apart, or else the last four characters. */
const STEM_ENDINGS = {
  long: /[ _][\w()-]{1,8}$|[\w()-]{0,4}$/,
  short: /[ _][\w()-]{1,3}$|[\w()-]{0,4}$/,
};

export type EndingLength = keyof typeof STEM_ENDINGS;
/** Hebrew, Arabic and their neighbors. Splitting such a stem would reorder its parts. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufefc]/;
/** From here on, characters are about twice as wide as Latin ones. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

/** The offset from which a name stays visible when its middle is cut. */
export function getNameEndingOffset(name: string, endingLength: EndingLength): number {
  const extensionOffset = name.search(EXTENSION);
  if (name.length < MIN_TRUNCATED_NAME_LENGTH || extensionOffset === -1) return name.length;
  if (RIGHT_TO_LEFT_CHARACTER.test(name)) return extensionOffset;
  return name.slice(0, extensionOffset).search(STEM_ENDINGS[endingLength]);
}

/** Relative to `AVERAGE_CHARACTER_WIDTH`. */
function getCharacterWidth(character: string): number {
  if (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT) return 2;
  return /[0-9A-Z]/.test(character) ? 1.1 : 1;
}

/** The length of the longest start of `text` that is at most `maxWidth` Latin characters wide. */
function getFittingLength(text: string, maxWidth: number): number {
  let width = 0;
  let length = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
    if (width > maxWidth) break;
    length += character.length;
  }
  return length;
}

/**
 * The offset of the `/` from which `path` is shown so that it fits `maxLength` characters, or 0 for
 * all of it. The last segment always stays.
 */
export function getPathEndingOffset(path: string, maxLength: number): number {
  if (path.length <= maxLength) return 0;
  const offset = path.indexOf('/', path.length - maxLength + 1);
  return offset === -1 ? Math.max(path.lastIndexOf('/'), 0) : offset;
}

/** Where a name breaks onto a second line: after the last separator that fits, if that is late. */
export function getLineBreakOffset(name: string, maxWidth: number): number {
  const fittingLength = getFittingLength(name, maxWidth);
  if (fittingLength === name.length) return name.length;
  const lineEnd = name[fittingLength] === ' ' ? fittingLength + 1 : fittingLength;
  const separatorEnd = name.slice(0, lineEnd).search(/[^ _-]*$/);
  const offset = separatorEnd > fittingLength / 2 ? separatorEnd : fittingLength;
  const extensionOffset = name.search(EXTENSION);
  return extensionOffset > 0 ? Math.min(offset, extensionOffset) : offset;
}
