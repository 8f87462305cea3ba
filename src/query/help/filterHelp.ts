import {
  createDatedSample,
  createDirectorySample,
  createExample,
  createLastMonthSample,
  createRecentSample,
  createSizedSample,
} from './samples';
import type { HelpSection } from './types';

export const KIND_HELP: HelpSection = {
  title: 'Kind',
  description:
    'kind: takes images, videos, documents, folders, audio, archives, apps, other or files, with commas between several.',
  examples: [
    createExample('kind:images', { matches: ['beach.heic', 'map.png'], nonMatches: ['beach.mp4'] }),
    createExample('kind:audio,folders', {
      matches: ['memo.m4a', createDirectorySample('Music')],
      nonMatches: ['lyrics.txt'],
    }),
  ],
};

export const SIZE_HELP: HelpSection = {
  title: 'Size',
  description: 'size: finds files above, below or between sizes in b, kb, mb, gb or tb.',
  examples: [
    createExample('size:>500mb', {
      matches: [createSizedSample('holiday.mp4', 600)],
      nonMatches: [createSizedSample('clip.mp4', 10)],
    }),
    createExample('size:<1mb', {
      matches: [createSizedSample('ticket.pdf', 0.25)],
      nonMatches: [createSizedSample('manual.pdf', 12)],
    }),
    createExample('size:1mb..5mb', {
      matches: [createSizedSample('sunset.jpg', 5)],
      nonMatches: [createSizedSample('panorama.jpg', 18)],
    }),
  ],
};

export const MODIFIED_HELP: HelpSection = {
  title: 'Date modified',
  description:
    'modified: takes today, yesterday, week (from Monday), month, lastmonth, year, a number of days or a date, alone, after > or <, or as a range.',
  examples: [
    createExample('modified:today', {
      matches: [createRecentSample('notes.txt', 0)],
      nonMatches: [createRecentSample('scan.pdf', 1)],
    }),
    createExample('modified:week', {
      matches: [createRecentSample('notes.txt', 0)],
      nonMatches: [createRecentSample('menu.pdf', 8)],
    }),
    createExample('modified:30d', {
      matches: [createRecentSample('menu.pdf', 8)],
      nonMatches: [createRecentSample('lease.pdf', 45)],
    }),
    createExample('modified:lastmonth', {
      matches: [createLastMonthSample('payslip.pdf')],
      nonMatches: [createRecentSample('notes.txt', 0)],
    }),
    createExample('modified:2026-03-15', {
      matches: [createDatedSample('party.jpg', '2026-03-15')],
      nonMatches: [createDatedSample('brunch.jpg', '2026-03-16')],
    }),
    createExample('modified:<2025', {
      matches: [createDatedSample('backup.zip', '2024-12-31')],
      nonMatches: [createDatedSample('fireworks.mp4', '2025-01-01')],
    }),
    createExample('modified:2026-06..2026-08', {
      matches: [createDatedSample('lake.jpg', '2026-08-31')],
      nonMatches: [createDatedSample('timetable.pdf', '2026-09-01')],
    }),
  ],
};

export const REGEX_HELP: HelpSection = {
  title: 'Regular expressions',
  description:
    'regex: tests the name against a pattern, ignoring case, with quotes around a pattern that has spaces.',
  examples: [
    createExample('regex:^IMG_\\d+', { matches: ['img_2041.jpg'], nonMatches: ['IMG_cover.jpg'] }),
    createExample('regex:" \\(\\d\\)\\."', {
      matches: ['ticket (2).pdf'],
      nonMatches: ['ticket 2.pdf'],
    }),
  ],
};

export const EXTENSION_HELP: HelpSection = {
  title: 'Extension',
  description: 'ext: finds files by the part after the last dot, with commas between several.',
  examples: [
    createExample('ext:pdf,docx', {
      matches: ['lease.pdf', 'letter.docx'],
      nonMatches: ['pdf guide.txt'],
    }),
  ],
};
