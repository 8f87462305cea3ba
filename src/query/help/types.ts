export interface HelpSample {
  /** What the screen shows, such as "holiday.mp4 · 600 MB". */
  label: string;
  /** Relative to the root. */
  path: string;
  isDirectory: boolean;
  size: number;
  getModifiedAt(now: number): number;
}

export interface HelpExample {
  query: string;
  matches: HelpSample[];
  nonMatches: HelpSample[];
}

export interface HelpSection {
  title: string;
  description: string;
  examples: HelpExample[];
}
