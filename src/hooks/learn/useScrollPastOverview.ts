import { useRef } from 'react';
import { useWindowDimensions, type FlatList, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Formula } from '@/domain/solver/formula';

/** An overview that takes more of the window's height pushes the first formula out of view. */
const MAX_OVERVIEW_FRACTION = 0.45;
/** In points: the padding of ScreenList above the overview. */
const LIST_TOP_PADDING = 8;

/** If `isEnabled`, scrolls a topic page once to its first formula, unless that is already in view. */
export function useScrollPastOverview(isEnabled: boolean) {
  const { isReduceMotionEnabled } = useTheme();
  const maxOverviewHeight = useWindowDimensions().height * MAX_OVERVIEW_FRACTION;
  const listRef = useRef<FlatList<Formula>>(null);
  const isPendingRef = useRef(isEnabled);

  const onOverviewLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (isPendingRef.current && layout.height > maxOverviewHeight) {
      const offset = LIST_TOP_PADDING + layout.height;
      // A layout event can precede the native views, which clamp a scroll to their content.
      requestAnimationFrame(() =>
        listRef.current?.scrollToOffset({ offset, animated: !isReduceMotionEnabled }),
      );
    }
    isPendingRef.current = false;
  };

  return { listRef, onOverviewLayout };
}
