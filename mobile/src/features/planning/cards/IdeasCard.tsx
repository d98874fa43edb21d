import type { StockIdeasCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatExactPct, formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { Column } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { WatchButton } from '@/features/market/components/WatchButton';
import { openTicker, returnToResearch } from '@/features/market/marketRoutes';

import { PointList } from '../components/PointList';

export function IdeasCard({ card }: CardViewProps<StockIdeasCard>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title="Ideas to research"
      trailing={<Badge tone="coach" label={`Up to ${formatExactPct(card.limit_pct)} each`} />}
    >
      {card.ideas.map((idea, index) => (
        <Column key={idea.symbol} gap="xs">
          <ListRow
            title={idea.symbol}
            titleDetail={formatUsd(idea.price)}
            subtitle={idea.name}
            leading={<InstrumentLogo symbol={idea.symbol} logoUrl={idea.logo_url} />}
            trailing={<WatchButton symbol={idea.symbol} variant="bare" />}
            hasDivider={index > 0}
            onPress={() => openTicker(idea.symbol)}
          />
          <PointList points={idea.points_for} icon="add" color="gain" />
          <PointList points={idea.points_against} icon="remove" color="loss" />
        </Column>
      ))}
      <CardLink label="Research other stocks" onPress={returnToResearch} />
    </Card>
  );
}
