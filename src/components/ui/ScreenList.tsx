import { FlashList, type FlashListProps } from '@shopify/flash-list';

const CONTENT_PADDING = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 };

/** A virtualized list with a screen's padding, for a Screen whose `isScrollable` is false. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={CONTENT_PADDING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // The default keeps a visible row still when data changes, which scrolls filtered results.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
