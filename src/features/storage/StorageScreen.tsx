import { router } from 'expo-router';
import { View } from 'react-native';

import type { StorageSummary } from '@/engine/insights';
import { navigateToSearch, useIndexStatus } from '@/state';
import { ActionButton, EmptyStateView, ScreenFrame, ScreenTitle, ScrollingPage } from '@/ui';

import { KindBreakdown } from './components/KindBreakdown';
import { LargestDirectories, LargestFiles } from './components/LargestItems';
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
  return (
    <>
      <KindBreakdown summary={summary} />
      <LargestDirectories directories={summary.directories} />
      <LargestFiles files={summary.files} />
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
