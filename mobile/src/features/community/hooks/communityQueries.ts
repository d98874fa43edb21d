import {
  normalizeHandle,
  type FollowStatus,
  type Investor,
  type InvestorIdentity,
  type Page,
  type PortfolioSummary,
  type SharedPortfolio,
} from '@keelson/core/api/community';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getJson } from '@/api/apiClient';
import { hasErrorStatus } from '@/api/apiError';
import { MEMORY_ONLY, queryClient } from '@/api/queryClient';

export type PagedList<Item> = { items: Item[]; totalCount: number };
export type PagedQuery<Item> = UseInfiniteQueryResult<PagedList<Item>>;

type LiveOptions = typeof MEMORY_ONLY & {
  enabled: boolean;
  staleTime: number;
  refetchInterval: number;
};

const COMMUNITY_QUERY_KEY = ['community'];

const LISTS_QUERY_KEY = [...COMMUNITY_QUERY_KEY, 'lists'];
const POLL_INTERVAL_MS = 60_000;

export function refreshCommunity(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
}

/** Null, which replaces anything cached, when the viewer cannot find the investor. */
export function useSharedPortfolio(handle: string): UseQueryResult<SharedPortfolio | null> {
  return useQuery({
    ...useLiveOptions(),
    queryKey: [...COMMUNITY_QUERY_KEY, 'portfolio', handle],
    queryFn: ({ signal }) =>
      getJson<SharedPortfolio>(`/users/${encodeURIComponent(handle)}/portfolio`, { signal }).catch(
        evictMissingInvestor,
      ),
  });
}

export function useFollowees(status: FollowStatus): PagedQuery<PortfolioSummary> {
  return usePagedList('/follows', status);
}

export function useFollowers(status: FollowStatus): PagedQuery<Investor> {
  return usePagedList('/followers', status);
}

export function useDiscoveredPortfolios(): UseQueryResult<PortfolioSummary[]> {
  return useQuery({
    ...useLiveOptions(),
    queryKey: [...LISTS_QUERY_KEY, '/discover'],
    queryFn: ({ signal }) => getJson<PortfolioSummary[]>('/discover', { signal }),
    refetchInterval: false,
  });
}

export function useBlockedInvestors(): UseQueryResult<InvestorIdentity[]> {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: [...LISTS_QUERY_KEY, '/blocks'],
    queryFn: ({ signal }) => getJson<InvestorIdentity[]>('/blocks', { signal }),
  });
}

export function useInvestorSearch(searchText: string): UseQueryResult<Investor[]> {
  const handle = normalizeHandle(searchText);
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: [...LISTS_QUERY_KEY, '/users', handle],
    queryFn: ({ signal }) => getJson<Investor[]>('/users', { params: { handle }, signal }),
    enabled: handle !== '',
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

function usePagedList<Item>(path: string, status: FollowStatus): PagedQuery<Item> {
  return useInfiniteQuery({
    ...useLiveOptions(),
    queryKey: [...LISTS_QUERY_KEY, path, status],
    queryFn: ({ pageParam: cursor, signal }) =>
      getJson<Page<Item>>(path, { params: { status, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.total_count ?? 0,
    }),
  });
}

/** An owner can withdraw access at any moment, so a screen asks again whenever it gains focus. */
function useLiveOptions(): LiveOptions {
  const isFocused = useIsFocused();
  return { ...MEMORY_ONLY, enabled: isFocused, staleTime: 0, refetchInterval: POLL_INTERVAL_MS };
}

/** The lists may still hold a card of the investor. Status 400 is a link with a malformed handle. */
function evictMissingInvestor(error: unknown): null {
  if (!hasErrorStatus(error, 400, 403, 404)) throw error;
  void queryClient.resetQueries({ queryKey: LISTS_QUERY_KEY });
  return null;
}
