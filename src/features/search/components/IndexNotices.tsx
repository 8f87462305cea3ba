import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { IndexProblem } from '@/indexing/types';
import { useContainer, useIndexStatus, useRootActions } from '@/state';
import { ActionButton, AppIcon, AppText, useAnnouncement } from '@/ui';

const PROBLEM_MESSAGES: Record<IndexProblem, string> = {
  entryLimit:
    'Index limit reached: indexing stopped at 2,000,000 items. Exclude a large folder to make room.',
  storageFull: 'Your phone is full, so new changes can’t be indexed. Free some space, then retry.',
  loadFailed: 'Filespot couldn’t open its saved data. If this keeps happening, update the app.',
  writeFailed: 'The latest changes couldn’t be saved to the index.',
};

function WarningBanner({ message, children }: { message: string; children?: ReactNode }) {
  useAnnouncement(message);
  return (
    <View
      className={`mb-2 min-h-12 flex-row items-center gap-3 rounded-block bg-cautionTint ps-3 ${children ? 'pe-1' : 'pe-3'}`}
    >
      <AppIcon name="warning" size={20} color="caution" />
      <AppText role="alert" size="label" color="caution" className="flex-1 py-2">
        {message}
      </AppText>
      {children}
    </View>
  );
}

function AccessLostBanner({ volumeId }: { volumeId: string }) {
  const { requestVolumeAccess } = useRootActions();
  const displayName = useIndexStatus(
    (status) => status.volumes.find((volume) => volume.id === volumeId)?.displayName ?? '',
  );
  return (
    <WarningBanner message={`Access to ${displayName} lost`}>
      <ActionButton
        label="Re-grant"
        appearance="text"
        height={40}
        onPress={() => void requestVolumeAccess({ id: volumeId, displayName })}
      />
    </WarningBanner>
  );
}

function ProblemBanner({ problem }: { problem: IndexProblem }) {
  const { indexManager, reportCrash } = useContainer();
  return (
    <WarningBanner message={PROBLEM_MESSAGES[problem]}>
      {problem !== 'entryLimit' && (
        <ActionButton
          label="Retry"
          appearance="text"
          height={40}
          onPress={() => void indexManager.syncVolumes().catch(reportCrash)}
        />
      )}
    </WarningBanner>
  );
}

export function IndexNotices() {
  const problem = useIndexStatus((status) => status.problem);
  const lostVolumeIds = useIndexStatus(
    useShallow((status) =>
      status.volumes.filter((volume) => volume.state === 'accessLost').map((volume) => volume.id),
    ),
  );
  return (
    <>
      {lostVolumeIds.map((volumeId) => (
        <AccessLostBanner key={volumeId} volumeId={volumeId} />
      ))}
      {problem && <ProblemBanner problem={problem} />}
    </>
  );
}
