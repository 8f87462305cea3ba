import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatSize } from '@/lib/format';

import type { HelpExample, HelpSample } from './types';

function createFile(path: string, detail?: string): HelpSample {
  const label = detail === undefined ? path : `${path} · ${detail}`;
  return { label, path, isDirectory: false, size: 1024, getModifiedAt: (now) => now };
}

export function createDirectorySample(path: string): HelpSample {
  return { ...createFile(path, 'folder'), isDirectory: true };
}

export function createSizedSample(path: string, megabyteCount: number): HelpSample {
  const size = megabyteCount * 1024 ** 2;
  return { ...createFile(path, formatSize(size)), size };
}

export function createDatedSample(path: string, isoDate: string): HelpSample {
  const modifiedAt = parseISO(`${isoDate}T12:00`).getTime();
  return { ...createFile(path, formatDate(modifiedAt)), getModifiedAt: () => modifiedAt };
}

export function createRecentSample(path: string, ageInDays: number): HelpSample {
  const detail = ['today', 'yesterday'][ageInDays] ?? `${ageInDays} days ago`;
  return {
    ...createFile(path, detail),
    getModifiedAt: (now) => addDays(now, -ageInDays).getTime(),
  };
}

export function createLastMonthSample(path: string): HelpSample {
  return {
    ...createFile(path, 'last month'),
    getModifiedAt: (now) => addMonths(now, -1).getTime(),
  };
}

/** A string stands for a file at that path. */
export function createExample(
  query: string,
  samples: Record<'matches' | 'nonMatches', (string | HelpSample)[]>,
): HelpExample {
  const toSample = (sample: string | HelpSample) =>
    typeof sample === 'string' ? createFile(sample) : sample;
  return {
    query,
    matches: samples.matches.map(toSample),
    nonMatches: samples.nonMatches.map(toSample),
  };
}
