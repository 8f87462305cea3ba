import type { SearchIndexWriter } from '@/engine/types';
import { getBaseName, getParentPath, joinPath } from '@/lib/path';
import type { Task } from '@/lib/task';
import type { VolumeConfiguration, VolumeRecord } from '@/storage';

import { getIndexRules, type IndexingContext } from './context';
import { splitIntoChunks } from './diffChunks';
import { createDirectoryDiff, ENTRIES_PER_YIELD, type DirectoryDiff } from './directoryDiff';
import { listExcludedDocumentIds, listExcludedPaths, type IndexRules } from './indexRules';

export function createRemovalDiff(path: string): DirectoryDiff {
  return createDirectoryDiff(getParentPath(path), { removedNames: [getBaseName(path)] });
}

function* findExcludedEntries(
  index: SearchIndexWriter,
  volumeId: string,
  rules: IndexRules,
): Task<DirectoryDiff[]> {
  const diffs: DirectoryDiff[] = [];
  const directoryPaths = [''];
  for (let path = directoryPaths.pop(); path !== undefined; path = directoryPaths.pop()) {
    const children = yield* index.listChildren(volumeId, path);
    const includesContents = rules.includesContents(path);
    const removedNames: string[] = [];
    for (let i = 0; i < children.length; i++) {
      if (i % ENTRIES_PER_YIELD === 0) yield;
      const child = children[i]!;
      if (!includesContents || !rules.includesChild(path, child)) removedNames.push(child.name);
      else if (child.isDirectory) directoryPaths.push(joinPath(path, child.name));
    }
    if (removedNames.length > 0) diffs.push(createDirectoryDiff(path, { removedNames }));
    yield;
  }
  return diffs;
}

/** Removes what the rules leave out. It reads no directory, so it serves an unreachable volume too. */
export async function pruneExcludedEntries(
  context: IndexingContext,
  volume: VolumeRecord,
  isCancelled: () => boolean,
): Promise<void> {
  const rules = getIndexRules(context, volume);
  const diffs = await context.writer.runEngineTask((index) =>
    findExcludedEntries(index, volume.id, rules),
  );
  for (const chunk of splitIntoChunks(diffs)) {
    await context.writer.writeDiffs(volume.id, () => (isCancelled() ? [] : chunk));
  }
}

/** Removes the directories that are excluded or nested roots since `previousConfiguration`. */
export async function removeExcludedDirectories(
  { state, storage, writer }: IndexingContext,
  previousConfiguration: VolumeConfiguration,
): Promise<void> {
  const { configuration } = state.getState();
  for (const volume of configuration.volumes) {
    const previousPaths = listExcludedPaths(volume, previousConfiguration);
    const paths = listExcludedPaths(volume, configuration).filter(
      (path) => !previousPaths.includes(path),
    );
    for (const documentId of listExcludedDocumentIds(volume, configuration)) {
      paths.push(...(await storage.entries.findDirectoryPaths(volume.id, documentId)));
    }
    for (const path of paths) {
      if (!(await storage.entries.hasDirectory(volume.id, path))) continue;
      await writer.writeDiffs(volume.id, () => [createRemovalDiff(path)]);
    }
  }
}
