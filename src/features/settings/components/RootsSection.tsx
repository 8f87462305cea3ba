import { useState } from 'react';

import type { Volume } from '@/model/volume';
import { useContainer, useIndexStatus, useRootActions } from '@/state';
import { AllFilesAccessSheet, GroupedRow, GroupedSection, showToast } from '@/ui';

import { useVolumeIds } from '../useVolumes';
import { RemoveVolumeSheet } from './RemoveVolumeSheet';
import { VolumeRow } from './VolumeRow';

export function RootsSection() {
  const { hasAllFilesAccess } = useContainer().services.capabilities;
  const { addDirectory, addSharedStorage } = useRootActions();
  const volumeIds = useVolumeIds(({ origin }) => origin !== 'external');
  const isSharedStorageIndexed = useIndexStatus(({ volumes }) =>
    volumes.some(({ origin }) => origin === 'allFiles'),
  );
  const [volumeToRemove, setVolumeToRemove] = useState<Volume | null>(null);
  const [isAccessSheetOpen, setIsAccessSheetOpen] = useState(false);

  return (
    <>
      <GroupedSection title="Index root">
        {volumeIds.map((volumeId) => (
          <VolumeRow key={volumeId} volumeId={volumeId} onRemove={setVolumeToRemove} />
        ))}
        <GroupedRow
          icon="add-circle-outline"
          color="primary"
          label="Add folder"
          detail={volumeIds.length === 0 ? 'Choose where Filespot searches' : undefined}
          onPress={() => void addDirectory()}
        />
        {hasAllFilesAccess && !isSharedStorageIndexed && (
          <GroupedRow
            icon="phone-portrait-outline"
            color="primary"
            label="Whole phone"
            detail="Every folder, including Download"
            onPress={() => setIsAccessSheetOpen(true)}
          />
        )}
      </GroupedSection>

      <RemoveVolumeSheet volume={volumeToRemove} onClose={() => setVolumeToRemove(null)} />
      <AllFilesAccessSheet
        isOpen={isAccessSheetOpen}
        requestAccess={addSharedStorage}
        onGranted={() => showToast({ message: 'Filespot now searches the whole phone' })}
        onChooseDirectory={() => void addDirectory()}
        onClose={() => setIsAccessSheetOpen(false)}
      />
    </>
  );
}
