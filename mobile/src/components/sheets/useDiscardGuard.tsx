import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { goBack } from '@/navigation/goBack';

import { ConfirmationSheet } from './ConfirmationSheet';

type DiscardGuard = {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Leaves without the question, after a save. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
};

/** While `hasChanges`, asks before Back, Close, a swipe or Android back removes the screen. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(navigate: () => void = goBack): void {
    isLeavingRef.current = true;
    navigate();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, leaveScreen };
}
