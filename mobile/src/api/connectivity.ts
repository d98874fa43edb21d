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

  onlineManager.setEventListener((setOnline) => {
    let hasReceivedEvent = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      hasReceivedEvent = true;
      setOnline(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!hasReceivedEvent) setOnline(isConnected !== false);
    });
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
