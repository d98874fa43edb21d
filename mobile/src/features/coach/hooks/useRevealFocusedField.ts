import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { Turn } from '../state/turns';

/** Leaves room for the error line and the button under a card's field. */
const FOCUSED_FIELD_MARGIN = 72;

/** Scrolls a card's focused field back into the list once the keyboard has shrunk it. */
export function useRevealFocusedField(
  listRef: RefObject<FlashListRef<Turn> | null>,
  viewportRef: RefObject<View | null>,
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (!isEnabled) return undefined;

    function revealField(fieldBottom: number): void {
      viewportRef.current?.measureInWindow((_x, y, _width, height) => {
        const list = listRef.current;
        const overlap = fieldBottom + FOCUSED_FIELD_MARGIN - (y + height);
        if (!list || overlap <= 0) return;
        list.scrollToOffset({
          offset: list.getAbsoluteLastScrollOffset() + overlap,
          animated: true,
        });
      });
    }

    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) =>
        revealField(y + height),
      );
    });
    return () => subscription.remove();
  }, [isEnabled, listRef, viewportRef]);
}
