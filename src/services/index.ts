import type { FileSource } from './fileSource';
import type { Clipboard, FileLauncher, Sharing } from './handoff';
import type { DatabaseProvider, KeyValueStorage } from './persistence';
import type { AllFilesAccess, DirectoryPicker, ExternalVolumes } from './storageAccess';
import type {
  AppLifecycle,
  BackgroundSync,
  Capabilities,
  Clock,
  Haptics,
  OngoingNotification,
} from './system';
import type { PlatformViews, Thumbnails } from './views';

export type * from './fileSource';
export type * from './handoff';
export type * from './persistence';
export type * from './storageAccess';
export type * from './system';
export type * from './views';

/** Everything that touches the device. */
export interface Services {
  appVersion: string;
  capabilities: Capabilities;
  clock: Clock;
  createId: () => string;
  fileSource: FileSource;
  directoryPicker: DirectoryPicker;
  allFilesAccess: AllFilesAccess;
  externalVolumes: ExternalVolumes;
  appLifecycle: AppLifecycle;
  databases: DatabaseProvider;
  keyValueStorage: KeyValueStorage;
  fileLauncher: FileLauncher;
  sharing: Sharing;
  clipboard: Clipboard;
  thumbnails: Thumbnails;
  views: PlatformViews;
  ongoingNotification: OngoingNotification;
  backgroundSync: BackgroundSync;
  haptics: Haptics;
}
