import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ROW_HEIGHT } from '@/styles/theme';

/** How many rows a scrolling view should draw: enough to overflow it, and all once it is used. */
export function useScreenful(): { mostDrawn: number; scrollProps: ScrollViewProps } {
  const [mostDrawn, setMostDrawn] = useState(0);
  const drawAll = (): void => setMostDrawn(Infinity);
  return {
    mostDrawn,
    scrollProps: {
      onLayout: ({ nativeEvent: { layout } }) =>
        setMostDrawn((rows) => Math.max(rows, Math.floor(layout.height / ROW_HEIGHT) + 1)),
      // Or a fling could reach the last row drawn, and stop there.
      onTouchStart: drawAll,
      onScroll: drawAll,
    },
  };
}
