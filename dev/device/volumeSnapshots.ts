import { joinPath } from '@/lib/path';
import type { InMemoryDisk } from '@test/fakes/inMemoryDisk';
import type { FileOptions, MemoryNode } from '@test/fakes/memoryNode';

const CACHE_NAME = 'preview-volumes';
const SAVE_DELAY_MS = 300;

/** A directory has no `size`, and only a placeholder has `remoteFile`. */
type SnapshotEntry = [
  relativePath: string,
  modifiedAt: number,
  size?: number | null,
  remoteFile?: FileOptions,
];

function createSnapshotEntry(relativePath: string, node: MemoryNode): SnapshotEntry {
  if (node.type === 'directory') return [relativePath, node.modifiedAt];
  const { modifiedAt, size, remoteFile } = node;
  return remoteFile
    ? [relativePath, modifiedAt, size, remoteFile]
    : [relativePath, modifiedAt, size];
}

/** Keeps changed volumes in the browser's cache storage, which has room for 200,000 entries. */
export class VolumeSnapshots {
  private readonly changedVolumePaths = new Set<string>();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly disk: InMemoryDisk) {}

  async deleteSnapshots(): Promise<void> {
    await caches.delete(CACHE_NAME);
  }

  /** Returns false if the volume has no snapshot. */
  async restoreVolume(volumePath: string): Promise<boolean> {
    const response = await caches.match(volumePath, { cacheName: CACHE_NAME });
    if (!response) return false;
    const entries: SnapshotEntry[] = await response.json();
    // Children come first, because adding one changes its directory's modification time.
    for (const [relativePath, modifiedAt, size, remoteFile] of entries.reverse()) {
      const path = joinPath(volumePath, relativePath);
      if (size === undefined) this.disk.addDirectory(path).modifiedAt = modifiedAt;
      else this.disk.writeFile(path, { size, modifiedAt, remoteFile });
    }
    return true;
  }

  scheduleSave(changedPath: string): void {
    this.changedVolumePaths.add(this.disk.getVolume(changedPath).path);
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => void this.saveChanges(), SAVE_DELAY_MS);
  }

  async saveChanges(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    for (const volumePath of this.changedVolumePaths) {
      this.changedVolumePaths.delete(volumePath);
      const entries: SnapshotEntry[] = [];
      this.disk.visitDescendants(volumePath, (path, node) => {
        entries.push(createSnapshotEntry(path, node));
      });
      await cache.put(volumePath, Response.json(entries));
    }
  }
}
