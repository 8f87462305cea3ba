import { router } from 'expo-router';
import { RefreshControl, View } from 'react-native';

import { formatCount } from '@/lib/format';
import { useIndexStatus } from '@/state';
import { AppText, GroupedRow, GroupedSection, ScrollingPage } from '@/ui';

import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { EmptyIndexState } from './EmptyIndexState';
import { QuickFilters } from './QuickFilters';
import { RecentFiles } from './RecentFiles';
import { RecentQueries } from './RecentQueries';

function StartHeading() {
  const fileCount = useIndexStatus((status) => status.fileCount);
  return (
    <AppText role="heading" size="title" className="px-1">
      {`Type to search ${formatCount(fileCount, 'file')}`}
    </AppText>
  );
}

/** The empty query. */
export function StartPage() {
  const hasFiles = useIndexStatus((status) => status.fileCount > 0);
  const refreshProps = useSyncRefresh();

  return (
    <ScrollingPage
      testID="start-page"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {hasFiles ? (
        <>
          <View className="gap-3">
            <StartHeading />
            <GroupedSection dividerInset={0}>
              <QuickFilters />
              <GroupedRow
                icon="pie-chart-outline"
                label="Storage"
                detail="See what takes up space"
                hasChevron
                onPress={() => router.push('/storage')}
              />
            </GroupedSection>
          </View>
          <RecentQueries />
          <RecentFiles />
        </>
      ) : (
        <EmptyIndexState />
      )}
    </ScrollingPage>
  );
}
