import { abortActiveRequests } from '@/api/activeRequests';
import { queryClient } from '@/api/queryClient';
import { startQueryPersistence } from '@/api/queryPersistence';
import type { SessionStorage } from '@/services/appServices';

import { sessionSchema, useSessionStore, type Session } from './sessionStore';
import { eraseUserStorage } from './userStorage';

let stopQueryPersistence: (() => void) | undefined;

/** Resumes the session in `storage` and writes later changes to it. Returns the unsubscriber. */
export async function restoreSession(storage: SessionStorage): Promise<() => void> {
  // An unreadable entry, as after an Android keystore reset, counts as signed out.
  const storedSession = await readStoredSession(storage).catch(() => null);
  await (storedSession ? startSession(storedSession) : eraseUserStorage());
  useSessionStore.setState({ isRestored: true });
  return useSessionStore.subscribe(({ session }) => {
    void (session ? storage.writeSession(JSON.stringify(session)) : storage.eraseSession());
  });
}

export async function startSession(session: Session): Promise<void> {
  stopQueryPersistence?.();
  // The rollback of an aborted mutation can write to the cache after endSession() cleared it.
  queryClient.removeQueries();
  stopQueryPersistence = await startQueryPersistence(session.userId);
  useSessionStore.setState({ session });
}

export function markOnboarded(): void {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, isOnboarded: true },
  }));
}

/** Returns to Sign-in, aborts requests and erases the user's data from the phone. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  stopQueryPersistence?.();
  abortActiveRequests();
  queryClient.clear();
  await eraseUserStorage();
}

async function readStoredSession(storage: SessionStorage): Promise<Session | null> {
  const serializedSession = await storage.readSession();
  return serializedSession ? sessionSchema.parse(JSON.parse(serializedSession)) : null;
}
