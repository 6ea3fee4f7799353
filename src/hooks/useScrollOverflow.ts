import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Reports whether, and by how much, the content exceeds the scroll view that receives `overflowProps`. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflowHeight = Math.max(0, Math.round(contentHeight - viewportHeight));
  return {
    viewportHeight,
    overflowHeight,
    hasOverflow: overflowHeight > 0,
    overflowProps: {
      onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
