import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type LayoutSize = { width: number; height: number; onLayout: (event: LayoutChangeEvent) => void };

/** Measures the view that gets `onLayout`. Both sizes are 0 until its first layout. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0. Keeping the last size avoids a flash on return.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return { width, height, onLayout };
}
