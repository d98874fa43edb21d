import { create } from 'zustand';

import { addSessionEndListener } from '@/session/sessionStore';

type TermStore = {
  /** The glossary name whose definition is showing, or null. */
  term: string | null;
};

export const useTermStore = create<TermStore>(() => ({ term: null }));

export function openTerm(term: string): void {
  useTermStore.setState({ term });
}

export function closeTerm(): void {
  useTermStore.setState({ term: null });
}

addSessionEndListener(closeTerm);
