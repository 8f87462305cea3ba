import { Pressable, View } from 'react-native';

import type { StorageSummary } from '@/engine/insights';
import { formatCount, formatSize } from '@/lib/format';
import type { FileKind } from '@/model/fileKind';
import { useIndexStatus } from '@/state';
import { usePalette } from '@/theme';
import { AppIcon, AppText, GroupedSection, KIND_APPEARANCES } from '@/ui';

import { useRunSearchBySize } from '../useRunSearchBySize';

type KindUsage = StorageSummary['kinds'][number];

const KIND_LABELS: Record<FileKind, string> = {
  image: 'Images',
  video: 'Videos',
  audio: 'Audio',
  document: 'Documents',
  archive: 'Archives',
  app: 'Apps',
  directory: 'Folders',
  other: 'Other',
};

const TRASH_NOTE =
  'Items in the system trash aren’t counted here, and still take space until you empty it.';

export function KindBreakdown({ summary }: { summary: StorageSummary }) {
  const { size, fileCount, kinds } = summary;
  const includesExternalVolume = useIndexStatus(({ volumes }) =>
    volumes.some(
      (volume) =>
        volume.origin === 'external' && volume.state !== 'disconnected' && volume.fileCount > 0,
    ),
  );

  return (
    <GroupedSection
      footer={includesExternalVolume ? `Includes connected drives. ${TRASH_NOTE}` : TRASH_NOTE}
    >
      <View className="pb-2">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2 px-4 pt-4">
          <AppText size="heading">{formatSize(size)}</AppText>
          <AppText size="label" color="foregroundSecondary">
            {`in ${formatCount(fileCount, 'indexed file')}`}
          </AppText>
        </View>
        <KindBar kinds={kinds} totalSize={size} />
        {kinds.map((usage) => (
          <LegendRow key={usage.kind} usage={usage} />
        ))}
      </View>
    </GroupedSection>
  );
}

function KindBar({ kinds, totalSize }: { kinds: readonly KindUsage[]; totalSize: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden className="mx-4 my-3 h-5 flex-row gap-0.5 overflow-hidden rounded-tag">
      {kinds
        .filter(({ size }) => size > 0)
        .map(({ kind, size }) => (
          <View
            key={kind}
            className="min-w-[3px] basis-0"
            style={{
              // Factors that add up to less than 1 would leave part of the bar empty.
              flexGrow: (size / totalSize) * 100,
              backgroundColor: palette[KIND_APPEARANCES[kind].color],
            }}
          />
        ))}
    </View>
  );
}

function LegendRow({ usage: { kind, size, fileCount, query } }: { usage: KindUsage }) {
  const palette = usePalette();
  const runSearchBySize = useRunSearchBySize();
  const fileCountText = formatCount(fileCount, 'file');

  return (
    <Pressable
      role="button"
      aria-label={`${KIND_LABELS[kind]}, ${formatSize(size)}, ${fileCountText}`}
      onPress={() => runSearchBySize(query)}
      className="min-h-11 flex-row items-center gap-3 py-1 pe-3 ps-4 active:bg-recessed"
    >
      <View
        className="h-3 w-3 rounded-full"
        style={{ backgroundColor: palette[KIND_APPEARANCES[kind].color] }}
      />
      <View className="-me-2 flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <AppText size="compact">{KIND_LABELS[kind]}</AppText>
        <AppText size="fine" color="foregroundTertiary" className="grow">
          {fileCountText}
        </AppText>
        <AppText size="label" weight="semibold">
          {formatSize(size)}
        </AppText>
      </View>
      <AppIcon name="chevron-forward" size={16} color="foregroundTertiary" />
    </Pressable>
  );
}
