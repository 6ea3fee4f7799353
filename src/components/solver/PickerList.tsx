import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

/** A string is a section heading. */
type PickerListProps<Item extends object> = {
  items: readonly (Item | string)[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
};

/** The virtualized list of a full-height sheet. Give it a new `key` to return to the top. */
export function PickerList<Item extends object>({
  items,
  renderItem,
  emptyState,
  header,
}: PickerListProps<Item>) {
  return (
    <FlashList
      data={items}
      getItemType={(item) => typeof item}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <Text
            role="heading"
            variant="caption"
            font="semibold"
            color="link"
            className={`pb-2 ${index > 0 ? 'pt-4' : ''}`}
          >
            {item}
          </Text>
        ) : (
          renderItem(item)
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}
