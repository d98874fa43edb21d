import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { useState, type ReactElement } from 'react';

import { ChangeText } from '@/components/ChangeText';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { formatExactTime } from '@/formatting/timeText';

import { PriceLine } from '../components/PriceLine';
import { PriceRangeBar } from '../components/PriceRangeBar';
import { StatisticTiles } from '../components/StatisticTiles';
import { getPointChange } from '../priceChartText';
import { MarketCardFrame } from './MarketCardFrame';

export function QuoteCardView({ card }: CardViewProps<MarketCardOf<'quote'>>): ReactElement {
  const { instrument, quote, period_label, points, price_range, statistics } = card;
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const startPoint = points[0];
  const point = points.at(scrubIndex ?? -1);
  const change =
    startPoint && point
      ? getPointChange(startPoint, point)
      : { amount: quote.change, pct: quote.change_pct };

  return (
    <MarketCardFrame
      title={instrument.short_name}
      freshness={quote}
      linkedSymbol={instrument.symbol}
    >
      <Column gap="none">
        <Row>
          <Column flex={1}>
            <FittedText variant="title" isTabular>
              {formatUsd(point?.price ?? quote.price)}
            </FittedText>
          </Column>
          <InstrumentLogo symbol={instrument.symbol} logoUrl={instrument.logo_url} size={32} />
        </Row>
        <ChangeText
          variant="bodySmall"
          numberOfLines={1}
          adjustsFontSizeToFit
          {...change}
          suffix={
            scrubIndex !== null && point
              ? formatExactTime(point.time)
              : period_label.replace(/^over the /, '')
          }
        />
      </Column>
      {points.length > 1 && (
        <PriceLine
          points={points}
          label={`${instrument.symbol} ${period_label}`}
          height={104}
          onScrub={setScrubIndex}
        />
      )}
      {price_range && <PriceRangeBar range={price_range} price={Number(quote.price)} />}
      {statistics && <StatisticTiles symbol={instrument.symbol} statistics={statistics} />}
    </MarketCardFrame>
  );
}
