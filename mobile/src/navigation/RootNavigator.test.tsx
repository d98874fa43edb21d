import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/api/queryClient';
import * as signedInLayout from '@/app/(signed-in)/_layout';
import * as nativeIntent from '@/app/+native-intent';
import * as rootLayout from '@/app/_layout';
import { StackHeader } from '@/components/StackHeader';
import { ServicesContext } from '@/services/appServices';
import { endSession, markOnboarded } from '@/session/sessionLifecycle';
import { useSessionStore } from '@/session/sessionStore';

import { createFakeServices, TEST_SESSION } from '../../jest/fakeServices';
import { capturePendingLinks } from './pendingLink';
import { TABS } from './TabBar';
import { TabNavigator } from './TabNavigator';

// These tests run the real router and layouts over placeholder screens.
jest.unmock('expo-router');
jest.unmock('expo-router/react-navigation');
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

function createScreen(title: string) {
  return function PlaceholderScreen() {
    return <StackHeader title={`${title} screen`} />;
  };
}

function BrokenScreen(): never {
  throw new Error('render failed');
}

function renderApp(initialUrl = '/', extraModules = {}) {
  const services = createFakeServices();
  const tabRoutes = TABS.map(({ routeName, label }) => [
    `(signed-in)/(tabs)/${routeName}`,
    createScreen(label),
  ]);
  return renderRouter(
    {
      ...extraModules,
      _layout: rootLayout,
      'sign-in': createScreen('Sign-in'),
      onboarding: createScreen('Onboarding'),
      '(signed-in)/_layout': signedInLayout,
      '(signed-in)/(tabs)/_layout': TabNavigator,
      ...Object.fromEntries(tabRoutes),
      '(signed-in)/holding-editor': createScreen('Editor'),
      '(signed-in)/users/[handle]': createScreen('User'),
      '(signed-in)/broken': BrokenScreen,
    },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
}

test.each(TABS)('the $label tab opens its screen', async ({ label }) => {
  renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: label }));
  expect(await screen.findByText(`${label} screen`)).toBeOnTheScreen();
});

test('an editor opens as a modal with Close', async () => {
  renderApp('/holding-editor');
  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('a screen opened from a modal is presented above it', async () => {
  renderApp('/holding-editor');
  act(() => router.push('/users/maya'));
  await screen.findByText('User screen');
  const nativeScreens = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.stackPresentation === 'modal',
  );
  expect(nativeScreens).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test.each([
  ['/users/maya', '/users/maya'],
  ['/users/maya?question=Sell', '/users/maya'],
  ['/chat/new?question=Sell', '/'],
  ['/holding-editor?symbol=AAPL', '/'],
])('a cold start from the link %s opens %s', async (url, expectedPath) => {
  const app = renderApp(url, { '+native-intent': nativeIntent });
  await screen.findByRole('heading');
  expect(app.getPathnameWithParams()).toBe(expectedPath);
});

test.each([
  ['keelson://tickers/BRK.B', '/tickers/BRK.B'],
  ['keelson://chat/new?question=Sell', null],
])('while the app runs, the link %s resolves to %s', (path, expectedPath) => {
  expect(nativeIntent.redirectSystemPath({ path, initial: false })).toBe(expectedPath);
});

test('an invite survives a restart during onboarding', async () => {
  await jest.isolateModulesAsync(async () => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('expo-router', () => ({}));
    jest.doMock('expo-linking', () => ({ addEventListener: jest.fn() }));
    const earlierProcess = jest.requireActual('./pendingLink');
    await earlierProcess.capturePendingLinks(Promise.resolve('keelson://users/maya'));
  });
  renderApp();
  expect(await screen.findByText('User screen')).toBeOnTheScreen();
});

test('the end of the session returns to Sign-in', async () => {
  renderApp('/users/maya');
  await act(endSession);
  expect(await screen.findByText('Sign-in screen')).toBeOnTheScreen();
});

test.each([
  ['keelson://users/maya', 'User screen'],
  ['keelson://holding-editor?symbol=AAPL', 'Home screen'],
])('after sign-in and onboarding, the link %s leads to the %s', async (url, expectedTitle) => {
  await endSession();
  await capturePendingLinks(Promise.resolve(url));
  renderApp();
  act(() => useSessionStore.setState({ session: { ...TEST_SESSION, isOnboarded: false } }));
  await screen.findByText('Onboarding screen');
  act(markOnboarded);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a render error shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  renderApp('/broken');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
