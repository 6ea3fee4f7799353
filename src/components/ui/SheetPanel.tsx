import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;
const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 90;

export type SheetPanelProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to `children`, for a searchable list. */
  isFullHeight?: boolean;
};

export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetPanelProps) {
  const { isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  const duration = isReduceMotionEnabled ? 0 : SLIDE_DURATION_MS;
  const offset = useSharedValue(isReduceMotionEnabled ? 0 : ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration })), [offset, duration]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration }));
    });

  return (
    <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
      <View
        className="shrink grow rounded-t-card bg-canvas"
        style={{ paddingBottom: insets.bottom }}
        onAccessibilityEscape={onClose}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="px-screen pb-2 pt-2">
            <View className="h-1 w-10 self-center rounded-full bg-outline" />
            <View className="flex-row items-center gap-3 pt-1">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View className="flex-1 gap-block px-screen">{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-block px-screen pb-4"
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View className="gap-2.5 px-screen pb-4 pt-2">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}
