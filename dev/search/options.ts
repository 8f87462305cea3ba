import { parseISO } from 'date-fns/parseISO';
import fs from 'node:fs';
import { parseArgs } from 'node:util';

import { SORT_FIELDS, type SortField, type SortOrder } from '@/model/sortOrder';
import { MAX_QUERY_LENGTH } from '@/query';

export interface SearchOptions {
  rootPath: string;
  queries: string[];
  sortOrder: SortOrder;
  includeHidden: boolean;
  includePackages: boolean;
  isCsv: boolean;
  now: number;
}

const USAGE =
  'npm run -s search -- --root DIR [--sort name|path|size|modified] [--descending] ' +
  '[--include-hidden] [--include-packages] [--now ISO_TIME] [--csv] [--] QUERY...';

function parseRootPath(rootPath: string | undefined): string {
  if (rootPath === undefined) throw new Error(`--root is required. Usage: ${USAGE}`);
  if (!fs.statSync(rootPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--root ${JSON.stringify(rootPath)} is not a directory`);
  }
  return rootPath;
}

function parseSortField(text: string): SortField {
  const field = SORT_FIELDS.find((candidate) => candidate === text);
  if (field) return field;
  throw new Error(`--sort ${JSON.stringify(text)} is not one of ${SORT_FIELDS.join(', ')}`);
}

function parseTime(text: string | undefined): number {
  const time = text === undefined ? Date.now() : parseISO(text).getTime();
  if (!Number.isNaN(time)) return time;
  throw new Error(`--now ${JSON.stringify(text)} is not an ISO 8601 time such as 2026-03-12T09:30`);
}

function parseQueries(queries: string[], isCsv: boolean): string[] {
  if (queries.length === 0) throw new Error(`QUERY is required. Usage: ${USAGE}`);
  if (isCsv && queries.length > 1) throw new Error(`--csv takes one QUERY, not ${queries.length}`);
  const longQuery = queries.find((query) => query.length > MAX_QUERY_LENGTH);
  if (longQuery === undefined) return queries;
  throw new Error(`QUERY has ${longQuery.length} characters; the limit is ${MAX_QUERY_LENGTH}`);
}

export function parseSearchOptions(args: string[]): SearchOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      root: { type: 'string' },
      sort: { type: 'string', default: 'name' },
      descending: { type: 'boolean', default: false },
      'include-hidden': { type: 'boolean', default: false },
      'include-packages': { type: 'boolean', default: false },
      now: { type: 'string' },
      csv: { type: 'boolean', default: false },
    },
  });
  return {
    rootPath: parseRootPath(values.root),
    queries: parseQueries(positionals, values.csv),
    sortOrder: {
      field: parseSortField(values.sort),
      direction: values.descending ? 'desc' : 'asc',
    },
    includeHidden: values['include-hidden'],
    includePackages: values['include-packages'],
    isCsv: values.csv,
    now: parseTime(values.now),
  };
}
