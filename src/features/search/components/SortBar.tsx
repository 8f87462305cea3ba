import Slider from '@react-native-community/slider';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MAX_GRID_ICON_SIZE, MIN_GRID_ICON_SIZE } from '@/model/settings';
import { SORT_FIELDS, type SortField, type SortOrder } from '@/model/sortOrder';
import { getSortOrder, setSortOrder, useContainer, useSettings } from '@/state';
import { usePalette } from '@/theme';
import { AppIcon, IconButton, OptionChip } from '@/ui';

const SORT_OPTIONS: Record<SortField, { label: string; direction: SortOrder['direction'] }> = {
  name: { label: 'Name', direction: 'asc' },
  path: { label: 'Path', direction: 'asc' },
  size: { label: 'Size', direction: 'desc' },
  modified: { label: 'Date', direction: 'desc' },
};

const DIRECTIONS = {
  asc: { icon: 'arrow-up', description: 'ascending', opposite: 'desc' },
  desc: { icon: 'arrow-down', description: 'descending', opposite: 'asc' },
} as const;

function SortChip({ field }: { field: SortField }) {
  const { settings } = useContainer();
  const sortOrder = useSettings(useShallow(getSortOrder));
  const { label, direction } = SORT_OPTIONS[field];

  if (field !== sortOrder.field) {
    return (
      <OptionChip
        label={label}
        accessibilityLabel={`Sort by ${label}`}
        onPress={() => setSortOrder(settings, { field, direction })}
      />
    );
  }
  const { icon, description, opposite } = DIRECTIONS[sortOrder.direction];
  return (
    <OptionChip
      label={label}
      appearance="active"
      trailingIcon={icon}
      accessibilityLabel={`Sort by ${label}, ${description}`}
      onPress={() => setSortOrder(settings, { field, direction: opposite })}
    />
  );
}

function IconSizeSlider() {
  const { settings } = useContainer();
  const palette = usePalette();
  const gridIconSize = useSettings((state) => state.gridIconSize);

  return (
    <View className="flex-row items-center gap-2 px-2">
      <AppIcon name="image-outline" size={14} />
      <Slider
        accessibilityLabel="Icon size"
        style={{ flex: 1, height: 44 }}
        minimumValue={MIN_GRID_ICON_SIZE}
        maximumValue={MAX_GRID_ICON_SIZE}
        step={4}
        value={gridIconSize}
        onValueChange={(value) => settings.setState({ gridIconSize: value })}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.primary}
      />
      <AppIcon name="image-outline" />
    </View>
  );
}

export function SortBar() {
  const { settings } = useContainer();
  const isGrid = useSettings((state) => state.viewMode === 'grid');

  return (
    <View className="w-full max-w-content self-center pb-1">
      <View className="flex-row items-center">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerClassName="gap-2"
        >
          {SORT_FIELDS.map((field) => (
            <SortChip key={field} field={field} />
          ))}
        </ScrollView>
        <IconButton
          icon={isGrid ? 'list-outline' : 'grid-outline'}
          label={isGrid ? 'Show as list' : 'Show as grid'}
          onPress={() => settings.setState({ viewMode: isGrid ? 'list' : 'grid' })}
        />
      </View>
      {isGrid && <IconSizeSlider />}
    </View>
  );
}
