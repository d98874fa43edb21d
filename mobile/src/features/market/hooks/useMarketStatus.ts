import type { MarketStatus } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { describeTradingDate } from '@keelson/core/market/freshness';
import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/api/connectivity';

import { useMarketQuery } from './marketQueries';

export function useMarketStatus(): UseQueryResult<MarketStatus> {
  return useMarketQuery('/market/status');
}

/** Names the session that a price belongs to: "today" or "on Friday". */
export function useSessionLabel(tradingDate: string | null | undefined): string {
  const { data: status, isError } = useMarketStatus();
  const isOnline = useIsOnline();
  if (!tradingDate) return '';
  // A status that could not be refreshed may be days old, so its "today" is not trusted.
  if (!status || isError || !isOnline) return `on ${formatCalendarDate(tradingDate, 'monthDay')}`;
  return describeTradingDate(tradingDate, status.current_date);
}
