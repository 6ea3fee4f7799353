import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useScreenScroll } from '@/hooks/useScreenScroll';

const DEFAULT_TOP_MARGIN = 12;

/** Scrolls to a direct child of the Screen, once for each `blockId` however often it is laid out. */
export type RevealBlock = (blockId: string, event: LayoutChangeEvent, topMargin?: number) => void;

export function useSolverScroll() {
  const { scrollRef, scrollToOffset, resetScroll } = useScreenScroll();
  const revealedBlockIdsRef = useRef(new Set<string>());

  const revealBlock: RevealBlock = async (
    blockId,
    { nativeEvent },
    topMargin = DEFAULT_TOP_MARGIN,
  ) => {
    if (revealedBlockIdsRef.current.has(blockId)) return;
    revealedBlockIdsRef.current.add(blockId);
    // The closing keyboard moves the scroll view itself, which would cancel an earlier scroll.
    await KeyboardController.dismiss();
    scrollToOffset(nativeEvent.layout.y - topMargin);
  };

  return { scrollRef, resetScroll, revealBlock };
}
