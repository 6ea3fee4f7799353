import { useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { ScreenScrollRef } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';

const OUTCOME_TOP_MARGIN = 12;

export function useSolverScroll() {
  const { isReduceMotionEnabled } = useTheme();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const revealedOutcomeIdsRef = useRef(new Set<string>());

  function scrollToTop() {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** Scrolls once for each outcome, however often it is laid out. */
  async function revealOutcome(outcomeId: string, offset: number) {
    if (revealedOutcomeIdsRef.current.has(outcomeId)) return;
    revealedOutcomeIdsRef.current.add(outcomeId);
    // The closing keyboard moves the scroll view itself, which would cancel an earlier scroll.
    await KeyboardController.dismiss();
    scrollRef.current?.scrollTo({
      y: offset - OUTCOME_TOP_MARGIN,
      animated: !isReduceMotionEnabled,
    });
  }

  return { scrollRef, scrollToTop, revealOutcome };
}
