import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Reports whether the content is higher than the scroll view that receives `overflowProps`. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    hasOverflow: Math.round(contentHeight - viewportHeight) > 0,
    overflowProps: {
      onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
