import { foldClusters } from './clusters';

export type FoldFunction = (text: string) => string;

/** Phone keyboards substitute the typographic ones for `"`. */
export const QUOTE_CHARACTERS = '"“”„«»';

const QUOTE = new RegExp(`[${QUOTE_CHARACTERS}]`, 'g');
const APOSTROPHE = /[‘’ʼ´\u1ffd]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const WHITESPACE = /[\s\u0085]/g;
const ACCENTED_LATIN_OR_GREEK_LETTER = /([a-z\u00df-\u02af\u0370-\u03ff])[\u0300-\u036f]+/g;

/** Letters whose accent is part of the glyph, so that Unicode gives them no decomposition. */
const STROKED_LETTERS = 'łøđðħŧƀɨƶǥ';
const UNSTROKED_LETTERS = 'loddhtbizg';
const STROKED_LETTER = new RegExp(`[${STROKED_LETTERS}]`, 'g');

const MAX_CACHED_CLUSTER_COUNT = 20_000;

function decomposeAndFoldCase(cluster: string): string {
  return (
    cluster
      .replace(APOSTROPHE, "'")
      .normalize('NFKD')
      // The round trip turns ẞ and ß into ss, and ı into i.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/i\u0307/g, 'i')
      .replace(/ς/g, 'σ')
      .replace(/æ/g, 'ae')
      .replace(/œ/g, 'oe')
      .replace(QUOTE, '"')
      .replace(DASH, '-')
      .replace(WHITESPACE, ' ')
      // U+0000 separates names in the index, and only a real slash separates path segments.
      .replace(/\0/g, '\ufffd')
      .replace(/\//g, cluster.startsWith('/') ? '/' : '／')
  );
}

function removeAccents(decomposedText: string): string {
  return decomposedText
    .replace(ACCENTED_LATIN_OR_GREEK_LETTER, '$1')
    .replace(STROKED_LETTER, (letter) => UNSTROKED_LETTERS.charAt(STROKED_LETTERS.indexOf(letter)));
}

/** Results are cached by cluster: on Android, case mapping and normalization call into Java. */
function createFoldFunction(foldToDecomposed: (cluster: string) => string): FoldFunction {
  const cache = new Map<string, string>();

  function foldCluster(cluster: string): string {
    let foldedCluster = cache.get(cluster);
    if (foldedCluster === undefined) {
      if (cache.size >= MAX_CACHED_CLUSTER_COUNT) cache.clear();
      // Composing keeps は from being a substring of ば.
      foldedCluster = foldToDecomposed(cluster).normalize('NFC');
      cache.set(cluster, foldedCluster);
    }
    return foldedCluster;
  }

  return (text) => foldClusters(text, foldCluster);
}

/**
 * Removes every difference that matching ignores: case, composition, width, ligatures, the style
 * of quotes, dashes and spaces, and the accents of Latin and Greek letters. Independent of the locale.
 */
export const foldText = createFoldFunction((cluster) =>
  removeAccents(decomposeAndFoldCase(cluster)),
);

const foldKeepingAccents = createFoldFunction(decomposeAndFoldCase);

/** A term with an accent finds only that spelling; one without finds every spelling. */
export function selectFoldFunction(term: string): FoldFunction {
  return foldKeepingAccents(term) === foldText(term) ? foldText : foldKeepingAccents;
}
