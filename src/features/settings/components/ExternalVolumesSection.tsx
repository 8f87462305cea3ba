import { useState } from 'react';

import type { Volume } from '@/model/volume';
import { useContainer, useRootActions, useSettings } from '@/state';
import { GroupedRow, GroupedSection, ModalSheet, SheetPrompt } from '@/ui';

import { useVolumeIds } from '../useVolumes';
import { VOLUME_ICONS } from '../volumeDescription';
import { RemoveVolumeSheet } from './RemoveVolumeSheet';
import { SwitchRow } from './SwitchRow';
import { VolumeRow } from './VolumeRow';

export function ExternalVolumesSection() {
  const { settings, services } = useContainer();
  const { detectsExternalVolumes } = services.capabilities;
  const { addExternalVolume } = useRootActions();
  const isEnabled = useSettings((state) => state.indexExternal);
  const volumeIds = useVolumeIds(({ origin }) => origin === 'external');
  const [volumeToRemove, setVolumeToRemove] = useState<Volume | null>(null);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const closeConfirmation = () => setIsConfirmationOpen(false);

  function handleSwitchChange(isOn: boolean): void {
    if (!isOn && volumeIds.length > 0) setIsConfirmationOpen(true);
    else settings.setState({ indexExternal: isOn });
  }

  function confirmSwitchOff(): void {
    closeConfirmation();
    settings.setState({ indexExternal: false });
  }

  const isWaitingForVolume = isEnabled && detectsExternalVolumes && volumeIds.length === 0;
  return (
    <>
      <GroupedSection
        title="External drives"
        footer={isWaitingForVolume ? 'Connect a drive and it appears here.' : undefined}
      >
        <SwitchRow
          settingName="indexExternal"
          icon="hardware-chip-outline"
          label="Index external drives"
          detail="USB drives and SD cards"
          onChange={handleSwitchChange}
        />
        {volumeIds.map((volumeId) => (
          <VolumeRow key={volumeId} volumeId={volumeId} onRemove={setVolumeToRemove} />
        ))}
        {isEnabled && !detectsExternalVolumes && (
          <GroupedRow
            icon="add-circle-outline"
            color="primary"
            label="Add drive"
            onPress={() => void addExternalVolume()}
          />
        )}
      </GroupedSection>

      <RemoveVolumeSheet volume={volumeToRemove} onClose={() => setVolumeToRemove(null)} />
      <ModalSheet isOpen={isConfirmationOpen} onClose={closeConfirmation}>
        <SheetPrompt
          icon={VOLUME_ICONS.external}
          title="Stop indexing drives?"
          message="Files on external drives will be removed from the index. The files themselves stay where they are."
          confirmAction={{ label: 'Turn off', isDestructive: true, onPress: confirmSwitchOff }}
          onCancel={closeConfirmation}
        />
      </ModalSheet>
    </>
  );
}
