import { useMemo } from 'react';
import { View } from 'react-native';

import { formatSize } from '@/lib/format';
import { getBaseName } from '@/lib/path';
import type { RemovalTarget } from '@/operations';
import { useTileProps } from '@/state';
import { AppText, FileTile, SheetPrompt } from '@/ui';

import type { RemovalQuestion } from '../dialogController';
import { describeContents, describeRemovalQuestion } from '../messages/removalMessages';
import { ExpandableList } from './ExpandableList';

const MAX_INITIAL_DIRECTORY_COUNT = 10;

function TargetRow({ target }: { target: RemovalTarget }) {
  const { entry } = target;
  return (
    <View accessible className="flex-row items-center gap-3 px-3 py-2">
      <FileTile {...useTileProps(entry)} />
      <View className="flex-1">
        <AppText size="compact" weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {entry.name}
        </AppText>
        <AppText size="note" color="foregroundSecondary" numberOfLines={2}>
          {entry.isDirectory
            ? `Folder with ${describeContents([target])}`
            : `${formatSize(entry.size)} · in ${getBaseName(entry.parentPath)}`}
        </AppText>
      </View>
    </View>
  );
}

interface TargetGroupProps {
  title: string;
  targets: readonly RemovalTarget[];
  /** Whether the prompt has a second group. */
  isMixed: boolean;
  isPermanent?: boolean;
}

/** Directories come first, because they hold files that the results did not show. */
function TargetGroup({ title, targets, isMixed, isPermanent = false }: TargetGroupProps) {
  const { orderedTargets, directoryCount, summary } = useMemo(() => {
    const directories = targets.filter(({ entry }) => entry.isDirectory);
    const files = targets.filter(({ entry }) => !entry.isDirectory);
    return {
      orderedTargets: directories.concat(files),
      directoryCount: directories.length,
      summary: describeContents(targets),
    };
  }, [targets]);
  if (targets.length === 0) return null;

  return (
    <View className="gap-2">
      {(isMixed || targets.length > 1) && (
        <View accessible className="flex-row flex-wrap justify-between gap-x-3 px-1">
          <AppText size="label" weight="semibold" color={isPermanent ? 'error' : 'foreground'}>
            {title}
          </AppText>
          <AppText size="label" color="foregroundSecondary">
            {summary}
          </AppText>
        </View>
      )}
      <ExpandableList
        items={orderedTargets}
        initialCount={Math.max(
          isMixed ? 1 : 3,
          Math.min(directoryCount, MAX_INITIAL_DIRECTORY_COUNT),
        )}
        renderItem={(target) => <TargetRow target={target} />}
      />
    </View>
  );
}

interface RemovalPromptProps {
  question: RemovalQuestion;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RemovalPrompt({ question, onConfirm, onCancel }: RemovalPromptProps) {
  const { trashTargets, permanentTargets } = question.plan;
  const { title, message, confirmLabel } = describeRemovalQuestion(question);
  const isMixed = trashTargets.length > 0 && permanentTargets.length > 0;
  const icon = permanentTargets.length > 0 ? 'warning-outline' : 'trash-outline';

  return (
    <SheetPrompt
      icon={isMixed ? undefined : icon}
      title={title}
      message={message}
      confirmAction={{ label: confirmLabel, isDestructive: true, onPress: onConfirm }}
      onCancel={onCancel}
    >
      <TargetGroup title="To the trash" targets={trashTargets} isMixed={isMixed} />
      <TargetGroup
        title="To delete permanently"
        targets={permanentTargets}
        isMixed={isMixed}
        isPermanent
      />
    </SheetPrompt>
  );
}
