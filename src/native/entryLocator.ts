import { getBaseName } from '@/lib/path';
import { runTask } from '@/lib/task';
import { getParentLocation, type FileLocation } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type { DirectoryListing, EntryStat } from '@/services';

import type { CommonFileAccess } from '../../modules/file-access/FileAccessModule';
import { getFailedListingStatus, listAddresses } from './listings';
import { toFileSourceError } from './nativeErrors';

/** Returns null where the address needs a `documentId` that `location` lacks. */
export type AddressGetter = (location: FileLocation) => string | null;

export function parseEntry(entryJson: string): EntryStat {
  return JSON.parse(entryJson) as EntryStat;
}

/** Turns locations into native addresses, and reads what is at them. */
export class EntryLocator {
  constructor(
    private readonly fileAccess: CommonFileAccess,
    private readonly getAddress: AddressGetter,
    private readonly runParsingTask = runTask,
  ) {}

  /** Finds a missing `documentId` in the parent's listing. */
  async resolveAddress(location: FileLocation): Promise<string> {
    const address =
      this.getAddress(location) ??
      this.getAddress({ ...location, documentId: (await this.findInParent(location))?.documentId });
    if (address === null) throw new FileSourceError('notFound', 'No document has relativePath');
    return address;
  }

  async listDirectories(directories: readonly FileLocation[]): Promise<DirectoryListing[]> {
    const addresses = await Promise.all(
      directories.map((directory) => this.resolveAddress(directory).catch(toFileSourceError)),
    );
    const listings = await listAddresses(
      this.fileAccess,
      addresses.filter((address) => typeof address === 'string'),
      this.runParsingTask,
    );
    let listingIndex = 0;
    return addresses.map((address) =>
      typeof address === 'string'
        ? listings[listingIndex++]!
        : { status: getFailedListingStatus(address.code), children: [] },
    );
  }

  /** Null only when the entry is known not to exist. */
  async findEntry(location: FileLocation): Promise<EntryStat | null> {
    const address = this.getAddress(location);
    if (address === null) return this.findInParent(location);
    let stat: EntryStat;
    try {
      stat = parseEntry(await this.fileAccess.statEntry(address));
    } catch (cause) {
      const error = toFileSourceError(cause);
      if (error.code === 'notFound') return null;
      // A provider answers alike for a missing document and for a failure of its own.
      if (location.relativePath !== '' && (await this.findInParent(location)) === null) return null;
      throw error;
    }
    const { relativePath, documentId } = location;
    const isFoundById = documentId !== undefined && relativePath !== '';
    if (!isFoundById || stat.name === getBaseName(relativePath)) return stat;
    // An opaque id can outlast a rename, and the document is then no longer at `relativePath`.
    const child = await this.findInParent(location);
    return child?.documentId === documentId ? child : null;
  }

  private async findInParent(location: FileLocation): Promise<EntryStat | null> {
    const parent = getParentLocation(location);
    const { status, children } = (await this.listDirectories([parent]))[0]!;
    const name = getBaseName(location.relativePath);
    const child = children.find((candidate) => candidate.name === name);
    if (child !== undefined) return child;
    if (status === 'complete' || status === 'missing') return null;
    if ((await this.findEntry(parent)) === null) return null;
    throw new FileSourceError(
      status === 'denied' ? 'accessDenied' : 'ioError',
      `The parent's listing has status ${status}`,
    );
  }
}
