import { type InstrumentSummary, MAX_SEARCH_LENGTH } from '@keelson/core/api/market';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';
import { useIsOnline } from '@/api/connectivity';
import { MEMORY_ONLY } from '@/api/queryClient';
import { useDebouncedText } from '@/components/fields/useDebouncedText';

/** Searches once `text` has settled. Earlier matches stay until the new ones arrive. */
export function useInstrumentSearch(text: string): UseQueryResult<InstrumentSummary[]> {
  const query = useDebouncedText(text.trim().slice(0, MAX_SEARCH_LENGTH));
  const isSearching = useIsOnline() && query !== '';
  return useQuery({
    queryKey: ['market', 'search', query],
    queryFn: ({ signal }) =>
      getJson<InstrumentSummary[]>('/search', { params: { q: query }, signal }),
    enabled: query !== '',
    placeholderData: (matches) => (isSearching && matches?.length ? matches : undefined),
    ...MEMORY_ONLY,
  });
}
