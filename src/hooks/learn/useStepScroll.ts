import { useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { useScrollOverflow } from '../useScrollOverflow';

/** In points. An overflow of up to this height hides only padding. */
const PADDING_HEIGHT = 12;
/** The fraction of the viewport by which `scrollDown` moves. */
const PAGE_FRACTION = 0.75;

/** Pages through a lesson step in the ScrollView that receives `scrollRef` and `scrollHandlers`. */
export function useStepScroll() {
  const { isReduceMotionEnabled } = useTheme();
  const { viewportHeight, overflowHeight, overflowProps } = useScrollOverflow();
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(false);

  const scrollHandlers: ScrollViewProps = {
    ...overflowProps,
    onScroll({ nativeEvent: { contentOffset } }) {
      offsetRef.current = contentOffset.y;
      setIsAtEnd(contentOffset.y > Math.max(0, overflowHeight - PADDING_HEIGHT));
    },
  };

  return {
    scrollRef,
    scrollHandlers,
    isOverflowing: overflowHeight > PADDING_HEIGHT,
    isAtEnd,
    scrollDown() {
      const y = offsetRef.current + viewportHeight * PAGE_FRACTION;
      scrollRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
    },
    resetScroll: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  };
}
