export interface ApproximateMatch {
  text: string;
  /** Insertions, deletions, substitutions and swaps of two neighbors. */
  editCount: number;
}

/** A cell is `editCount * EDIT_COST + start`, so the least has the fewest edits and starts first. */
const EDIT_COST = 1024;

/**
 * Returns the longest substring of `text` with the fewest edits from `term` (Sellers' algorithm,
 * with transpositions). `text` has to be shorter than `EDIT_COST`.
 */
export function findApproximateMatch(term: string, text: string): ApproximateMatch {
  let olderRow: number[] = [];
  let previousRow: number[] = [];
  let row: number[] = [];
  for (let start = 0; start <= text.length; start++) row.push(start);

  for (let termIndex = 0; termIndex < term.length; termIndex++) {
    olderRow = previousRow;
    previousRow = row;
    row = [previousRow[0]! + EDIT_COST];
    const character = term[termIndex];
    const previousCharacter = term[termIndex - 1];
    for (let textIndex = 0; textIndex < text.length; textIndex++) {
      const substitution =
        previousRow[textIndex]! + (text[textIndex] === character ? 0 : EDIT_COST);
      const deletion = previousRow[textIndex + 1]! + EDIT_COST;
      const insertion = row[textIndex]! + EDIT_COST;
      const isSwap = text[textIndex] === previousCharacter && text[textIndex - 1] === character;
      const swap = isSwap ? olderRow[textIndex - 1]! + EDIT_COST : Infinity;
      row.push(Math.min(substitution, deletion, insertion, swap));
    }
  }

  const bestCell = Math.min(...row);
  return {
    text: text.slice(bestCell % EDIT_COST, row.lastIndexOf(bestCell)),
    editCount: Math.floor(bestCell / EDIT_COST),
  };
}
