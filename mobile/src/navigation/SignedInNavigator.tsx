import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { PresentationContext } from '@/components/screenPresentation';
import { usePushNotifications } from '@/features/community/hooks/usePushNotifications';

import { useOpenPendingLink } from './pendingLink';

const MODAL_ROUTES = new Set(['holding-editor', 'import', 'situation']);

export function SignedInNavigator(): ReactElement {
  useOpenPendingLink();
  usePushNotifications();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: MODAL_ROUTES.has(route.name) ? 'modal' : 'card',
        // Swipe back starts at the edge only, so that it leaves charts and sliders alone.
        fullScreenGestureEnabled: false,
      })}
      screenLayout={({ route, children }) => (
        <PresentationContext value={MODAL_ROUTES.has(route.name) ? 'modal' : 'stack'}>
          {children}
        </PresentationContext>
      )}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
