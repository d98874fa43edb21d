import { useQuery } from '@tanstack/react-query';

import { MEMORY_ONLY, queryClient } from '@/api/queryClient';
import { useUserStorage } from '@/session/userStorage';

import { coachKeys } from '../api/coachCache';

const STORAGE_KEY = 'coach.usePortfolio';

type PortfolioToggle = {
  isOn: boolean;
  isLoaded: boolean;
  setIsOn: (isOn: boolean) => void;
};

/** "Use my portfolio". It starts on, and the user's choice holds for every chat on this phone. */
export function usePortfolioToggle(): PortfolioToggle {
  const storage = useUserStorage();
  const { data: isOn = true, isPending } = useQuery({
    ...MEMORY_ONLY,
    queryKey: coachKeys.portfolioToggle,
    queryFn: async () => (await storage.getItem(STORAGE_KEY)) !== 'false',
    networkMode: 'always',
    staleTime: Infinity,
  });

  function setIsOn(value: boolean): void {
    queryClient.setQueryData(coachKeys.portfolioToggle, value);
    void storage.setItem(STORAGE_KEY, String(value));
  }

  return { isOn, isLoaded: !isPending, setIsOn };
}
