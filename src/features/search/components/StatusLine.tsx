import { View } from 'react-native';

import type { IndexStatus } from '@/indexing/types';
import { formatCount, formatNumber, formatSize, formatTimeOrDate } from '@/lib/format';
import { useContainer, useIndexStatus, useSearch } from '@/state';
import { AppText } from '@/ui';

import { useRowTotals } from '../hooks/useRowTotals';

function describeIndexStatus(status: IndexStatus, now: number): string {
  if (!status.isLoaded || status.volumes.length === 0) return '';
  const fileCountText = formatCount(status.fileCount, 'file');
  if (status.isIndexing) return `Indexing… ${fileCountText}`;
  if (status.lastSyncAt === null) return `${fileCountText} indexed`;
  return `${fileCountText} indexed · ${formatTimeOrDate(status.lastSyncAt, now)}`;
}

function IndexSummary() {
  const { clock } = useContainer().services;
  const description = useIndexStatus((status) => describeIndexStatus(status, clock.getTime()));
  return (
    <AppText size="fine" color="foregroundTertiary" numberOfLines={1} className="shrink">
      {description}
    </AppText>
  );
}

function MatchSummary() {
  const totals = useRowTotals(useSearch((state) => state.results?.matches ?? null));
  if (!totals || totals.count === 0) return null;
  const sizeText = formatSize(totals.size);
  return (
    <AppText
      aria-live="polite"
      aria-label={`${formatCount(totals.count, 'match', 'matches')}, ${sizeText}`}
      size="fine"
      weight="semibold"
      color="foregroundSecondary"
    >
      {`${formatNumber(totals.count)} · ${sizeText}`}
    </AppText>
  );
}

/** Two lines high, so that nothing shifts when a token's message takes its place. */
export function StatusLine() {
  const errorMessage = useSearch((state) => state.query.invalidTokens[0]?.message);
  return (
    <View className="min-h-8 flex-row items-center justify-between gap-3 px-1">
      {errorMessage === undefined ? (
        <>
          <IndexSummary />
          <MatchSummary />
        </>
      ) : (
        <AppText role="alert" size="fine" weight="medium" color="error" numberOfLines={2}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
