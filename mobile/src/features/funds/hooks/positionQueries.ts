import type { FundPositionsPage, PositionFilter } from '@keelson/core/api/funds';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';
import { MEMORY_ONLY } from '@/api/queryClient';

/** Without a `period`, the latest quarter. */
type PositionSelection = { fundId: string; period?: string; filter?: PositionFilter };

function fetchPositionsPage(
  { fundId, ...params }: PositionSelection,
  page: number,
  signal: AbortSignal,
): Promise<FundPositionsPage> {
  return getJson(`/funds/${encodeURIComponent(fundId)}/positions`, {
    params: { ...params, page },
    signal,
  });
}

/** Only a fund's default view is persisted, which bounds the storage that browsing takes. */
export function useFirstPositionsPage(
  selection: PositionSelection,
): UseQueryResult<FundPositionsPage> {
  const isDefaultView = selection.period === undefined && selection.filter === undefined;
  return useQuery({
    ...(!isDefaultView && MEMORY_ONLY),
    queryKey: ['funds', 'positions', selection],
    queryFn: ({ signal }) => fetchPositionsPage(selection, 1, signal),
    // `common_symbols` changes with every edit of the user's holdings.
    staleTime: 0,
  });
}

/** Fetches only on `fetchNextPage`, so a refresh never reloads the 50 pages of a large fund. */
export function useLaterPositionsPages(
  selection: PositionSelection,
): UseInfiniteQueryResult<InfiniteData<FundPositionsPage>> {
  return useInfiniteQuery({
    ...MEMORY_ONLY,
    queryKey: ['funds', 'laterPositions', selection],
    queryFn: ({ pageParam, signal }) => fetchPositionsPage(selection, pageParam, signal),
    initialPageParam: 2,
    getNextPageParam: (page) => page.next_page,
    enabled: false,
  });
}
