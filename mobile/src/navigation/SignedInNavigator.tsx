import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { PresentationContext } from '@/components/screenPresentation';
import { usePushNotifications } from '@/features/community/hooks/usePushNotifications';

import { useOpenPendingLink } from './pendingLink';

type StackRoute = { key: string; name: string };

const MODAL_ROUTES = new Set(['holding-editor', 'import', 'situation']);

export function SignedInNavigator(): ReactElement {
  useOpenPendingLink();
  usePushNotifications();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // Unset, a screen opened from a modal is a modal too. iOS would push a `card` behind it.
        presentation: MODAL_ROUTES.has(route.name) ? 'modal' : undefined,
        // Swipe back starts at the edge only, so that it leaves charts and sliders alone.
        fullScreenGestureEnabled: false,
      })}
      screenLayout={({ route, navigation, children }) => (
        <PresentationContext value={getPresentation(route, navigation.getState().routes)}>
          {children}
        </PresentationContext>
      )}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

function getPresentation(route: StackRoute, routes: StackRoute[]): 'modal' | 'stack' {
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const earlierRoutes = routes.slice(0, routeIndex);
  return [...earlierRoutes, route].some(({ name }) => MODAL_ROUTES.has(name)) ? 'modal' : 'stack';
}
