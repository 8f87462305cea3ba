import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns';
import { useState } from 'react';

import { getBaseName, getParentPath, joinPath } from '@/lib/path';
import type { FakePlatform } from '@test/fakes/fakeServices';
import type { InMemoryDisk } from '@test/fakes/inMemoryDisk';

import type { PreviewStorage } from '../device/previewStorage';
import { VOLUME_PATHS } from '../device/volumePaths';
import { showModalElement } from './mountElement';
import { PickerRow } from './PickerRow';
import { PickerVolumeList } from './PickerVolumeList';

const MAX_ROW_COUNT = 300;

interface PickerOptions {
  storage: PreviewStorage;
  platform: FakePlatform;
  initialPath?: string;
}

function ChildList(props: { disk: InMemoryDisk; path: string; onOpen: (path: string) => void }) {
  const { disk, path, onOpen } = props;
  const children = [...disk.addDirectory(path).children.values()].filter(
    ({ name }) => !name.startsWith('.'),
  );
  const directories = children.filter((child) => child.type === 'directory');
  const files = children.filter((child) => child.type !== 'directory');
  directories.sort((first, second) => first.name.localeCompare(second.name));

  return [...directories, ...files]
    .slice(0, MAX_ROW_COUNT)
    .map((child) => (
      <PickerRow
        key={child.name}
        icon={child.type === 'directory' ? 'folder' : 'document-outline'}
        title={child.name}
        detail={format(child.modifiedAt, 'd MMM yyyy')}
        onClick={child.type === 'directory' ? () => onOpen(joinPath(path, child.name)) : undefined}
      />
    ));
}

function DirectoryPickerScreen(props: PickerOptions & { onClose: (path: string | null) => void }) {
  const { storage, platform, initialPath, onClose } = props;
  const { disk } = storage;
  const [path, setPath] = useState(
    initialPath && disk.hasPath(initialPath) && disk.getVolume(initialPath).isMounted
      ? initialPath
      : null,
  );

  function openDirectory(directoryPath: string): void {
    storage.prepareDirectory(directoryPath);
    setPath(directoryPath);
  }

  function getTitle(directoryPath: string): string {
    const volume = disk.getVolume(directoryPath);
    return (volume.path === directoryPath ? volume.label : null) ?? getBaseName(directoryPath);
  }

  function openParent(directoryPath: string): void {
    const parentPath = getParentPath(directoryPath);
    const isTopLevel =
      disk.getVolume(directoryPath).path === directoryPath || parentPath === VOLUME_PATHS.computer;
    setPath(isTopLevel ? null : parentPath);
  }

  return (
    <div className="system-ui system-picker" role="dialog" aria-modal aria-label="Folder picker">
      <header>
        {path !== null && (
          <button aria-label="Back" onClick={() => openParent(path)}>
            <Ionicons name="arrow-back" size={22} color="currentColor" />
          </button>
        )}
        <h2>{path === null ? 'Choose a folder' : getTitle(path)}</h2>
        <button onClick={() => onClose(null)}>Cancel</button>
      </header>
      <div key={path} className="system-picker-list">
        {path === null ? (
          <PickerVolumeList storage={storage} platform={platform} onOpen={openDirectory} />
        ) : (
          <ChildList disk={disk} path={path} onOpen={openDirectory} />
        )}
      </div>
      <footer>
        {path === null ? (
          <small>On a phone, the system’s own picker opens here.</small>
        ) : (
          <button className="system-filled" onClick={() => onClose(path)}>
            Use this folder
          </button>
        )}
      </footer>
    </div>
  );
}

/** Resolves with the chosen canonical path, or with null when the user cancels. */
export function showDirectoryPicker(options: PickerOptions): Promise<string | null> {
  return showModalElement((onClose) => <DirectoryPickerScreen {...options} onClose={onClose} />);
}
