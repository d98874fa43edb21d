import type { PriceFreshness } from '@keelson/core/api/market';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { formatRecentTime } from '@/formatting/timeText';

import { openMarkets, openTicker } from '../marketRoutes';

type MarketCardFrameProps = {
  title: ReactNode;
  freshness?: PriceFreshness | null;
  /** The footer opens this ticker, or Markets when it is null. Leave it out for no footer. */
  linkedSymbol?: string | null;
  children: ReactNode;
};

/** An answer keeps its figures for good, so the badge gives their time and never a live status. */
export function MarketCardFrame({
  title,
  freshness,
  linkedSymbol,
  children,
}: MarketCardFrameProps): ReactElement {
  return (
    <Card
      title={title}
      trailing={freshness && <Badge label={`As of ${formatRecentTime(freshness.as_of)}`} hasDot />}
      hasCoachEdge
    >
      {children}
      {linkedSymbol !== undefined && (
        <CardLink
          label={`Open ${linkedSymbol ?? 'Markets'}`}
          onPress={() => (linkedSymbol ? openTicker(linkedSymbol) : openMarkets())}
        />
      )}
    </Card>
  );
}
