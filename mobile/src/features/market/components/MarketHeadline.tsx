import type { MarketStatus } from '@keelson/core/api/market';
import type { MarketOverview } from '@keelson/core/api/marketOverview';
import { formatInstant } from '@keelson/core/formatting/dates';
import { summarizeMarket } from '@keelson/core/market/marketSummary';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';

import { useMarketStatus, useSessionLabel } from '../hooks/useMarketStatus';
import { FreshnessBadge } from './FreshnessBadge';

type MarketHeadlineProps = { overview: MarketOverview; hasRefreshFailed: boolean };

/** The market in one sentence, worded as the coach words it. */
export function MarketHeadline({ overview, hasRefreshFailed }: MarketHeadlineProps): ReactElement {
  const { data: status } = useMarketStatus();
  const isCurrent = useIsOnline() && !hasRefreshFailed;
  const quote = overview.indexes[0]?.quote ?? null;
  const label = useSessionLabel(quote?.trading_date);
  const isOver = label !== 'today' || !status?.is_open;

  return (
    <Column gap="sm">
      <Row isWrapping>
        <FreshnessBadge freshness={overview.freshness} hasRefreshFailed={hasRefreshFailed} />
        {status && isCurrent && <Text variant="caption">{describeNextTransition(status)}</Text>}
      </Row>
      {quote && (
        <Text role="heading" variant="title">
          {summarizeMarket(quote.change_pct, overview.sectors['1D'], { label, isOver })}
        </Text>
      )}
    </Column>
  );
}

function describeNextTransition({
  is_open,
  next_open_at,
  next_close_at,
  holiday_name,
}: MarketStatus): string {
  const transition = is_open
    ? `Closes at ${formatInstant(next_close_at, 'time')}`
    : `Opens ${formatInstant(next_open_at, 'weekday')} at ${formatInstant(next_open_at, 'time')}`;
  return holiday_name ? `${holiday_name} · ${transition}` : transition;
}
