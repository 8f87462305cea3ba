import { COMBINING_MARKS } from './combiningMarks';

const NON_PLAIN_CHARACTER = /[^ -~]/;

/** Printable ASCII and the basic Greek, Cyrillic, Hebrew, Arabic, kana, Han and Hangul letters. */
const SIMPLE_CHARACTERS =
  ' -~\u0388-\u03ce\u0400-\u045f\u05d0-\u05ea\u0621-\u064a\u3041-\u3096\u30a1-\u30fc' +
  '\u4e00-\u9fff\uac00-\ud7a3';
const NON_SIMPLE_CHARACTER = new RegExp(`[^${SIMPLE_CHARACTERS}]`);
/** Neither a simple character nor a composed Latin one joins the cluster before it. */
const POSSIBLE_EXTENDER = new RegExp(`[^${SIMPLE_CHARACTERS}\u00a0-\u02af]`);

const CODE_POINT = '(?:[\\ud800-\\udbff][\\udc00-\\udfff]|[^])';
const HANGUL_VOWELS_AND_FINALS = '\u1160-\u11ff';
const HALF_WIDTH_VOICING_MARKS = '\uff9e\uff9f';
const SKIN_TONE = '\\ud83c[\\udffb-\\udfff]';
const JOINED_EMOJI = '\\u200d(?:[\\ud800-\\udbff][\\udc00-\\udfff]|[\\u2190-\\u2bff])';
// The lookahead spares ASCII text the scan of a class with some 200 ranges.
const EXTENDER =
  `(?![ -~])(?:[${COMBINING_MARKS}${HANGUL_VOWELS_AND_FINALS}${HALF_WIDTH_VOICING_MARKS}]` +
  `|${SKIN_TONE}|${JOINED_EMOJI})`;
const CLUSTER = `${CODE_POINT}(?:${EXTENDER})*`;

const CLUSTER_PATTERN = new RegExp(CLUSTER, 'g');
const PLAIN_RUN_OR_CLUSTER_PATTERN = new RegExp(`([ -~]+)(?!${EXTENDER})|${CLUSTER}`, 'g');

/** True for printable ASCII, where each code unit is one character and folds to one. */
export function isPlainText(text: string): boolean {
  return !NON_PLAIN_CHARACTER.test(text);
}

/** True when each code unit is one character and folds to one simple one; only ASCII to ASCII. */
export function isSimpleText(text: string): boolean {
  return !NON_SIMPLE_CHARACTER.test(text);
}

/** Returns NFC. On Android `normalize` calls into Java, so plain text skips it. */
export function composeText(text: string): string {
  return isPlainText(text) ? text : text.normalize('NFC');
}

/**
 * A cluster is a code point with the marks and modifiers that follow it. Normalization does not
 * reach across clusters, so each can be folded alone.
 */
export function splitIntoClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/** For text whose clusters are single code units; on Hermes, faster than a pattern. */
function foldCodeUnits(text: string, foldCluster: (cluster: string) => string): string {
  let foldedText = '';
  let runStart = 0;
  for (let index = 0; index < text.length; index++) {
    if (text.charCodeAt(index) < 0x80) continue;
    if (index > runStart) foldedText += text.slice(runStart, index).toLowerCase();
    foldedText += foldCluster(text[index]!);
    runStart = index + 1;
  }
  return foldedText + text.slice(runStart).toLowerCase();
}

/** Lower-cases each run of plain text and passes every other cluster through `foldCluster`. */
export function foldClusters(text: string, foldCluster: (cluster: string) => string): string {
  if (isPlainText(text)) return text.toLowerCase();
  if (!POSSIBLE_EXTENDER.test(text)) return foldCodeUnits(text, foldCluster);
  return text.replace(PLAIN_RUN_OR_CLUSTER_PATTERN, (match, plainRun: string | undefined) =>
    plainRun === undefined ? foldCluster(match) : plainRun.toLowerCase(),
  );
}
