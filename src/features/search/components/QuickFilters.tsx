import { memo } from 'react';
import { View } from 'react-native';

import type { SortOrder } from '@/model/sortOrder';
import { useContainer } from '@/state';
import type { TintedRole } from '@/theme';
import { AppText, KIND_APPEARANCES, SpringPressable, TintedIcon, type IconName } from '@/ui';

interface QuickFilter {
  label: string;
  queryText: string;
  icon: IconName;
  color: TintedRole;
  sortOrder?: SortOrder;
}

const QUICK_FILTERS: QuickFilter[] = [
  { label: 'Images', queryText: 'kind:images', ...KIND_APPEARANCES.image },
  { label: 'Videos', queryText: 'kind:videos', ...KIND_APPEARANCES.video },
  { label: 'Docs', queryText: 'kind:documents', ...KIND_APPEARANCES.document },
  { label: 'Audio', queryText: 'kind:audio', ...KIND_APPEARANCES.audio },
  { label: 'Archives', queryText: 'kind:archives', ...KIND_APPEARANCES.archive },
  { label: 'Folders', queryText: 'kind:folders', ...KIND_APPEARANCES.directory },
  { label: 'This week', queryText: 'modified:week', icon: 'time', color: 'positive' },
  {
    label: 'Large',
    queryText: 'size:>100mb',
    icon: 'cube',
    color: 'neutral',
    sortOrder: { field: 'size', direction: 'desc' },
  },
];

export const QuickFilters = memo(function QuickFilters() {
  const { search } = useContainer();
  return (
    <View className="flex-row flex-wrap px-1 py-2">
      {QUICK_FILTERS.map(({ label, queryText, icon, color, sortOrder }) => (
        <SpringPressable
          key={label}
          aria-label={label}
          // The space lets the user type the next term at once.
          onPress={() => search.getState().runQuery(`${queryText} `, sortOrder)}
          className="w-1/4"
          surfaceClassName="items-center gap-1.5 py-2"
        >
          <TintedIcon icon={icon} color={color} diameter={44} />
          <AppText size="fine" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
});
