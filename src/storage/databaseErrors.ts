function getErrorMessage(error: unknown): string {
  return String((error as { message?: unknown } | null)?.message);
}

/** True for SQLITE_CORRUPT, SQLITE_NOTADB, and a schema that lacks what its version promises. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|not a database|no such (table|column)/.test(
    getErrorMessage(error),
  );
}

/** True for SQLITE_FULL. */
export function isDiskFullError(error: unknown): boolean {
  return getErrorMessage(error).includes('disk is full');
}
