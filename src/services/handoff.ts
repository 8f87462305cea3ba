import type { FileEntry } from '@/model/fileEntry';

export type LaunchOutcome = 'launched' | 'noApp';

/** Hands an entry to another app. */
export interface FileLauncher {
  openEntry(entry: FileEntry): Promise<LaunchOutcome>;
  openEntryWithChooser(entry: FileEntry): Promise<LaunchOutcome>;
  /** Shows the directory that holds `entry`. */
  showInFileBrowser(entry: FileEntry): Promise<LaunchOutcome>;
  /** Starts a terminal in `entry` if it is a directory, else in its parent. */
  openInShell(entry: FileEntry): Promise<LaunchOutcome | 'noFileSystemPath' | 'permissionDenied'>;
}

export interface Sharing {
  /** Takes files only, at most `capabilities.maxSharedFileCount`. */
  shareFiles(entries: readonly FileEntry[]): Promise<void>;
  /** Writes each chunk as UTF-8 to a temporary file as it arrives, then shares that file. */
  shareCsvFile(fileName: string, readChunk: () => Promise<string | null>): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
