import type { FilingCard } from '@keelson/core/api/coach-cards/filingCards';
import { formatAbbreviatedUsd, formatUsd } from '@keelson/core/formatting/numbers';
import { formatMultiple } from '@keelson/core/valuation/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { CardRows } from '@/components/CardRows';
import { BarList } from '@/components/charts/BarList';
import { LabeledValue } from '@/components/LabeledValue';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { openLesson } from '@/features/lessons/openLesson';
import { openTicker } from '@/features/market/marketRoutes';

import { FinancialResults } from '../components/FinancialResults';
import { ValuationBadge } from '../components/ValuationBadge';
import { ValueSummary } from '../components/ValueSummary';

export type FilingCardProps<Type extends FilingCard['type']> = CardViewProps<
  Extract<FilingCard, { type: Type }>
>;

export function ValuationCoachCard({ card }: FilingCardProps<'valuation'>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title={card.is_what_if ? `${card.name}, what if…` : card.name}
      trailing={<ValuationBadge label={card.label} />}
    >
      <ValueSummary valuation={card} />
      <CardLink label="How we got this" onPress={() => router.push(`/valuation/${card.symbol}`)} />
    </Card>
  );
}

export function ValuationListCoachCard({ card }: FilingCardProps<'valuation_list'>): ReactElement {
  return (
    <Card hasCoachEdge title="Price against value">
      <CardRows>
        {card.valuations.map(({ symbol, name, price, intrinsic_value, label }, index) => (
          <ListRow
            key={symbol}
            title={name}
            subtitle={
              intrinsic_value === null
                ? 'No estimate'
                : `Our estimate ${formatUsd(intrinsic_value)}`
            }
            value={formatUsd(price)}
            valueDetail={<ValuationBadge label={label} />}
            maxLineCount={2}
            hasDivider={index > 0}
            onPress={() => openTicker(symbol)}
          />
        ))}
      </CardRows>
      <CardLink label="How we estimate value" onPress={() => openLesson('intrinsic-value')} />
    </Card>
  );
}

export function FinancialsCoachCard({ card }: FilingCardProps<'financials'>): ReactElement {
  return (
    <Card hasCoachEdge title={`${card.name} by year`}>
      <FinancialResults financials={card.financials} currency={card.currency} />
      <CardLink label={`More on ${card.name}`} onPress={() => openTicker(card.symbol)} />
    </Card>
  );
}

export function MultiplesCoachCard({ card }: FilingCardProps<'multiples'>): ReactElement {
  const { multiples } = card;
  const ratios = [
    { basis: 'Sales', ratio: multiples.price_to_sales },
    { basis: 'Profit', ratio: multiples.price_to_earnings },
    { basis: 'Free cash', ratio: multiples.price_to_free_cash_flow },
  ];
  return (
    <Card hasCoachEdge title={card.name}>
      <TileGrid>
        <LabeledValue
          label="P/E ratio"
          term="P/E ratio"
          value={formatMultiple(multiples.price_to_earnings)}
        />
        <LabeledValue
          label="Market cap"
          term="Market cap"
          value={formatAbbreviatedUsd(multiples.market_cap)}
        />
      </TileGrid>
      <Text variant="label">What you pay for each $1 a year</Text>
      <BarList
        color="primary"
        bars={ratios.map(({ basis, ratio }) => ({
          label: basis,
          value: ratio ?? 0,
          valueText: formatUsd(ratio),
        }))}
      />
      <CardLink label={`More on ${card.name}`} onPress={() => openTicker(card.symbol)} />
    </Card>
  );
}
