import type { Task } from '@/lib/task';
import { isSameProvider, type FileLocation } from '@/model/fileLocation';
import { parsePlaceholderName } from '@/model/placeholder';
import type { EntryStat, NewEntryTarget } from '@/services';

import type { OperationContext } from './context';
import { createNumberedName, getConflictKey } from './fileName';
import { getFailureReason, OperationError } from './operationError';

/** Ends the retries on a volume that answers `alreadyExists` to every name. */
const MAX_ATTEMPT_COUNT = 100;
const NAMES_PER_STEP = 200;

/** A directory that receives new entries, with the names that are known to be taken in it. */
export class TargetDirectory {
  readonly location: FileLocation;
  private readonly takenKeys = new Set<string>();
  private readonly documentIds = new Set<string>();
  /** Where numbering continues, so that n entries of one name cost O(n) and not O(n²). */
  private readonly nextNumbers = new Map<string, number>();

  constructor(location: FileLocation) {
    this.location = location;
  }

  *addChildren(children: readonly EntryStat[]): Task<void> {
    for (let index = 0; index < children.length; index++) {
      const { name, documentId } = children[index]!;
      if (documentId !== undefined) this.documentIds.add(documentId);
      this.takenKeys.add(getConflictKey(parsePlaceholderName(name) ?? name));
      if (index % NAMES_PER_STEP === 0) yield;
    }
  }

  hasName(name: string): boolean {
    return this.takenKeys.has(getConflictKey(name));
  }

  /** Whether the listing held that document, through whichever root it is reached. */
  hasDocument({ root, documentId }: FileLocation): boolean {
    const hasId = documentId !== undefined && this.documentIds.has(documentId);
    return hasId && isSameProvider(root, this.location.root);
  }

  /**
   * Calls `create` with the first free variant of `source.name`. `FileSource` never overwrites, so
   * a name that was taken since the listing rejects, and the next variant is tried.
   */
  async createChild<Created extends EntryStat | null>(
    source: Pick<EntryStat, 'name' | 'type'>,
    create: (target: NewEntryTarget) => Promise<Created>,
  ): Promise<Created> {
    for (let attemptCount = 1; ; attemptCount++) {
      const name = this.resolveNameConflict(source.name, source.type === 'directory');
      try {
        const created = await create({ parent: this.location, name });
        if (created !== null) this.takenKeys.add(getConflictKey(created.name));
        return created;
      } catch (error) {
        const isConflict = getFailureReason(error) === 'alreadyExists';
        if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        this.takenKeys.add(getConflictKey(name));
      }
    }
  }

  private resolveNameConflict(name: string, isDirectory: boolean): string {
    if (!this.hasName(name)) return name;
    const numberingKey = getConflictKey(isDirectory ? `${name}/` : name);
    let number = this.nextNumbers.get(numberingKey) ?? 2;
    while (this.hasName(createNumberedName(name, isDirectory, number))) number++;
    this.nextNumbers.set(numberingKey, number);
    return createNumberedName(name, isDirectory, number);
  }
}

/** Lists `location` once. The child named exactly `ignoredName` does not count as a conflict. */
export async function readTargetDirectory(
  { fileSource, timeSlicer }: OperationContext,
  location: FileLocation,
  ignoredName?: string,
): Promise<TargetDirectory> {
  const [listing] = await fileSource.listDirectories([location]);
  if (listing?.status !== 'complete') {
    throw new OperationError(
      'unreadableDestination',
      `The listing of "${location.relativePath}" in ${location.root.uri} is ${listing?.status}.`,
    );
  }
  const directory = new TargetDirectory(location);
  const children = listing.children.filter(({ name }) => name !== ignoredName);
  await timeSlicer.runTask(directory.addChildren(children));
  return directory;
}
