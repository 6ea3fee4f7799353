import { useCallback, useRef } from 'react';

import type { ScreenScrollRef } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';

/** Scrolls the Screen that receives `scrollRef`. */
export function useScreenScroll() {
  const { isReduceMotionEnabled } = useTheme();
  const scrollRef = useRef<ScreenScrollRef>(null);

  const scrollToOffset = useCallback(
    (y: number) => scrollRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled }),
    [isReduceMotionEnabled],
  );

  /** For replaced content, so it is never animated. */
  const resetScroll = () => scrollRef.current?.scrollTo({ y: 0, animated: false });

  return { scrollRef, scrollToOffset, resetScroll };
}
