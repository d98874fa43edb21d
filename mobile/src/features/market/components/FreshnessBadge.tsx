import type { PriceFreshness } from '@keelson/core/api/market';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { Badge } from '@/components/Badge';

import { getFreshnessLabel } from '../quoteFreshness';
import { useMarketStatus } from '../hooks/useMarketStatus';

type FreshnessBadgeProps = {
  freshness: PriceFreshness | null;
  /** Pass the `isError` of the query that the prices came from. */
  hasRefreshFailed?: boolean;
};

/** The one pill per screen that says how current its prices are. */
export function FreshnessBadge({
  freshness,
  hasRefreshFailed = false,
}: FreshnessBadgeProps): ReactElement | null {
  const { data: status, isError, isLoading } = useMarketStatus();
  const isCurrent = useIsOnline() && !isError && !hasRefreshFailed;
  const badge = getFreshnessLabel(freshness, status, isCurrent);
  return badge && !isLoading ? <Badge {...badge} hasDot /> : null;
}
