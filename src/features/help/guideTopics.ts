import type { IconName } from '@/ui';

interface GuideTopic {
  icon: IconName;
  title: string;
  description: string;
}

/** What Help says beyond the query syntax. */
export const GUIDE_TOPICS: readonly GuideTopic[] = [
  {
    icon: 'bulb-outline',
    title: 'When nothing matches',
    description:
      'Filespot offers close searches that do have results, such as a corrected spelling or the same search with one filter less. It also tells you about matches on a drive that isn’t connected.',
  },
  {
    icon: 'home-outline',
    title: 'The start page',
    description:
      'Clear the search field to see quick filters, your recent searches and the files that changed last.',
  },
  {
    icon: 'pie-chart-outline',
    title: 'Freeing up space',
    description:
      'Open Storage from the start page to see what takes the most room. Tap any row to list those files, largest first.',
  },
  {
    icon: 'checkmark-done-outline',
    title: 'Selecting several files',
    description:
      'Touch and hold a result, then tap others or Select all. The bar at the bottom copies, moves, exports, shares or trashes them.',
  },
  {
    icon: 'star-outline',
    title: 'Saving a search',
    description:
      'Tap the star beside the search field. The search waits in Saved, together with its sort order.',
  },
  {
    icon: 'ban-outline',
    title: 'Excluding a folder',
    description:
      'Tap a result and choose “Exclude this folder” to keep that folder out of every search. You can bring it back in Settings.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Your privacy',
    description:
      'The index holds only names, sizes and dates, and stays on this device. Filespot has no account and collects no data.',
  },
];
