import {
  formatSignedPct,
  formatSignedUsd,
  formatUsd,
  formatWeightPct,
} from '@keelson/core/formatting/numbers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ChangeText } from '@/components/ChangeText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { describeLot } from '@/features/portfolio/lotText';
import { getChangeColor } from '@/theme/tones';

import { useSessionLabel } from '../hooks/useMarketStatus';

type PositionCardProps = { symbol: string };

/** Shows nothing unless the user holds `symbol`. */
export function PositionCard({ symbol }: PositionCardProps): ReactElement | null {
  const { data: portfolio } = usePortfolio();
  const sessionLabel = useSessionLabel(portfolio?.day_change_date);
  const holding = portfolio?.holdings.find((candidate) => candidate.symbol === symbol);
  if (!holding) return null;

  return (
    <Card
      title="Your position"
      trailing={<Icon name="chevronRight" size={18} />}
      onPress={() => router.push(`/holding-editor?holding_id=${holding.id}`)}
    >
      <TileGrid>
        <LabeledValue
          label="Value"
          value={formatUsd(holding.value)}
          caption={
            holding.weight_pct === null
              ? 'No price yet'
              : `${formatWeightPct(holding.weight_pct)} of portfolio`
          }
        />
        <LabeledValue
          label="Total gain"
          value={formatSignedUsd(holding.gain)}
          valueColor={getChangeColor(holding.gain)}
          caption={
            holding.gain_pct === null ? 'Not known' : `${formatSignedPct(holding.gain_pct)} on cost`
          }
        />
      </TileGrid>
      <Row justify="space-between" isWrapping>
        <Text variant="caption">{describeLot(holding)}</Text>
        {holding.day_change !== null && (
          <ChangeText variant="caption" amount={holding.day_change} suffix={sessionLabel} />
        )}
      </Row>
    </Card>
  );
}
