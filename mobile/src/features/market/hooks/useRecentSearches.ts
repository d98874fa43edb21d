import { useQuery } from '@tanstack/react-query';

import { MEMORY_ONLY, queryClient } from '@/api/queryClient';
import { useUserStorage } from '@/session/userStorage';

const STORAGE_KEY = 'recent-searches';
const MAX_RECENT_COUNT = 8;

type RecentSearches = {
  /** The results that the user opened, newest first. */
  recentSymbols: string[];
  addRecentSymbol: (symbol: string) => void;
  clearRecentSymbols: () => void;
};

export function useRecentSearches(): RecentSearches {
  const storage = useUserStorage();
  const { data: recentSymbols = [] } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async (): Promise<string[]> =>
      JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'),
    networkMode: 'always',
    ...MEMORY_ONLY,
  });

  function saveSymbols(symbols: string[]): void {
    queryClient.setQueryData([STORAGE_KEY], symbols);
    void storage.setItem(STORAGE_KEY, JSON.stringify(symbols));
  }

  return {
    recentSymbols,
    addRecentSymbol: (symbol) =>
      saveSymbols([...new Set([symbol, ...recentSymbols])].slice(0, MAX_RECENT_COUNT)),
    clearRecentSymbols: () => saveSymbols([]),
  };
}
