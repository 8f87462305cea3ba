import { getBaseName, getParentPath, getRelativePath } from '@/lib/path';
import { getCanonicalPath } from '@/model/fileLocation';
import { isDiskFullError } from '@/storage';

import { createFakeServices } from '../fakes/fakeServices';
import { InMemoryFileSource } from '../fakes/inMemoryFileSource';
import { FakeClock } from '../fakes/fakeClock';
import {
  createIndexer,
  pickDirectory,
  restartIndexer,
  startIndexer,
  START_TIME,
  type Indexer,
} from '../indexingFixture';
import { DRIVE_UUID, type Step } from './steps';

function chooseItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** A device and its running indexer, which the steps of a sequence act on. */
export class ModelDevice {
  indexer: Indexer;
  private readonly clock = new FakeClock(START_TIME);

  constructor(hasDocumentIds: boolean) {
    const fileSource = new InMemoryFileSource({ clock: this.clock, volume: { hasDocumentIds } });
    const services = createFakeServices({ fileSource });
    services.externalVolumes.addVolume({ uuid: DRIVE_UUID, label: 'USB' }, { hasDocumentIds });
    services.externalVolumes.connectVolume(DRIVE_UUID);
    this.indexer = createIndexer(services);
  }

  /** Creates the directory, in place of any file in its way. */
  forceDirectory(path: string): void {
    const { disk } = this.indexer;
    for (let ancestor = path; ancestor !== ''; ancestor = getParentPath(ancestor)) {
      if (disk.findNode(ancestor)?.type === 'file') disk.removePath(ancestor);
    }
    disk.addDirectory(path);
  }

  forceFile(path: string, size = 0): void {
    const { disk } = this.indexer;
    this.forceDirectory(getParentPath(path));
    if (disk.findNode(path)?.type === 'directory') disk.removePath(path);
    disk.writeFile(path, { size });
  }

  /** A change of the volumes is refused on a full disk, and that is its specified outcome. */
  async runStep(step: Step): Promise<void> {
    this.clock.advanceTime(1000);
    try {
      await this.applyStep(step);
    } catch (error) {
      if (!isDiskFullError(error)) throw error;
    }
  }

  clearFaults(): void {
    const { services, faults, getStatus } = this.indexer;
    faults.clearFaults();
    services.databases.isDiskFull = false;
    services.externalVolumes.connectVolume(DRIVE_UUID);
    for (const { root } of getStatus().volumes) {
      if (root === null) continue;
      this.forceDirectory(root.canonicalPath);
      services.fileSource.grantAccess(root);
    }
  }

  private async applyStep(step: Step): Promise<unknown> {
    const { services, disk, faults, settings, manager, getStatus } = this.indexer;
    const volume = 'choice' in step ? chooseItem(getStatus().volumes, step.choice) : undefined;
    switch (step.type) {
      case 'writeFile':
        return this.forceFile(step.path, step.size);
      case 'removePath':
        return disk.hasPath(step.path) && disk.removePath(step.path);
      case 'moveEntry':
        return this.moveEntry(step.choice, step.path);
      case 'failListing':
        return faults.setListingStatus(step.path, step.status);
      case 'setMounted':
        return services.externalVolumes[step.isMounted ? 'connectVolume' : 'disconnectVolume'](
          DRIVE_UUID,
        );
      case 'setGranted':
        return (
          volume?.root &&
          services.fileSource[step.isGranted ? 'grantAccess' : 'revokeAccess'](volume.root)
        );
      case 'setDiskFull':
        return (services.databases.isDiskFull = step.isDiskFull);
      case 'addRoot':
        return manager.addRoot(await this.pickRoot(step.path), 'picked');
      case 'replaceRoot':
        return (
          volume?.origin === 'picked' &&
          manager.replaceRoot(volume.id, await this.pickRoot(step.path))
        );
      case 'removeVolume':
        return volume?.root && manager.removeVolume(volume.id);
      case 'toggleExclusion':
        return volume?.root && this.toggleExclusion(volume.id, step.relativePath);
      case 'toggleSetting':
        return settings.setState({ [step.name]: !settings.getState()[step.name] });
      case 'sync':
        return manager.syncVolumes();
      case 'startSync':
        return void (step.isRebuild ? manager.rebuildIndex() : manager.syncVolumes());
      case 'restart':
        return (this.indexer = await restartIndexer(this.indexer));
      case 'kill':
        this.indexer.killIndexer();
        return (this.indexer = await startIndexer(services));
    }
  }

  private pickRoot(path: string) {
    this.forceDirectory(path);
    return pickDirectory(this.indexer.services, path);
  }

  private toggleExclusion(volumeId: string, relativePath: string): Promise<void> {
    const { manager, getStatus } = this.indexer;
    const isExcluded = getStatus().excludedDirectories.some(
      (excluded) => excluded.volumeId === volumeId && excluded.relativePath === relativePath,
    );
    return manager[isExcluded ? 'removeExclusion' : 'excludeDirectory']({ volumeId, relativePath });
  }

  /** Moves an indexed entry and reports it, as a file operation does. */
  private async moveEntry(choice: number, targetPath: string): Promise<void> {
    const { services, disk, manager, listEntries } = this.indexer;
    const entry = chooseItem(listEntries(), choice);
    if (!entry) return;
    const sourcePath = getCanonicalPath(entry);
    const parentPath = getParentPath(targetPath);
    const isPossible =
      disk.hasPath(sourcePath) &&
      disk.findNode(parentPath)?.type === 'directory' &&
      !disk.hasPath(targetPath) &&
      disk.getVolume(sourcePath).isMounted &&
      getRelativePath(sourcePath, targetPath) === null;
    if (!isPossible) return;
    const root = services.fileSource.getRoot('/');
    const source = { root, relativePath: sourcePath.slice(1) };
    const parent = { root, relativePath: parentPath.slice(1) };
    const stat = await services.fileSource.moveEntry(source, {
      parent,
      name: getBaseName(targetPath),
    });
    if (stat === null) return;
    await manager.reportRemoval(source);
    await manager.reportAddition(parent, stat);
  }
}
