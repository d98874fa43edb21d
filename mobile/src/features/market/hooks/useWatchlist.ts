import type { WatchItem } from '@keelson/core/api/market';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { deleteJson, postJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';
import { playSelectionHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';

import { getMarketQueryKey, useMarketQuery } from './marketQueries';

const WATCHLIST_KEY = getMarketQueryKey('/watch');

type WatchChange = { symbol: string; isWatched: boolean };
type WatchToggle = { isWatched: boolean; toggleWatch: () => void };

export function useWatchlist(): UseQueryResult<WatchItem[]> {
  return useMarketQuery('/watch');
}

/** `isWatched` changes at once, and changes back if the save fails. A removal offers Undo. */
export function useWatchToggle(symbol: string): WatchToggle {
  const { data: items } = useWatchlist();
  const { mutate, isPending, variables } = useMutation({
    // One scope sends quick taps in order.
    scope: { id: 'watchlist' },
    mutationFn: saveWatchChange,
    onSuccess(_result, change): void {
      if (change.isWatched) return showToast(`${change.symbol} added to your watchlist`);
      const action = { label: 'Undo', onPress: (): void => mutate({ ...change, isWatched: true }) };
      showToast(`${change.symbol} removed from your watchlist`, { action });
    },
  });
  const isSaved = items?.some((item) => item.symbol === symbol) ?? false;
  const isWatched = isPending && variables.symbol === symbol ? variables.isWatched : isSaved;

  return {
    isWatched,
    toggleWatch() {
      playSelectionHaptic();
      mutate({ symbol, isWatched: !isWatched });
    },
  };
}

async function saveWatchChange({ symbol, isWatched }: WatchChange): Promise<void> {
  const addedItems = isWatched ? [await postJson<WatchItem>('/watch', { symbol })] : [];
  if (!isWatched) await deleteJson(`/watch/${encodeURIComponent(symbol)}`);
  queryClient.setQueryData<WatchItem[]>(WATCHLIST_KEY, (items = []) => [
    ...addedItems,
    ...items.filter((item) => item.symbol !== symbol),
  ]);
  void queryClient.invalidateQueries({ queryKey: WATCHLIST_KEY });
}
