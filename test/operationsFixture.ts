import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { CancellationSource } from '@/lib/cancellation';
import { getBaseName, getParentPath, getRelativePath, joinPath } from '@/lib/path';
import { getCanonicalPath } from '@/model/fileLocation';
import {
  createOperationContext,
  planRemoval,
  removeEntries,
  renameEntry,
  transferEntries,
} from '@/operations';

import { FakeAppLifecycle } from './fakes/fakeSystem';
import { InMemoryFileSource } from './fakes/inMemoryFileSource';
import { NodeFileSource } from './fakes/nodeFileSource';

/** Runs operations on the indexed directory `sourcePath`, and records what they report. */
function createOperations(fileSource, sourcePath, destinationPath) {
  const root = fileSource.getRoot(sourcePath);
  const cancellation = new CancellationSource();
  const reports = [];
  const progressEvents = [];
  const control = { cancellation, onProgress: (progress) => progressEvents.push(progress) };
  let idCount = 0;

  const appLifecycle = new FakeAppLifecycle();
  const services = { fileSource, appLifecycle, createId: () => `id-${++idCount}` };
  const context = createOperationContext(services, {
    async reportRemoval(location) {
      reports.push(`removed ${getRelativePath(sourcePath, getCanonicalPath(location))}`);
    },
    async reportAddition(parent, child) {
      const childPath = joinPath(getCanonicalPath(parent), child.name);
      const relativePath = getRelativePath(sourcePath, childPath);
      if (relativePath !== null) reports.push(`added ${relativePath}`);
      return relativePath !== null;
    },
    syncPossibleAncestors: () => false,
  });

  /** A trailing `/` marks a directory. An object is taken as the entry itself. */
  function getEntry(markedPath, overrides = {}) {
    if (typeof markedPath !== 'string') return markedPath;
    const relativePath = markedPath.replace(/\/$/, '');
    return {
      root,
      relativePath,
      name: getBaseName(relativePath),
      path: joinPath('Source', relativePath),
      parentPath: joinPath('Source', getParentPath(relativePath)),
      isDirectory: markedPath.endsWith('/'),
      isStale: false,
      ...overrides,
    };
  }

  const getEntries = (markedPaths) => markedPaths.map((markedPath) => getEntry(markedPath));

  function transferPaths(mode, markedPaths, targetPath = destinationPath) {
    const destination = { root: fileSource.getRoot(targetPath), relativePath: '' };
    const request = { mode, entries: getEntries(markedPaths), destination };
    return transferEntries(context, request, control);
  }

  const createPlan = (markedPaths) => planRemoval(context, getEntries(markedPaths), control);
  const executePlan = (plan) => removeEntries(context, plan, control);

  return {
    context,
    fileSource,
    appLifecycle,
    root,
    sourcePath,
    destinationPath,
    cancellation,
    reports,
    progressEvents,
    getEntry,
    transferPaths,
    createPlan,
    executePlan,
    remove: async (markedPaths) => executePlan(await createPlan(markedPaths)),
    rename: (markedPath, name) => renameEntry(context, getEntry(markedPath), name, cancellation),
  };
}

/** `/destination` is a volume of its own if it has options, so that a move has to copy. */
export function createMemoryFixture(files = {}, { source, destination } = {}) {
  const fileSource = new InMemoryFileSource();
  const { disk, faults, trash } = fileSource;
  if (source) disk.addVolume('/source', source);
  if (destination) disk.addVolume('/destination', destination);
  disk.writeFiles('/source', files);
  disk.addDirectory('/destination');
  return {
    ...createOperations(fileSource, '/source', '/destination'),
    disk,
    faults,
    trash,
    writeFiles: (directoryPath, contents) => disk.writeFiles(directoryPath, contents),
    readFiles: (directoryPath) => disk.readFiles(directoryPath),
    listPaths: (directoryPath) => disk.listPaths(directoryPath),
    addSymlink: (linkPath, targetPath) => disk.addSymlink(linkPath, targetPath),
    dispose: () => undefined,
  };
}

class NodeFileSourceWithoutMove extends NodeFileSource {
  async moveEntry() {
    return null;
  }
}

function listRealPaths(directoryPath) {
  return fs
    .readdirSync(directoryPath, { withFileTypes: true })
    .flatMap((child) => {
      const descendants = child.isDirectory()
        ? listRealPaths(path.join(directoryPath, child.name))
        : [];
      return [child.name, ...descendants.map((descendant) => `${child.name}/${descendant}`)];
    })
    .sort();
}

function readRealFiles(directoryPath) {
  const files = {};
  for (const relativePath of listRealPaths(directoryPath)) {
    const filePath = path.join(directoryPath, relativePath);
    const stats = fs.lstatSync(filePath);
    if (stats.isSymbolicLink()) files[relativePath] = fs.readlinkSync(filePath);
    else if (stats.isFile()) files[relativePath] = fs.readFileSync(filePath, 'utf8');
  }
  return files;
}

function writeRealFiles(directoryPath, files) {
  fs.mkdirSync(directoryPath, { recursive: true });
  for (const [relativePath, contents] of Object.entries(files)) {
    const filePath = path.join(directoryPath, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
  }
}

/** The same interface on a real temporary directory. */
export function createNodeFixture(files = {}, { destination } = {}) {
  const temporaryPath = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'operations-')));
  const sourcePath = path.join(temporaryPath, 'source');
  const destinationPath = path.join(temporaryPath, 'destination');
  writeRealFiles(sourcePath, files);
  writeRealFiles(destinationPath, {});
  const fileSource = destination ? new NodeFileSourceWithoutMove() : new NodeFileSource();
  return {
    ...createOperations(fileSource, sourcePath, destinationPath),
    writeFiles: writeRealFiles,
    readFiles: readRealFiles,
    listPaths: listRealPaths,
    addSymlink: (linkPath, targetPath) => fs.symlinkSync(targetPath, linkPath),
    dispose: () => fs.rmSync(temporaryPath, { recursive: true }),
  };
}
