import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { ToastHost } from '@/components/ToastHost';
import { TermSheet } from '@/features/lessons/components/TermSheet';
import { useSessionStore } from '@/session/sessionStore';
import { fontAssets } from '@/theme/fontAssets';
import { colors } from '@/theme/tokens';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    border: colors.border,
    text: colors.text,
  },
};

export function RootNavigator(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { session, isRestored } = useSessionStore();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  const isOnboarded = session?.isOnboarded === true;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={session !== null && !isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {session && <TermSheet />}
      <ToastHost />
    </ThemeProvider>
  );
}
