import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatPct, formatSignedPct, formatSignedUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { BarList } from '@/components/charts/BarList';
import { Column } from '@/components/Flex';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { getChangeColor } from '@/theme/tones';

import { SectorTiles } from '../components/SectorTiles';
import { openTicker } from '../marketRoutes';
import { MarketCardFrame } from './MarketCardFrame';

export function MarketBriefCardView({
  card,
}: CardViewProps<MarketCardOf<'market_brief'>>): ReactElement {
  const { indexes, ten_year_yield_pct, sectors, contributions } = card;
  return (
    <MarketCardFrame title={card.title} freshness={card.freshness} linkedSymbol={null}>
      {card.period_label !== null && (
        <Text variant="caption">{`Price change ${card.period_label}`}</Text>
      )}
      {indexes.length > 0 && (
        <TileGrid>
          {indexes.map(({ symbol, label, change_pct }) => (
            <LabeledValue
              key={symbol}
              label={label}
              value={formatSignedPct(change_pct, 2)}
              valueColor={getChangeColor(change_pct)}
              caption={`via ${symbol}`}
              onPress={() => openTicker(symbol)}
            />
          ))}
          {ten_year_yield_pct !== null && (
            <LabeledValue
              label="10-yr yield"
              term="Yield"
              value={formatPct(ten_year_yield_pct, 2)}
              caption="Treasury"
            />
          )}
        </TileGrid>
      )}
      {sectors.some(({ change_pct }) => change_pct !== null) && <SectorTiles sectors={sectors} />}
      {contributions.length > 0 && (
        <Column gap="sm">
          <Text variant="label">What moved your portfolio</Text>
          <BarList
            bars={contributions.map(({ symbol, amount }) => ({
              label: symbol,
              value: Number(amount),
              valueText: formatSignedUsd(amount, Math.abs(Number(amount)) < 10 ? 2 : 0),
            }))}
          />
        </Column>
      )}
    </MarketCardFrame>
  );
}
