import { getBaseName } from '@/lib/path';
import type { FileLocation } from '@/model/fileLocation';
import type { FileSource, TrashOutcome } from '@/services';

import type { MediaCollection } from '../../../modules/file-access/FileAccessModule';
import type { AndroidContext } from './androidContext';
import { hasDerivedDocumentIds, isPathRoot } from './storageLayout';

/** MediaStore's limit for one request. */
const MAX_TRASH_REQUEST_SIZE = 2000;

const COLLECTION_BY_MEDIA_TYPE = new Map<string, MediaCollection>([
  ['image', 'images'],
  ['video', 'video'],
  ['audio', 'audio'],
]);

interface TrashItem {
  index: number;
  location: FileLocation;
  mediaUri: string;
}

export function createMediaTrash({
  fileAccess,
  locator,
}: AndroidContext): Pick<FileSource, 'getTrashSupport' | 'trashEntries'> {
  async function findMediaUri(location: FileLocation): Promise<string | null> {
    if (!isPathRoot(location.root) && !hasDerivedDocumentIds(location.root)) return null;
    const [mediaType = ''] = fileAccess.getMimeType(getBaseName(location.relativePath)).split('/');
    const collection = COLLECTION_BY_MEDIA_TYPE.get(mediaType);
    if (collection === undefined) return null;
    const address = await locator.resolveAddress(location);
    // MediaStore throws for a document that it does not hold, and then its trash cannot take it.
    return fileAccess.findMediaUri(address, collection).catch(() => null);
  }

  async function findTrashItems(locations: readonly FileLocation[]): Promise<TrashItem[]> {
    const items: TrashItem[] = [];
    for (const [index, location] of locations.entries()) {
      const mediaUri = await findMediaUri(location);
      if (mediaUri !== null) items.push({ index, location, mediaUri });
    }
    return items;
  }

  /** The dialog reports success even for a file that it has left where it was. */
  function verifyTrashing(location: FileLocation): Promise<TrashOutcome> {
    return locator.findEntry(location).then(
      (stat) => (stat === null ? 'trashed' : 'unsupported'),
      () => 'failed',
    );
  }

  /** Returns null when the user has confirmed, else the outcome of every item. */
  function requestTrash(items: TrashItem[]): Promise<TrashOutcome | null> {
    return fileAccess.requestTrash(items.map((item) => item.mediaUri)).then(
      (isConfirmed) => (isConfirmed ? null : 'cancelled'),
      () => 'unsupported',
    );
  }

  return {
    async getTrashSupport(locations) {
      const support = locations.map(() => false);
      for (const { index } of await findTrashItems(locations)) support[index] = true;
      return support;
    },

    async trashEntries(locations) {
      const outcomes = locations.map((): TrashOutcome => 'unsupported');
      const items = await findTrashItems(locations);
      let refusal: TrashOutcome | null = null;
      for (let start = 0; start < items.length; start += MAX_TRASH_REQUEST_SIZE) {
        const group = items.slice(start, start + MAX_TRASH_REQUEST_SIZE);
        if (refusal !== 'cancelled') refusal = await requestTrash(group);
        for (const { index, location } of group) {
          outcomes[index] = refusal ?? (await verifyTrashing(location));
        }
      }
      return outcomes;
    },
  };
}
