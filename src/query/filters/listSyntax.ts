/** Completes the last item of the comma-separated `value` with each candidate not yet in it. */
export function completeListItem(value: string, candidates: readonly string[]): string[] {
  const head = value.slice(0, value.lastIndexOf(',') + 1);
  const earlierItems = head.split(',');
  const typedItem = value.slice(head.length);
  return candidates
    .filter((candidate) => candidate.startsWith(typedItem) && !earlierItems.includes(candidate))
    .map((candidate) => head + candidate);
}
