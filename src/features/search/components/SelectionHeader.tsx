import { View } from 'react-native';

import { formatNumber } from '@/lib/format';
import { getFinalMatches, useContainer, useSearch, useSelection } from '@/state';
import { ActionButton, AppText, IconButton } from '@/ui';

import { useRowTotals } from '../hooks/useRowTotals';

export function SelectionHeader() {
  const { selection, services } = useContainer();
  const { clearSelection, selectRows } = selection.getState();
  const selectedRows = useSelection((state) => state.selectedRows);
  const totals = useRowTotals(selectedRows);
  const hasResults = useSearch((state) => state.results !== null);
  const matches = useSearch(getFinalMatches);

  function selectAllMatches(): void {
    if (!matches) return;
    services.haptics.playFeedback('selection');
    selectRows(matches);
  }

  return (
    <View className="min-h-12 flex-row items-center rounded-full bg-container px-0.5">
      <IconButton
        icon="close"
        label="Clear selection"
        color="foreground"
        onPress={clearSelection}
      />
      <AppText aria-live="polite" size="compact" weight="semibold" className="flex-1">
        {`${formatNumber(selectedRows.count)} selected`}
        <AppText size="compact" color="foregroundSecondary">
          {totals?.sizeSuffix}
        </AppText>
      </AppText>
      {hasResults && (
        <ActionButton
          label="Select all"
          appearance="text"
          height={40}
          isDisabled={matches === null}
          onPress={selectAllMatches}
        />
      )}
    </View>
  );
}
