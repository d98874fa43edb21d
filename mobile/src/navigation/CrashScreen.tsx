import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { Screen } from '@/components/Screen';
import { EmptyView } from '@/components/StatusViews';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    void hideAsync();
  }, []);

  function restartApp(): void {
    // Cached data that broke a render would break it again.
    queryClient.clear();
    void retry();
  }

  return (
    <Screen variant="fixed">
      <EmptyView
        illustration="error"
        title="Something went wrong"
        message="Keelson hit a problem. Everything you saved is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: restartApp }}
      />
    </Screen>
  );
}
