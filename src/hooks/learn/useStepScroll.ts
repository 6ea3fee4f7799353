import { useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** In points. Less than this below the viewport is only padding. */
const MIN_HIDDEN_HEIGHT = 20;
/** The fraction of the viewport by which `scrollDown` moves. */
const PAGE_FRACTION = 0.75;

/** Tracks how much of a lesson step lies below the ScrollView that receives `scrollRef` and `scrollHandlers`. */
export function useStepScroll() {
  const { isReduceMotionEnabled } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(true);

  const updateMetrics = (patch: Partial<typeof metricsRef.current>) => {
    metricsRef.current = { ...metricsRef.current, ...patch };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    const endOffset = contentHeight - viewportHeight - MIN_HIDDEN_HEIGHT;
    setIsOverflowing(endOffset > 0);
    setIsAtEnd(offset >= endOffset);
  };
  const scrollHandlers: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  };

  return {
    scrollRef,
    scrollHandlers,
    isOverflowing,
    isAtEnd,
    scrollDown() {
      const { offset, viewportHeight } = metricsRef.current;
      const y = offset + viewportHeight * PAGE_FRACTION;
      scrollRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
    },
    resetScroll: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  };
}
