import type { ReactElement } from 'react';

import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';

/** A row typesets its formula, so far fewer are rendered than FlatList's default of 21 viewports. */
const RENDERED_VIEWPORT_COUNT = 5;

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
    <ScreenList
      data={items}
      keyExtractor={(_, index) => String(index)}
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
      contentContainerStyle={null}
      windowSize={RENDERED_VIEWPORT_COUNT}
      showsVerticalScrollIndicator={false}
    />
  );
}
