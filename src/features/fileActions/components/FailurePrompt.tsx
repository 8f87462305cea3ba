import { View } from 'react-native';

import { getBaseName, getParentPath } from '@/lib/path';
import type { EntryFailure } from '@/operations';
import { AppText, SheetPrompt } from '@/ui';

import type { FailureReport } from '../dialogController';
import { FAILURE_MESSAGES } from '../messages/failureMessages';
import { ExpandableList } from './ExpandableList';

function FailureRow({ path, reason }: EntryFailure) {
  return (
    <View accessible className="gap-0.5 px-3 py-2">
      <AppText size="compact" weight="medium" numberOfLines={2} ellipsizeMode="middle">
        {getBaseName(path)}
      </AppText>
      <AppText size="note" color="foregroundSecondary" numberOfLines={1} ellipsizeMode="head">
        {getParentPath(path)}
      </AppText>
      <AppText size="note" color="error">
        {FAILURE_MESSAGES[reason]}
      </AppText>
    </View>
  );
}

export function FailurePrompt({ report, onClose }: { report: FailureReport; onClose: () => void }) {
  return (
    <SheetPrompt
      icon="alert-circle-outline"
      iconColor="caution"
      title={report.title}
      message={report.note}
      cancelLabel="Done"
      onCancel={onClose}
    >
      <ExpandableList
        items={report.failures}
        initialCount={3}
        renderItem={(failure) => <FailureRow {...failure} />}
      />
    </SheetPrompt>
  );
}
