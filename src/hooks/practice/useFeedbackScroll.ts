import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useScreenScroll } from '@/hooks/useScreenScroll';

/** In points. At most this much of the answer stays visible above its feedback. */
const MAX_VISIBLE_ANSWER_HEIGHT = 100;

/** Scrolls a question's answer or feedback into view. Both are direct children of the Screen. */
export function useFeedbackScroll(hasAnswerError: boolean) {
  const { scrollRef, scrollToOffset } = useScreenScroll();
  const answerTop = useRef(0);
  // Set from a scroll request until the feedback is laid out.
  const keyboardDismissal = useRef<Promise<void> | null>(null);

  function requestFeedbackScroll() {
    keyboardDismissal.current = KeyboardController.dismiss();
  }

  function handleAnswerLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    answerTop.current = layout.y;
    if (hasAnswerError) scrollToOffset(layout.y);
  }

  function handleFeedbackLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const offset = Math.max(answerTop.current, layout.y - MAX_VISIBLE_ANSWER_HEIGHT);
    // The scroll view restores its offset on every frame of a closing keyboard.
    void keyboardDismissal.current?.then(() => scrollToOffset(offset));
    keyboardDismissal.current = null;
  }

  return { scrollRef, requestFeedbackScroll, handleAnswerLayout, handleFeedbackLayout };
}
