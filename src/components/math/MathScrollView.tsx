import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';

const ARROW_SIZE = 14;
const TRACK_HEIGHT = 4;
const TRACK_OPACITY = 0.2;
const THUMB_OPACITY = 0.7;

type MathScrollViewProps = {
  viewportWidth: number;
  contentWidth: number;
  /** The color of the math, which contrasts with whatever background it is drawn on. */
  color: ColorToken;
  children: ReactNode;
};

/** Scrolls horizontally above a permanent scrollbar. iOS shows its own only during a scroll. */
export function MathScrollView({
  viewportWidth,
  contentWidth,
  color,
  children,
}: MathScrollViewProps) {
  const { colors } = useTheme();
  const trackWidth = viewportWidth - 2 * ARROW_SIZE;
  const trackScale = trackWidth / contentWidth;
  const thumbWidth = viewportWidth * trackScale;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollOffset.get() * trackScale, 0, trackWidth - thumbWidth) }],
  }));
  const barStyle = {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors[color],
  };

  return (
    <View>
      <Animated.ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
      >
        {/* The scrollbar lies over this padding, so a drag that starts on it also scrolls. */}
        <View className="pb-5">{children}</View>
      </Animated.ScrollView>
      <View className="pointer-events-none absolute bottom-0 left-0 flex-row items-center">
        <Icon name="chevron-back" size={ARROW_SIZE} color={color} />
        <View style={{ width: trackWidth }}>
          <View style={[StyleSheet.absoluteFill, barStyle, { opacity: TRACK_OPACITY }]} />
          <Animated.View
            testID="math-scrollbar-thumb"
            style={[barStyle, { width: thumbWidth, opacity: THUMB_OPACITY }, positionStyle]}
          />
        </View>
        <Icon name="chevron-forward" size={ARROW_SIZE} color={color} />
      </View>
    </View>
  );
}
