import { router } from 'expo-router';
import { View } from 'react-native';

import type { StorageSummary } from '@/engine/insights';
import { getBaseName, getParentPath } from '@/lib/path';
import { formatCount } from '@/lib/format';
import { navigateToSearch, useContainer, useIndexStatus } from '@/state';
import {
  ActionButton,
  EmptyStateView,
  GroupedSection,
  ScreenFrame,
  ScreenTitle,
  ScrollingPage,
} from '@/ui';

import { KindBreakdown } from './components/KindBreakdown';
import { SIZE_ROW_DIVIDER_INSET, SizeRow } from './components/SizeRow';
import { useStorageSummary } from './useStorageSummary';

export function StorageScreen() {
  const summary = useStorageSummary();
  const isLoaded = useIndexStatus((status) => status.isLoaded);

  return (
    <ScreenFrame>
      <ScreenTitle title="Storage" onBack={() => router.dismissTo('/')} />
      {isLoaded && summary && (
        <ScrollingPage>
          {summary.size > 0 ? <StorageSections summary={summary} /> : <NothingToMeasure />}
        </ScrollingPage>
      )}
    </ScreenFrame>
  );
}

function StorageSections({ summary }: { summary: StorageSummary }) {
  const { thumbnails } = useContainer().services;
  const { directories, files } = summary;

  return (
    <>
      <KindBreakdown summary={summary} />
      {directories.length > 0 && (
        <GroupedSection title="Largest folders" dividerInset={SIZE_ROW_DIVIDER_INSET}>
          {directories.map(({ path, size, fileCount, query }) => (
            <SizeRow
              key={path}
              kind="directory"
              name={getBaseName(path)}
              parentPath={getParentPath(path)}
              detail={formatCount(fileCount, 'file')}
              size={size}
              largestSize={directories[0]?.size ?? size}
              query={query}
            />
          ))}
        </GroupedSection>
      )}
      <GroupedSection title="Largest files" dividerInset={SIZE_ROW_DIVIDER_INSET}>
        {files.map(({ entry, query }) => (
          <SizeRow
            key={entry.path}
            kind={entry.kind}
            name={entry.name}
            parentPath={entry.parentPath}
            size={entry.size ?? 0}
            largestSize={files[0]?.entry.size ?? 0}
            query={query}
            thumbnailUri={thumbnails.getThumbnailUri(entry)}
            modifiedAt={entry.modifiedAt}
          />
        ))}
      </GroupedSection>
    </>
  );
}

function NothingToMeasure() {
  return (
    <View className="grow justify-center pb-16">
      <EmptyStateView
        icon="pie-chart-outline"
        title="Nothing to measure yet"
        message="Once your files are indexed, you’ll see here what takes the most space."
      >
        <ActionButton label="Back to Search" onPress={navigateToSearch} />
      </EmptyStateView>
    </View>
  );
}
