import { Fragment, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatNumber } from '@/lib/format';
import { AppText } from '@/ui';

const ITEMS_PER_EXPANSION = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactNode;
}

/** Starts short, so that a prompt's buttons stay in view however long `items` is. */
export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>) {
  // A button in the place of one last item would save no room.
  const [shownCount, setShownCount] = useState(
    items.length === initialCount + 1 ? items.length : initialCount,
  );
  const hiddenCount = items.length - shownCount;

  return (
    <View className="overflow-hidden rounded-block bg-recessed py-1">
      {items.slice(0, shownCount).map((item, position) => (
        <Fragment key={position}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Pressable
          role="button"
          className="min-h-11 justify-center px-3 active:opacity-60"
          onPress={() => setShownCount(shownCount + ITEMS_PER_EXPANSION)}
        >
          <AppText size="label" weight="semibold" color="primary">
            {`Show more (${formatNumber(hiddenCount)})`}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
