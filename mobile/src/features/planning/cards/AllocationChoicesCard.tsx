import type { AllocationOptionsCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { RISK_BAND_LABELS } from '@keelson/core/profile/labels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { Column } from '@/components/Flex';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { AllocationBars } from '../components/AllocationBars';
import { openPlan } from '../planningRoutes';
import { TargetFundList } from './TargetFundList';

export function AllocationChoicesCard({
  card,
}: CardViewProps<AllocationOptionsCard>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title={card.title}
      trailing={<Badge tone="coach" label={RISK_BAND_LABELS[card.risk_band]} />}
    >
      <AllocationBars rows={card.options} />
      <Column gap="sm">
        <Text variant="caption">
          What {formatApproximateUsd(card.stressed_value)} could lose in a bad year
        </Text>
        <TileGrid>
          {card.options.map(({ label, stress_loss }) => (
            <LabeledValue
              key={label}
              label={label}
              value={formatApproximateUsd(-Number(stress_loss))}
              valueColor={Number(stress_loss) > 0 ? 'loss' : 'text'}
            />
          ))}
        </TileGrid>
      </Column>
      <TargetFundList title="Funds for this mix" funds={card.funds} />
      <CardLink label="Open My plan" onPress={openPlan} />
    </Card>
  );
}
