import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/theme/tokens';

type SheetMotion = {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
};

const TIMING = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Slides the sheet in and out with `isVisible`, and calls `onClose` after a drag down. */
export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, TIMING));
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));
  return { scrimStyle, panelStyle, dragGesture };
}
