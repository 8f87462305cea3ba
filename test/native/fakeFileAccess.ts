import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { CommonFileAccess } from '../../modules/file-access/FileAccessModule';

/** Small, so that a few files make several chunks. */
const CHUNK_SIZE = 2;

export function createNativeError(code: string): Error {
  return Object.assign(new Error(`The native call failed with ${code}`), { code });
}

function getErrorCode(error: unknown): string {
  return (error as { code: string }).code;
}

/** The functions that both platforms share, on a temporary directory that stands for the device. */
export class FakeFileAccess implements CommonFileAccess {
  readonly cancelledCopyIds: number[] = [];
  private readonly deviceDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'file-access-'));
  private readonly chunksByListingId = new Map<number, string[]>();

  writeFile(devicePath: string, contents = ''): void {
    this.addDirectory(path.dirname(devicePath));
    fs.writeFileSync(this.getHostPath(devicePath), contents);
  }

  addDirectory(devicePath: string): void {
    fs.mkdirSync(this.getHostPath(devicePath), { recursive: true });
  }

  /** Null when the file does not exist. */
  readFile(devicePath: string): string | null {
    const hostPath = this.getHostPath(devicePath);
    return fs.existsSync(hostPath) ? fs.readFileSync(hostPath, 'utf8') : null;
  }

  removePath(devicePath: string): void {
    fs.rmSync(this.getHostPath(devicePath), { recursive: true });
  }

  async listDirectories(listingId: number, addresses: string[]) {
    const chunks = addresses.flatMap((address, directoryIndex) => {
      const { children, errorCode } = this.readDirectory(address);
      const header = { directoryIndex, isComplete: errorCode === null, errorCode };
      return Array.from({ length: Math.ceil(children.length / CHUNK_SIZE) || 1 }, (_, index) => ({
        ...header,
        children: children.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
      }));
    });
    this.chunksByListingId.set(
      listingId,
      chunks.map((chunk) => JSON.stringify(chunk)),
    );
  }

  takeListingChunk(listingId: number) {
    return this.chunksByListingId.get(listingId)?.shift() ?? null;
  }

  async statEntry(address: string) {
    return JSON.stringify(this.readEntry(this.getDevicePath(address)));
  }

  async createDirectory(parent: string, name: string) {
    return this.createEntry(this.getDevicePath(parent), name, (target) => fs.mkdirSync(target));
  }

  /** Overwrites, as some document providers do. So do `moveEntry` and `renameEntry`. */
  async copyFile(_copyId: number, source: string, parent: string, name: string) {
    const sourcePath = this.getHostPath(this.getDevicePath(source));
    return this.createEntry(this.getDevicePath(parent), name, (target) =>
      fs.copyFileSync(sourcePath, target),
    );
  }

  cancelCopy(copyId: number) {
    this.cancelledCopyIds.push(copyId);
  }

  async moveEntry(address: string, _sourceParent: string, parent: string, name: string) {
    return this.movePath(this.getDevicePath(address), this.getDevicePath(parent), name);
  }

  async renameEntry(address: string, name: string) {
    const devicePath = this.getDevicePath(address);
    return this.movePath(devicePath, path.dirname(devicePath), name);
  }

  async removeEntry(address: string) {
    const hostPath = this.getHostPath(this.getDevicePath(address));
    if (fs.lstatSync(hostPath).isDirectory()) fs.rmdirSync(hostPath);
    else fs.unlinkSync(hostPath);
  }

  async getNoBackupDirectory() {
    return '/app/no_backup';
  }

  protected getDevicePath(address: string): string {
    return address;
  }

  protected getDocumentId(_devicePath: string): string | undefined {
    return undefined;
  }

  protected hasPath(devicePath: string): boolean {
    return fs.existsSync(this.getHostPath(devicePath));
  }

  private getHostPath(devicePath: string): string {
    return path.join(this.deviceDirectory, devicePath);
  }

  private readEntry(devicePath: string) {
    const stats = fs.lstatSync(this.getHostPath(devicePath));
    return {
      name: path.basename(devicePath),
      type: stats.isDirectory() ? 'directory' : 'file',
      size: stats.isDirectory() ? null : stats.size,
      modifiedAt: Math.floor(stats.mtimeMs),
      documentId: this.getDocumentId(devicePath),
    };
  }

  private readDirectory(address: string) {
    try {
      const devicePath = this.getDevicePath(address);
      const names = fs.readdirSync(this.getHostPath(devicePath)).sort();
      const children = names.map((name) => this.readEntry(path.join(devicePath, name)));
      return { children, errorCode: null };
    } catch (error) {
      return { children: [], errorCode: getErrorCode(error) };
    }
  }

  private createEntry(parentPath: string, name: string, create: (hostPath: string) => void) {
    const devicePath = path.join(parentPath, name);
    create(this.getHostPath(devicePath));
    return JSON.stringify(this.readEntry(devicePath));
  }

  private movePath(devicePath: string, parentPath: string, name: string) {
    return this.createEntry(parentPath, name, (target) =>
      fs.renameSync(this.getHostPath(devicePath), target),
    );
  }
}
