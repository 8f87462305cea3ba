import { useRef, type ChangeEvent } from 'react';

import type { FakePlatform } from '@test/fakes/fakeServices';

import type { PreviewStorage } from '../device/previewStorage';
import { VOLUME_PATHS } from '../device/volumePaths';
import { PickerRow } from './PickerRow';

/** React's types lack this attribute. */
const DIRECTORY_INPUT_ATTRIBUTES = { webkitdirectory: '' };

interface PickerVolumeListProps {
  storage: PreviewStorage;
  platform: FakePlatform;
  onOpen: (path: string) => void;
}

export function PickerVolumeList({ storage, platform, onOpen }: PickerVolumeListProps) {
  const directoryInput = useRef<HTMLInputElement>(null);

  function importDirectory(event: ChangeEvent<HTMLInputElement>): void {
    const files = Array.from(event.target.files ?? []);
    const directoryName = files[0]?.webkitRelativePath.split('/')[0];
    if (directoryName) onOpen(storage.importDirectory(directoryName, files));
  }

  return (
    <>
      <PickerRow
        icon="phone-portrait-outline"
        title="Sample phone"
        detail="Photos, chats, documents and music"
        onClick={() => onOpen(VOLUME_PATHS.samplePhone)}
      />
      <PickerRow
        icon="speedometer-outline"
        title="Large phone"
        detail="200,000 files, to try the speed"
        onClick={() => onOpen(VOLUME_PATHS.largePhone)}
      />
      {platform === 'ios' && (
        <PickerRow
          icon="cloud-outline"
          title="iCloud Drive"
          detail="Files that are not downloaded"
          onClick={() => onOpen(VOLUME_PATHS.cloud)}
        />
      )}
      {storage.disk.getVolume(VOLUME_PATHS.drive).isMounted && (
        <PickerRow
          icon="hardware-chip-outline"
          title="USB drive"
          detail="External drive"
          onClick={() => onOpen(VOLUME_PATHS.drive)}
        />
      )}
      <PickerRow
        icon="laptop-outline"
        title="A folder on this computer"
        detail="Never uploaded or changed"
        onClick={() => directoryInput.current?.click()}
      />
      <input
        ref={directoryInput}
        hidden
        type="file"
        onChange={importDirectory}
        {...DIRECTORY_INPUT_ATTRIBUTES}
      />
    </>
  );
}
