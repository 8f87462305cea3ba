import type { FileEntry } from '@/model/fileEntry';
import { getFileSystemPath } from '@/model/fileLocation';
import type { Clipboard, FileLauncher, LaunchOutcome, Sharing } from '@/services';

type ShellOutcome = Awaited<ReturnType<FileLauncher['openInShell']>>;

export class FakeFileLauncher implements FileLauncher {
  /** Every request, whatever its outcome. */
  readonly launches: { method: keyof FileLauncher; entry: FileEntry }[] = [];
  outcome: LaunchOutcome = 'launched';
  shellOutcome: ShellOutcome = 'launched';

  async openEntry(entry: FileEntry): Promise<LaunchOutcome> {
    this.launches.push({ method: 'openEntry', entry });
    return this.outcome;
  }

  async openEntryWithChooser(entry: FileEntry): Promise<LaunchOutcome> {
    this.launches.push({ method: 'openEntryWithChooser', entry });
    return this.outcome;
  }

  async showInFileBrowser(entry: FileEntry): Promise<LaunchOutcome> {
    this.launches.push({ method: 'showInFileBrowser', entry });
    return this.outcome;
  }

  async openInShell(entry: FileEntry): Promise<ShellOutcome> {
    this.launches.push({ method: 'openInShell', entry });
    return getFileSystemPath(entry) === null ? 'noFileSystemPath' : this.shellOutcome;
  }
}

export class FakeSharing implements Sharing {
  /** One array per request. */
  readonly sharedFiles: (readonly FileEntry[])[] = [];
  readonly csvFiles: { fileName: string; text: string }[] = [];
  /** While set, every request rejects with it. */
  error: Error | null = null;

  constructor(private readonly maxFileCount: number) {}

  async shareFiles(entries: readonly FileEntry[]): Promise<void> {
    if (this.error) throw this.error;
    if (entries.length === 0 || entries.length > this.maxFileCount) {
      throw new Error(`entries has length ${entries.length}, outside 1 to ${this.maxFileCount}`);
    }
    if (entries.some((entry) => entry.isDirectory)) throw new Error('entries holds a directory');
    this.sharedFiles.push(entries);
  }

  async shareCsvFile(fileName: string, readChunk: () => Promise<string | null>): Promise<void> {
    if (this.error) throw this.error;
    let text = '';
    for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) text += chunk;
    this.csvFiles.push({ fileName, text });
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}
