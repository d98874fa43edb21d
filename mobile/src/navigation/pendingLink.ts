import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/session/sessionStore';

import { findLinkedPath } from './externalLinks';

const STORAGE_KEY = 'pending-link';

/** Stores a link that arrives before sign-in and onboarding are finished, across restarts. */
export async function capturePendingLinks(initialUrl: Promise<string | null>): Promise<void> {
  Linking.addEventListener('url', ({ url }) => void deferLink(url));
  await deferLink((await initialUrl) ?? '');
}

/** Opens the stored link once the signed-in navigator has mounted. */
export function useOpenPendingLink(): void {
  useEffect(() => {
    void openPendingLink();
  }, []);
}

async function deferLink(url: string): Promise<void> {
  const path = findLinkedPath(url);
  if (!path || useSessionStore.getState().session?.isOnboarded) return;
  await AsyncStorage.setItem(STORAGE_KEY, path);
}

async function openPendingLink(): Promise<void> {
  const path = await AsyncStorage.getItem(STORAGE_KEY);
  if (!path) return;
  await AsyncStorage.removeItem(STORAGE_KEY);
  router.push(path as Href);
}
