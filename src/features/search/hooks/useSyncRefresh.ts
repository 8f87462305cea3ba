import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useContainer } from '@/state';
import { usePalette } from '@/theme';

/** The props of a `RefreshControl` that syncs the index. */
export function useSyncRefresh(): RefreshControlProps {
  const { indexManager, reportCrash } = useContainer();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    colors: [palette.primary],
    tintColor: palette.foregroundTertiary,
    progressBackgroundColor: palette.container,
    onRefresh() {
      setIsRefreshing(true);
      indexManager.syncVolumes().then(() => setIsRefreshing(false), reportCrash);
    },
  };
}
