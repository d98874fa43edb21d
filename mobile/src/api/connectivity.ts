import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Makes stale queries refetch when the app returns to the foreground or regains a network. */
export function observeConnectivity(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  onlineManager.setEventListener(observeNetwork);
}

function observeNetwork(setOnline: (isOnline: boolean) => void): () => void {
  let eventCount = 0;
  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    eventCount += 1;
    setOnline(isConnected !== false);
  });

  async function readNetworkState(): Promise<void> {
    const initialEventCount = eventCount;
    const { isConnected } = await getNetworkStateAsync();
    if (eventCount === initialEventCount) setOnline(isConnected !== false);
  }

  void readNetworkState();
  // A suspended app can miss the event for a connection that has returned.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void readNetworkState();
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
