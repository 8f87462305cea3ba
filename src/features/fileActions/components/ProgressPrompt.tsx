import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatNumber } from '@/lib/format';
import { AppText, ProportionBar, SheetPrompt } from '@/ui';

import type { DialogController } from '../dialogController';

interface ProgressPromptProps {
  title: string;
  store: DialogController['store'];
  onCancel: () => void;
}

export function ProgressPrompt({ title, store, onCancel }: ProgressPromptProps) {
  const progress = useStore(store, (state) => state.progress);
  const isCancelling = useStore(store, (state) => state.isCancelling);
  const fraction = progress?.fraction ?? 0;

  return (
    <SheetPrompt
      title={title}
      cancelLabel={isCancelling ? 'Cancelling…' : 'Cancel'}
      onCancel={onCancel}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        className="gap-2.5"
      >
        <ProportionBar fraction={fraction} height={8} />
        <View className="min-h-5 flex-row gap-4">
          <AppText
            size="label"
            color="foregroundSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {progress?.currentName}
          </AppText>
          {progress !== null && progress.totalCount > 1 && (
            <AppText
              size="label"
              weight="semibold"
              className="shrink-0"
              style={{ fontVariant: ['tabular-nums'] }}
            >
              {`${formatNumber(progress.finishedCount)} of ${formatNumber(progress.totalCount)}`}
            </AppText>
          )}
        </View>
      </View>
    </SheetPrompt>
  );
}
