import type { SuitabilityCard, Verdict } from '@keelson/core/api/coach-cards/planningCards';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { Column, Row } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { Text } from '@/components/Text';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { openTicker } from '@/features/market/marketRoutes';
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
