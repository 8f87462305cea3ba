/** Shorter names fit any row, and are drawn in one piece. */
const MIN_TRUNCATED_NAME_LENGTH = 16;
/** An extension with up to four characters of the stem, after one that is not a space. */
const NAME_ENDING = /[\w()-]([\w()-]{0,4}\.\w{1,8})$|(\.\w{1,8})$/;

/** The offset from which a name stays visible when its middle is cut. */
export function getNameEndingOffset(name: string): number {
  const match = name.length < MIN_TRUNCATED_NAME_LENGTH ? null : NAME_ENDING.exec(name);
  return name.length - (match?.[1] ?? match?.[2] ?? '').length;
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
