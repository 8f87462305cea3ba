/**
 * The cursor after an edit: the end of the changed part. The platforms report a text change and
 * its selection change in different orders, so the text alone has to tell.
 */
export function getCursorAfterEdit(previousText: string, text: string): number {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText[previousText.length - 1 - suffixLength] === text[text.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return text.length - suffixLength;
}
