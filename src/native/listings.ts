import { runTask, type Task } from '@/lib/task';
import type { FileSourceErrorCode } from '@/model/fileSourceError';
import type { DirectoryListing, EntryStat } from '@/services';

import type { CommonFileAccess } from '../../modules/file-access/FileAccessModule';
import { convertPosixName } from './nativeErrors';

interface ListingChunk {
  directoryIndex: number;
  isComplete: boolean;
  errorCode: string | null;
  children: EntryStat[];
}

let nextListingId = 0;

export function getFailedListingStatus(code: FileSourceErrorCode): DirectoryListing['status'] {
  if (code === 'notFound') return 'missing';
  return code === 'accessDenied' ? 'denied' : 'failed';
}

function getChunkStatus({ errorCode, isComplete }: ListingChunk): DirectoryListing['status'] {
  if (errorCode !== null) return getFailedListingStatus(convertPosixName(errorCode));
  return isComplete ? 'complete' : 'partial';
}

/** A document provider may repeat a name, or give one that no relative path can hold. */
function claimDocumentName(name: string, claimedNames: Set<string>): boolean {
  if (name === '' || name.includes('/') || claimedNames.has(name)) return false;
  claimedNames.add(name);
  return true;
}

function* readListings(fileAccess: CommonFileAccess, listingId: number): Task<DirectoryListing[]> {
  const listings: DirectoryListing[] = [];
  const claimedNames = new Set<string>();
  for (;;) {
    const chunkJson = fileAccess.takeListingChunk(listingId);
    if (chunkJson === null) return listings;
    const chunk = JSON.parse(chunkJson) as ListingChunk;
    if (listings[chunk.directoryIndex] === undefined) claimedNames.clear();
    const listing = (listings[chunk.directoryIndex] ??= {
      status: getChunkStatus(chunk),
      children: [],
    });
    for (let index = 0; index < chunk.children.length; index++) {
      const child = chunk.children[index]!;
      if (child.documentId === undefined || claimDocumentName(child.name, claimedNames)) {
        listing.children.push(child);
      } else {
        listing.status = 'partial';
      }
    }
    yield;
  }
}

/** Returns one listing per address, parsed in time slices. */
export async function listAddresses(
  fileAccess: CommonFileAccess,
  addresses: string[],
  runParsingTask = runTask,
): Promise<DirectoryListing[]> {
  const listingId = nextListingId++;
  await fileAccess.listDirectories(listingId, addresses);
  return runParsingTask(readListings(fileAccess, listingId));
}
