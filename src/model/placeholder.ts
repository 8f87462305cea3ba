const PLACEHOLDER_SUFFIX = '.icloud';

/** Returns `name` for the iCloud placeholder `.name.icloud`, and null for any other file name. */
export function parsePlaceholderName(fileName: string): string | null {
  const isPlaceholder =
    fileName.startsWith('.') &&
    fileName.endsWith(PLACEHOLDER_SUFFIX) &&
    fileName.length > PLACEHOLDER_SUFFIX.length + 1;
  return isPlaceholder ? fileName.slice(1, -PLACEHOLDER_SUFFIX.length) : null;
}
