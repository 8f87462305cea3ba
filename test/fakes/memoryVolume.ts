import { FileSourceError } from '@/model/fileSourceError';

const MAX_NAME_BYTE_LENGTH = 255;

/** How one file system behaves. Tests may assign to the members that are not read-only. */
export interface MemoryVolume {
  readonly path: string;
  /** The name of the volume's top directory in a `RootDirectory`; by default its base name. */
  readonly label: string | null;
  /** Set for a removable volume that the system reports. */
  readonly uuid: string | null;
  readonly isCaseSensitive: boolean;
  /** Entries carry opaque ids that change on rename, and roots have no file system path. */
  readonly hasDocumentIds: boolean;
  /** Change it through `InMemoryDisk.setVolumeMounted`, which notifies subscribers. */
  isMounted: boolean;
  isReadOnly: boolean;
  freeByteCount: number;
  maxFileSize: number;
  /** False makes `moveEntry` return null even inside the volume. */
  supportsMove: boolean;
  keepsModificationTime: boolean;
  forbiddenNamePattern: RegExp | null;
  /** The name that an entry gets in place of the requested one, as with Android's providers. */
  adjustName: (name: string) => string;
}

export type VolumeOptions = Partial<Omit<MemoryVolume, 'path'>>;

export const FAT32_OPTIONS: VolumeOptions = {
  isCaseSensitive: false,
  maxFileSize: 2 ** 32 - 1,
  forbiddenNamePattern: /["*:<>?\\|]/,
};

export function createMemoryVolume(path: string, options: VolumeOptions): MemoryVolume {
  return {
    path,
    label: null,
    uuid: null,
    isCaseSensitive: true,
    hasDocumentIds: false,
    isMounted: true,
    isReadOnly: false,
    freeByteCount: Infinity,
    maxFileSize: Infinity,
    supportsMove: true,
    keepsModificationTime: true,
    forbiddenNamePattern: null,
    adjustName: (name) => name,
    ...options,
  };
}

/** The Hermes command-line VM has no `TextEncoder`. */
export function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '%').length;
}

export function isSinglePathSegment(name: string): boolean {
  return name !== '' && name !== '.' && name !== '..' && !/[/\0]/.test(name);
}

export function assertWritable(volume: MemoryVolume): void {
  if (volume.isReadOnly) throw new FileSourceError('readOnly', `${volume.path} is read-only`);
}

export function assertValidName(volume: MemoryVolume, name: string): void {
  const isValid =
    isSinglePathSegment(name) &&
    countUtf8Bytes(name) <= MAX_NAME_BYTE_LENGTH &&
    !volume.forbiddenNamePattern?.test(name);
  if (!isValid) throw new FileSourceError('invalidName', `${volume.path} rejects name "${name}"`);
}

export function reserveSpace(volume: MemoryVolume, byteCount: number): void {
  if (byteCount > volume.maxFileSize) {
    throw new FileSourceError('fileTooLarge', `${byteCount} bytes exceed maxFileSize`);
  }
  if (byteCount > volume.freeByteCount) {
    throw new FileSourceError('noSpace', `${byteCount} bytes exceed freeByteCount`);
  }
  volume.freeByteCount -= byteCount;
}
