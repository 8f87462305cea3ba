/**
 * SQLite drivers pass text as NUL-terminated UTF-8, which loses NUL, unpaired surrogates and a
 * leading byte order mark. Each is stored as the noncharacter U+FFFF and four hexadecimal digits.
 */
const ESCAPE_CHARACTER = '\uffff';
const SURROGATE_PAIR_OR_UNSAFE_UNIT =
  /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff\ufeff\uffff]/g;
const UNSAFE_UNIT_CANDIDATE = /[\0\ud800-\udfff\ufeff\uffff]/;
const ESCAPE_SEQUENCE = /\uffff([0-9a-f]{4})/g;

export function encodeSqlText(text: string): string {
  if (!UNSAFE_UNIT_CANDIDATE.test(text)) return text;
  return text.replace(SURROGATE_PAIR_OR_UNSAFE_UNIT, (match) =>
    match.length === 2
      ? match
      : ESCAPE_CHARACTER + match.charCodeAt(0).toString(16).padStart(4, '0'),
  );
}

export function decodeSqlText(text: string): string {
  if (!text.includes(ESCAPE_CHARACTER)) return text;
  return text.replace(ESCAPE_SEQUENCE, (_, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}
