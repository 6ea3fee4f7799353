import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollOverflow } from '@/hooks/useScrollOverflow';

/** Points kept visible under the focused field's caret, enough for the field's error message. */
const FOCUSED_FIELD_MARGIN = 72;

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

type ScreenProps = {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and lifted above the keyboard while that is open. */
  footer?: ReactNode;
  /** Set to false when `children` is its own list. It then also supplies its own padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
};

export function Screen({ children, header, footer, isScrollable = true, scrollRef }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasOverflow, overflowProps } = useScrollOverflow();
  // The tab bar includes the bottom inset, so only a screen outside the tabs adds it.
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top, paddingBottom }}>
      {header ? <View className="gap-block px-screen pb-1.5 pt-2">{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
          {...overflowProps}
        >
          <View className="grow gap-block px-screen pb-screen pt-2">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            className={`gap-2 border-t bg-canvas px-screen pb-3 pt-2 ${hasOverflow ? 'border-divider' : 'border-canvas'}`}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
