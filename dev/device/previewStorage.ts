import { getParentPath, getRelativePath, joinPath } from '@/lib/path';
import type { FileEntry } from '@/model/fileEntry';
import { getCanonicalPath } from '@/model/fileLocation';
import type { Thumbnails } from '@/services';
import type { InMemoryDisk } from '@test/fakes/inMemoryDisk';
import { FAT32_OPTIONS } from '@test/fakes/memoryVolume';

import { drawThumbnail } from '../sample/drawThumbnail';
import {
  createCloudFiles,
  createDriveFiles,
  createLargePhoneFiles,
  createPhoneFiles,
  type SampleFile,
} from '../sample/sampleFiles';
import { DRIVE_UUID, VOLUME_PATHS } from './volumePaths';
import { VolumeSnapshots } from './volumeSnapshots';

/** Fills the in-memory disk with sample volumes and with directories read from the computer. */
export class PreviewStorage implements Thumbnails {
  readonly snapshots: VolumeSnapshots;
  /** Object URLs by canonical path. They last until the page unloads. */
  private readonly computerImageUris = new Map<string, string>();

  constructor(
    readonly disk: InMemoryDisk,
    private readonly createdAt: number,
  ) {
    this.snapshots = new VolumeSnapshots(disk);
    disk.addVolume(VOLUME_PATHS.samplePhone, { label: 'Internal storage', isCaseSensitive: false });
    disk.addVolume(VOLUME_PATHS.largePhone, { label: 'Large phone' });
    disk.addVolume(VOLUME_PATHS.cloud, { label: 'iCloud Drive' });
    disk.addVolume(VOLUME_PATHS.drive, { ...FAT32_OPTIONS, label: 'USB drive', uuid: DRIVE_UUID });
    disk.addVolume(VOLUME_PATHS.computer, { label: 'Computer' });
  }

  /** A volume without a snapshot is unchanged, so it is generated again from its seed. */
  async loadVolumes(): Promise<void> {
    const { snapshots, createdAt } = this;
    await snapshots.restoreVolume(VOLUME_PATHS.computer);
    await snapshots.restoreVolume(VOLUME_PATHS.largePhone);
    if (!(await snapshots.restoreVolume(VOLUME_PATHS.samplePhone))) {
      this.writeFiles(VOLUME_PATHS.samplePhone, createPhoneFiles(createdAt));
    }
    if (!(await snapshots.restoreVolume(VOLUME_PATHS.drive))) {
      this.writeFiles(VOLUME_PATHS.drive, createDriveFiles(createdAt));
    }
    if (!(await snapshots.restoreVolume(VOLUME_PATHS.cloud))) {
      for (const file of createCloudFiles(createdAt)) {
        this.disk.addPlaceholder(joinPath(VOLUME_PATHS.cloud, file.relativePath), file);
      }
    }
  }

  /** Generates the 200,000 files on first use. */
  prepareDirectory(path: string): void {
    const { largePhone } = VOLUME_PATHS;
    const isNeeded = getRelativePath(largePhone, path) !== null;
    if (!isNeeded || this.disk.addDirectory(largePhone).children.size > 0) return;
    this.writeFiles(largePhone, createLargePhoneFiles(this.createdAt));
    this.snapshots.scheduleSave(largePhone);
  }

  /** Takes the files of a directory input, and returns the canonical path of their copy. */
  importDirectory(directoryName: string, files: readonly File[]): string {
    const path = joinPath(VOLUME_PATHS.computer, directoryName);
    if (this.disk.hasPath(path)) this.disk.removePath(path);
    this.writeFiles(
      VOLUME_PATHS.computer,
      files.map((file) => ({
        relativePath: file.webkitRelativePath,
        size: file.size,
        modifiedAt: file.lastModified,
      })),
    );
    for (const file of files.filter(({ type }) => type.startsWith('image/'))) {
      const imagePath = joinPath(VOLUME_PATHS.computer, file.webkitRelativePath);
      this.computerImageUris.set(imagePath, URL.createObjectURL(file));
    }
    this.snapshots.scheduleSave(path);
    return path;
  }

  getThumbnailUri(entry: FileEntry): string | null {
    const path = getCanonicalPath(entry);
    if (getRelativePath(VOLUME_PATHS.computer, path) !== null) {
      return this.computerImageUris.get(path) ?? null;
    }
    const hasPicture = (entry.kind === 'image' || entry.kind === 'video') && !entry.isPlaceholder;
    return hasPicture ? drawThumbnail(entry) : null;
  }

  /** Each directory takes the modification time of its newest descendant. */
  private writeFiles(volumePath: string, files: readonly SampleFile[]): void {
    const directoryTimes = new Map<string, number>();
    for (const file of files) {
      this.disk.writeFile(joinPath(volumePath, file.relativePath), file);
      for (let path = getParentPath(file.relativePath); path !== ''; path = getParentPath(path)) {
        directoryTimes.set(path, Math.max(directoryTimes.get(path) ?? 0, file.modifiedAt));
      }
    }
    directoryTimes.forEach((time, path) =>
      this.disk.setModificationTime(joinPath(volumePath, path), time),
    );
  }
}
