import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '../haptics';

export type ScrubListener = (index: number | null) => void;

type Scrub = { gesture: ComposedGesture; selectedIndex: number | null };

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
const HOLD_DURATION_MS = 180;

/**
 * Tracks the item under a finger. A sideways drag or a short hold starts it, so a vertical drag
 * still scrolls the screen. `onScrub` gets each new index, then null when the finger lifts.
 */
export function useScrubGesture(
  getIndexAt: (x: number) => number,
  onScrub: ScrubListener | undefined,
): Scrub {
  // Undefined until the first touch, so that mounting reports nothing.
  const [selectedIndex, setSelectedIndex] = useState<number | null>();
  const reportIndex = useEffectEvent((index: number | null) => onScrub?.(index));

  useEffect(() => {
    if (selectedIndex === undefined) return;
    if (selectedIndex !== null) playSelectionHaptic();
    reportIndex(selectedIndex);
  }, [selectedIndex]);

  function createPanGesture(): PanGesture {
    return Gesture.Pan()
      .enabled(onScrub !== undefined)
      .runOnJS(true)
      .onStart(({ x }) => setSelectedIndex(getIndexAt(x)))
      .onUpdate(({ x }) => setSelectedIndex(getIndexAt(x)))
      .onEnd(() => setSelectedIndex(null));
  }

  const gesture = Gesture.Race(
    createPanGesture()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    createPanGesture().activateAfterLongPress(HOLD_DURATION_MS),
  );
  return { gesture, selectedIndex: selectedIndex ?? null };
}
