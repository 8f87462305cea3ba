import type { Volume } from '@/model/volume';
import { ModalSheet, SheetPrompt } from '@/ui';

import { useSettingsActions } from '../useSettingsActions';
import { VOLUME_ICONS } from '../volumeDescription';

interface RemoveVolumeSheetProps {
  /** The sheet is open while this is set. */
  volume: Volume | null;
  onClose: () => void;
}

export function RemoveVolumeSheet({ volume, onClose }: RemoveVolumeSheetProps) {
  const { removeVolume } = useSettingsActions();
  const isExternal = volume?.origin === 'external';

  return (
    <ModalSheet isOpen={volume !== null} onClose={onClose}>
      {volume && (
        <SheetPrompt
          icon={VOLUME_ICONS[volume.origin]}
          title={`${isExternal ? 'Forget' : 'Stop searching'} ${volume.displayName}?`}
          message="Its files will no longer appear in search. The files themselves stay where they are."
          confirmAction={{
            label: isExternal ? 'Forget drive' : 'Remove',
            isDestructive: true,
            onPress: () => {
              onClose();
              removeVolume(volume);
            },
          }}
          onCancel={onClose}
        />
      )}
    </ModalSheet>
  );
}
