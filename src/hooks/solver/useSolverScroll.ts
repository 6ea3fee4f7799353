import { useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useScreenScroll } from '@/hooks/useScreenScroll';

const OUTCOME_TOP_MARGIN = 12;

export function useSolverScroll() {
  const { scrollRef, scrollToOffset, resetScroll } = useScreenScroll();
  const revealedOutcomeIdsRef = useRef(new Set<string>());

  /** Scrolls once for each outcome, however often it is laid out. */
  async function revealOutcome(outcomeId: string, offset: number) {
    if (revealedOutcomeIdsRef.current.has(outcomeId)) return;
    revealedOutcomeIdsRef.current.add(outcomeId);
    // The closing keyboard moves the scroll view itself, which would cancel an earlier scroll.
    await KeyboardController.dismiss();
    scrollToOffset(offset - OUTCOME_TOP_MARGIN);
  }

  return { scrollRef, resetScroll, revealOutcome };
}
