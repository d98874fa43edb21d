import type { ReactElement } from 'react';

import { FreshnessBadge } from '@/features/market/components/FreshnessBadge';

import { usePortfolio } from '../hooks/usePortfolio';

export function PortfolioFreshnessBadge(): ReactElement {
  const { data, isError } = usePortfolio();
  return <FreshnessBadge freshness={data?.freshness ?? null} hasRefreshFailed={isError} />;
}
