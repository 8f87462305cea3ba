import { View } from 'react-native';

import type { IndexStatus } from '@/indexing/types';
import { formatCount, formatNumber, formatTimeOrDate } from '@/lib/format';
import { useContainer, useIndexStatus, useSearch } from '@/state';
import { AppText, useAnnouncement, useIsLargeText } from '@/ui';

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
  return (
    <AppText
      aria-live="polite"
      aria-label={formatCount(totals.count, 'match', 'matches') + totals.sizeSuffix}
      size="fine"
      weight="semibold"
      color="foregroundSecondary"
      className="shrink-0"
    >
      {formatNumber(totals.count) + totals.sizeSuffix}
    </AppText>
  );
}

/** Two lines high, so that nothing shifts when a token's message takes its place. */
export function StatusLine() {
  const errorMessage = useSearch((state) => state.query.invalidTokens[0]?.message);
  const maxLineCount = useIsLargeText() ? 4 : 2;
  useAnnouncement(errorMessage);
  return (
    <View className="min-h-8 flex-row items-center justify-between gap-3 px-1">
      {errorMessage === undefined ? (
        <>
          <IndexSummary />
          <MatchSummary />
        </>
      ) : (
        <AppText
          role="alert"
          size="fine"
          weight="medium"
          color="error"
          numberOfLines={maxLineCount}
          className="shrink"
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
