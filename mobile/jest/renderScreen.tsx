import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { ToastHost } from '@/components/ToastHost';
import { ServicesContext, type AppServices } from '@/services/appServices';

import { setRouteParams } from './fakeRouter';
import { createFakeServices } from './fakeServices';

type RenderOptions = { params?: Record<string, string>; services?: AppServices };

/** Renders a screen or a component inside the app's providers. */
export function renderScreen(
  element: ReactElement,
  { params = {}, services = createFakeServices() }: RenderOptions = {},
) {
  setRouteParams(params);
  const result = render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          {children}
          <ToastHost />
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  return { ...result, services };
}

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}
