import { findHints } from '@/engine/insights';
import type { SearchIndexReader } from '@/engine/types';
import { runTaskSynchronously } from '@/lib/task';
import type { SortOrder } from '@/model/sortOrder';
import { createCsvReader } from '@/operations';
import { parseQueryText } from '@/query';
import type { ParsedQuery } from '@/query/types';

import { indexDirectory } from './indexDirectory';
import { parseSearchOptions, type SearchOptions } from './options';

/** As in the app, a query with no token in effect matches nothing. */
function listMatches(index: SearchIndexReader, { tokens }: ParsedQuery, sortOrder: SortOrder) {
  if (tokens.length === 0) return [];
  const results = runTaskSynchronously(index.search({ tokens, sortOrder }));
  return results.getRows(results.matches.count);
}

function formatJsonLine(index: SearchIndexReader, text: string, options: SearchOptions): string {
  const query = parseQueryText(text, options.now);
  const rows = listMatches(index, query, options.sortOrder);
  const hints =
    rows.length > 0 ? [] : runTaskSynchronously(findHints(index, query, options.now)).replacements;
  const line = {
    query: text,
    paths: rows.map((row) => index.getEntry(row).relativePath),
    invalidTokens: query.invalidTokens.map((token) => token.text),
    hints: hints.map((hint) => hint.query),
  };
  return `${JSON.stringify(line)}\n`;
}

async function* formatCsv(
  index: SearchIndexReader,
  text: string,
  options: SearchOptions,
  reportWarning: (message: string) => void,
): AsyncGenerator<string> {
  const query = parseQueryText(text, options.now);
  query.invalidTokens.forEach(({ message }) => reportWarning(message));
  const readChunk = createCsvReader(index, listMatches(index, query, options.sortOrder));
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) yield chunk;
}

/** Yields the command's standard output. Throws on a bad option or a root that cannot be indexed. */
export async function* runSearchCommand(
  args: string[],
  reportWarning: (message: string) => void,
): AsyncGenerator<string> {
  const options = parseSearchOptions(args);
  const { index, status } = await indexDirectory(options);
  const { state, skippedDirectoryCount } = status.volumes[0]!;
  if (state !== 'ready') {
    const reason = status.problem ?? 'it cannot be read';
    throw new Error(`--root ${JSON.stringify(options.rootPath)} was not indexed: ${reason}`);
  }
  if (status.problem !== null) reportWarning(`the index is incomplete: ${status.problem}`);
  if (skippedDirectoryCount > 0) {
    reportWarning(`directories that could not be read completely: ${skippedDirectoryCount}`);
  }

  for (const query of options.queries) {
    if (options.isCsv) yield* formatCsv(index, query, options, reportWarning);
    else yield formatJsonLine(index, query, options);
  }
}
