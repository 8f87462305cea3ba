import { createStore } from 'zustand/vanilla';

import type { FileEntry } from '@/model/fileEntry';
import type { FileLauncher, Services } from '@/services';
import type { FakeServices } from '@test/fakes/fakeServices';

const MAX_LISTED_ENTRY_COUNT = 5;

/** One thing that the app asked the phone to do. */
export interface HandoffRecord {
  action: string;
  detail: string;
  /** Set where `detail` names a file that can be downloaded. */
  downloadUri?: string;
}

export class HandoffLog {
  /** Oldest first. */
  readonly records = createStore<readonly HandoffRecord[]>(() => []);

  addRecord(record: HandoffRecord): void {
    this.records.setState((records) => [...records, record], true);
  }

  addEntries(action: string, entries: readonly FileEntry[]): void {
    const paths = entries.slice(0, MAX_LISTED_ENTRY_COUNT).map((entry) => entry.path);
    if (entries.length > paths.length) paths.push(`and ${entries.length - paths.length} more`);
    this.addRecord({ action, detail: paths.join('\n') });
  }
}

/** Wraps the fakes that hand something to another app, so that each request shows in `log`. */
export function createLoggingHandoff(
  { fileLauncher, sharing, clipboard }: FakeServices,
  log: HandoffLog,
): Pick<Services, 'fileLauncher' | 'sharing' | 'clipboard'> {
  function logLaunch<Method extends keyof FileLauncher>(method: Method, action: string) {
    return ((entry: FileEntry) => {
      log.addEntries(action, [entry]);
      return fileLauncher[method](entry);
    }) as FileLauncher[Method];
  }

  return {
    fileLauncher: {
      openEntry: logLaunch('openEntry', 'Open'),
      openEntryWithChooser: logLaunch('openEntryWithChooser', 'Open with…'),
      showInFileBrowser: logLaunch('showInFileBrowser', 'Show in file browser'),
      openInShell: logLaunch('openInShell', 'Open in shell'),
    },
    sharing: {
      async shareFiles(entries) {
        await sharing.shareFiles(entries);
        log.addEntries('Share', entries);
      },
      async shareCsvFile(fileName, readChunk) {
        await sharing.shareCsvFile(fileName, readChunk);
        const chunks = sharing.csvFiles.splice(0).map(({ text }) => text);
        const downloadUri = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
        log.addRecord({ action: 'Share CSV', detail: fileName, downloadUri });
      },
    },
    clipboard: {
      async copyText(text) {
        await clipboard.copyText(text);
        log.addRecord({ action: 'Copy to clipboard', detail: text });
      },
    },
  };
}
