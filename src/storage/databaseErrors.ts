function getErrorMessage(error: unknown): string {
  return String((error as { message?: unknown } | null)?.message);
}

/** True for SQLITE_CORRUPT and SQLITE_NOTADB. */
export function isDamagedFileError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|not a database/.test(
    getErrorMessage(error),
  );
}

/**
 * Also true for a schema that lacks what its version promises. A faulty statement gives that error
 * too, so it justifies replacing only a rebuildable database.
 */
export function isCorruptionError(error: unknown): boolean {
  return isDamagedFileError(error) || /no such (table|column)/.test(getErrorMessage(error));
}

/** True for SQLITE_FULL. */
export function isDiskFullError(error: unknown): boolean {
  return getErrorMessage(error).includes('disk is full');
}
