import * as Linking from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/session/sessionStore';

// Only read-only screens are deferred: a link must never act for whoever signs in next.
const DEFERRABLE_PATH_PATTERN = /\/(users|tickers|funds|lessons)\/[\w.-]+/;

let pendingPath: string | undefined;

/** Remembers a link that arrives before sign-in and onboarding are finished. */
export async function capturePendingLinks(initialUrl: Promise<string | null>): Promise<void> {
  Linking.addEventListener('url', ({ url }) => deferLink(url));
  deferLink((await initialUrl) ?? '');
}

/** Opens the remembered link once the signed-in navigator has mounted. */
export function useOpenPendingLink(): void {
  useEffect(openPendingLink, []);
}

function deferLink(url: string): void {
  if (useSessionStore.getState().session?.isOnboarded) return;
  pendingPath = DEFERRABLE_PATH_PATTERN.exec(url)?.[0] ?? pendingPath;
}

function openPendingLink(): void {
  if (pendingPath) router.push(pendingPath as Href);
  pendingPath = undefined;
}
