import { View } from 'react-native';

import type { HelpExample, HelpSample } from '@/query';
import { useRunSearch } from '@/state';
import { AppIcon, AppText, SpringPressable } from '@/ui';

export function ExampleButton({ example }: { example: HelpExample }) {
  const { query, matches, nonMatches } = example;
  const runSearch = useRunSearch();

  return (
    <SpringPressable
      aria-label={`Search for ${query}`}
      aria-valuetext={`Finds ${joinLabels(matches)}, but not ${joinLabels(nonMatches)}`}
      onPress={() => runSearch(query)}
      surfaceClassName="gap-1 rounded-tile bg-recessed p-3"
    >
      <View className="mb-1 flex-row items-center gap-2">
        <AppIcon name="search" size={16} color="primary" />
        <AppText isMonospace size="compact" color="primary" className="flex-1">
          {query}
        </AppText>
        <AppIcon name="arrow-forward" size={16} color="foregroundTertiary" />
      </View>
      {matches.map(({ label }) => (
        <SampleLine key={label} label={label} isMatch />
      ))}
      {nonMatches.map(({ label }) => (
        <SampleLine key={label} label={label} isMatch={false} />
      ))}
    </SpringPressable>
  );
}

function SampleLine({ label, isMatch }: { label: string; isMatch: boolean }) {
  return (
    <View className="flex-row items-center gap-2">
      <AppIcon
        name={isMatch ? 'checkmark' : 'close'}
        size={16}
        color={isMatch ? 'positive' : 'error'}
      />
      <AppText
        size="label"
        color={isMatch ? 'foreground' : 'foregroundSecondary'}
        className="flex-1"
      >
        {label}
      </AppText>
    </View>
  );
}

function joinLabels(samples: readonly HelpSample[]): string {
  return samples.map(({ label }) => label).join(' and ');
}
