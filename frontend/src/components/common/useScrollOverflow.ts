import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  /** The props that measure the `ScrollView`. */
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether a `ScrollView` cuts off more than the `bottomPadding` of its content. */
export function useScrollOverflow(bottomPadding: number): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight - bottomPadding > viewportHeight,
    scrollProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
