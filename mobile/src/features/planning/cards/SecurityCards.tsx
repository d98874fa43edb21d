import type {
  StockIdeasCard,
  SuitabilityCard,
  Verdict,
} from '@keelson/core/api/coach-cards/planningCards';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { formatExactPct } from '@keelson/core/planning/labels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { Column, Row } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { WatchButton } from '@/features/market/components/WatchButton';
import { openTicker } from '@/features/market/openTicker';
import type { Tone } from '@/theme/tones';

import { PointList } from '../components/PointList';
import { SizeLimitMeter } from './SizeLimitMeter';

const VERDICT_BADGES: Record<Verdict, { label: string; tone: Tone }> = {
  suitable: { label: 'Fits you', tone: 'gain' },
  limited: { label: 'A little', tone: 'primary' },
  unsuitable: { label: 'Not now', tone: 'warning' },
  hold: { label: 'Keep', tone: 'gain' },
  reduce: { label: 'Trim', tone: 'warning' },
};

export function VerdictCard({ card }: CardViewProps<SuitabilityCard>): ReactElement {
  return (
    <Card hasCoachEdge>
      <Row gap="md">
        <InstrumentLogo symbol={card.symbol} logoUrl={card.logo_url} />
        <Column gap="none" flex={1}>
          <Text role="heading" variant="subheading">
            {card.symbol}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {card.name}
          </Text>
        </Column>
        <Badge hasDot {...VERDICT_BADGES[card.verdict]} />
      </Row>
      {card.limit_pct !== null && (
        <SizeLimitMeter weightPct={card.weight_pct} limitPct={card.limit_pct} />
      )}
      <PointList title="For" points={card.points_for} icon="add" color="gain" />
      <PointList title="Against" points={card.points_against} icon="remove" color="loss" />
      <PointList
        title="What would change this"
        points={card.conditions}
        icon="arrowRight"
        color="coach"
      />
      <CardLink label={`Research ${card.symbol}`} onPress={() => openTicker(card.symbol)} />
    </Card>
  );
}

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
    </Card>
  );
}
