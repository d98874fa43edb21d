import * as z from 'zod';
import { create } from 'zustand';

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  isOnboarded: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

type SessionStore = {
  session: Session | null;
  /** False until the stored session and its cached queries have been read. */
  isRestored: boolean;
};

/** Read it anywhere; change it only through sessionLifecycle. */
export const useSessionStore = create<SessionStore>(() => ({ session: null, isRestored: false }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/** Calls `listener` at sign-out, so that a feature can reset a store that holds user data. */
export function addSessionEndListener(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}
