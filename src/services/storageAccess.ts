import type { RootDirectory } from '@/model/fileLocation';

export interface DirectoryPicker {
  /** Opens the system picker, at `initialRoot` where it can. Null when the user cancels. */
  pickDirectory(initialRoot?: RootDirectory): Promise<RootDirectory | null>;
  /** Gives up the grant of `root.uri`. Picking one directory twice may yield one shared grant. */
  releaseDirectory(root: RootDirectory): Promise<void>;
}

export interface AllFilesAccess {
  /** Opens the system's permission page if needed. Returns the shared storage, or null if refused. */
  requestAccess(): Promise<RootDirectory | null>;
}

export interface MountedVolume {
  uuid: string;
  label: string;
}

export interface ExternalVolumes {
  /** Always empty where `capabilities.detectsExternalVolumes` is false. */
  listMountedVolumes(): Promise<MountedVolume[]>;
  /** Calls `listener` after any mount or unmount. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
  /** Asks the user for the volume unless it is readable already. Null if refused. */
  requestAccess(volume: MountedVolume): Promise<RootDirectory | null>;
}
