import { Pressable, View } from 'react-native';

import { useContainer, useSettings } from '@/state';
import { AppText, OptionChip, SectionHeading } from '@/ui';

export function RecentQueries() {
  const { search, settings } = useContainer();
  const recentQueries = useSettings((state) => state.recentQueries);
  if (recentQueries.length === 0) return null;

  return (
    <View>
      <SectionHeading
        title="Recent searches"
        accessory={
          <Pressable
            role="button"
            aria-label="Clear recent searches"
            onPress={() => settings.setState({ recentQueries: [] })}
            className="-m-3 p-3 active:opacity-60"
          >
            <AppText size="label" weight="semibold" color="primary">
              Clear
            </AppText>
          </Pressable>
        }
      />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {recentQueries.map((queryText) => (
          <OptionChip
            key={queryText}
            label={queryText}
            accessibilityLabel={`Search again for ${queryText}`}
            leadingIcon="time-outline"
            onPress={() => search.getState().runQuery(queryText)}
          />
        ))}
      </View>
    </View>
  );
}
