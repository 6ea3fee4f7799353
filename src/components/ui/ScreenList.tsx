import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

const CONTENT_PADDING = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 };

type ScreenListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/**
 * A virtualized list with a screen's padding, for a Screen whose `isScrollable` is false.
 * It is a FlatList because FlashList 2.0 can throw when `data` shrinks during a pending layout.
 */
export function ScreenList<Item>(props: ScreenListProps<Item>) {
  return (
    <FlatList
      contentContainerStyle={CONTENT_PADDING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // On Android, clipping detaches the header and takes the focus from its search field.
      removeClippedSubviews={false}
      {...props}
    />
  );
}
