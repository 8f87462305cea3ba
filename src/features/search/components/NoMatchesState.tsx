import { View } from 'react-native';

import type { Hints, Replacement } from '@/engine/insights';
import { formatCount } from '@/lib/format';
import { useContainer, useIndexStatus, useSearch } from '@/state';
import { AppText, EmptyStateView, GroupedRow, GroupedSection, type IconName } from '@/ui';

import { useHints } from '../hooks/useHints';

const REPLACEMENT_APPEARANCES: Record<Replacement['kind'], { icon: IconName; detail: string }> = {
  spelling: { icon: 'text-outline', detail: 'Nearest spelling' },
  period: { icon: 'calendar-outline', detail: 'By the date it was changed' },
  directory: { icon: 'folder-outline', detail: 'Inside folders with that name' },
  wildcard: { icon: 'code-outline', detail: 'Anywhere in the name' },
  withoutFilter: { icon: 'funnel-outline', detail: 'With one filter less' },
};

function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}

function ReplacementRow({ query, kind, count }: Replacement) {
  const { search } = useContainer();
  return (
    <GroupedRow
      {...REPLACEMENT_APPEARANCES[kind]}
      label={query}
      trailing={
        <AppText size="label" weight="semibold" color="primary">
          {formatMatchCount(count)}
        </AppText>
      }
      onPress={() => search.getState().runQuery(query)}
    />
  );
}

function DisconnectedRow({ volumeId, count }: Hints['disconnectedMatches'][number]) {
  const displayName = useIndexStatus(
    (status) => status.volumes.find((volume) => volume.id === volumeId)?.displayName,
  );
  return (
    <GroupedRow
      icon="hardware-chip-outline"
      label={`${formatMatchCount(count)} on ${displayName} (not connected)`}
    />
  );
}

function NoMatchesContent() {
  const hints = useHints();
  const isIndexing = useIndexStatus((status) => status.isIndexing);
  const hintRows = hints && [
    ...hints.replacements.map((item) => <ReplacementRow key={item.query} {...item} />),
    ...hints.disconnectedMatches.map((item) => <DisconnectedRow key={item.volumeId} {...item} />),
  ];

  return (
    <View className="w-full max-w-content self-center">
      <EmptyStateView
        icon="search-outline"
        title="No matches"
        message={
          isIndexing
            ? 'Filespot is still indexing, so more files may turn up.'
            : 'Check the spelling, or try fewer words.'
        }
      />
      {hintRows && hintRows.length > 0 && (
        <View className="-mt-3">
          <GroupedSection>{hintRows}</GroupedSection>
        </View>
      )}
    </View>
  );
}

/** A slow search that has found no row yet has not shown that there is none. */
export function NoMatchesState() {
  const hasNoMatches = useSearch((state) => state.results?.matches?.count === 0);
  return hasNoMatches ? <NoMatchesContent /> : null;
}
