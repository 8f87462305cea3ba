import { FILTER_DEFINITIONS } from '../filters/filterTable';
import { createExample, createSizedSample } from './samples';
import type { HelpSection } from './types';

const TERM_SECTIONS: HelpSection[] = [
  {
    title: 'Words',
    description: 'A name matches when it contains every word you type, in any order and any case.',
    examples: [
      createExample('repo', { matches: ['Report.PDF'], nonMatches: ['Receipt.pdf'] }),
      createExample('tax 2025', { matches: ['2025 tax return.pdf'], nonMatches: ['tax 2024.pdf'] }),
    ],
  },
  {
    title: 'Phrases',
    description: 'Quotes keep words together, spaces included.',
    examples: [
      createExample('"tax return"', {
        matches: ['tax return.pdf'],
        nonMatches: ['return tax.pdf'],
      }),
    ],
  },
  {
    title: 'Accents',
    description: 'A word without accents finds every spelling, and one with accents only its own.',
    examples: [
      createExample('cafe', { matches: ['café.jpg', 'cafe.jpg'], nonMatches: ['coffee.jpg'] }),
      createExample('café', { matches: ['café.jpg'], nonMatches: ['cafe.jpg'] }),
    ],
  },
  {
    title: 'Wildcards',
    description: '* stands for any characters and ? for one, in a pattern for the whole name.',
    examples: [
      createExample('*.pdf', { matches: ['lease.pdf'], nonMatches: ['lease.pdf.zip'] }),
      createExample('IMG_????.jpg', { matches: ['IMG_2041.jpg'], nonMatches: ['IMG_20411.jpg'] }),
    ],
  },
  {
    title: 'Folders and paths',
    description:
      'A word with / is looked for in the whole path, and one that starts with // at the start of the path.',
    examples: [
      createExample('Docs/Invoices', {
        matches: ['Docs/Invoices/2025/may.pdf'],
        nonMatches: ['Docs/Other/may.pdf'],
      }),
      createExample('Tax/*.pdf', {
        matches: ['Tax/2025/return.pdf'],
        nonMatches: ['Tax/2025/notes.txt'],
      }),
      createExample('*chat*/', { matches: ['Chat media/clip.mp4'], nonMatches: ['chat.txt'] }),
    ],
  },
];

const COMBINATION_SECTIONS: HelpSection[] = [
  {
    title: 'One or the other',
    description: '| between words, without spaces, finds either of them.',
    examples: [
      createExample('invoice|receipt', {
        matches: ['invoice 12.pdf', 'receipt.png'],
        nonMatches: ['quote.pdf'],
      }),
    ],
  },
  {
    title: 'Leaving things out',
    description: '! before a word or a filter leaves out what it would find.',
    examples: [
      createExample('report !draft', { matches: ['report.pdf'], nonMatches: ['report draft.pdf'] }),
      createExample('trip !kind:images', { matches: ['trip.pdf'], nonMatches: ['trip.jpg'] }),
    ],
  },
  {
    title: 'Combining',
    description: 'Use as many words and filters as you like, and a result has to match them all.',
    examples: [
      createExample('kind:videos size:>500mb', {
        matches: [createSizedSample('holiday.mp4', 600)],
        nonMatches: [createSizedSample('clip.mp4', 10), createSizedSample('backup.zip', 900)],
      }),
    ],
  },
];

export const HELP_SECTIONS: readonly HelpSection[] = [
  ...TERM_SECTIONS,
  ...FILTER_DEFINITIONS.map(({ help }) => help),
  ...COMBINATION_SECTIONS,
];
