import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { useState, type ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { LabeledValue } from '@/components/LabeledValue';
import { TileGrid } from '@/components/TileGrid';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { colors } from '@/theme/tokens';

import { MarketCardFrame } from './MarketCardFrame';

export function DividendHistoryCardView({
  card,
}: CardViewProps<MarketCardOf<'dividend_history'>>): ReactElement {
  const { instrument, payments } = card;
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const payment = payments.at(scrubIndex ?? -1);

  return (
    <MarketCardFrame
      title={`${instrument.symbol} dividends`}
      freshness={card.quote}
      linkedSymbol={instrument.symbol}
    >
      <TileGrid>
        <LabeledValue
          label="Yield"
          term="Dividend yield"
          value={formatPct(card.dividend_yield_pct, 2)}
          caption={`${formatUsd(card.annual_dividend)} a year`}
        />
        {payment && (
          <LabeledValue
            label={scrubIndex === null ? 'Last payment' : 'Payment'}
            value={formatUsd(payment.amount)}
            caption={formatCalendarDate(payment.ex_dividend_date, 'monthYear')}
          />
        )}
      </TileGrid>
      <BarChart
        summary={`Recent payments per share: ${payments.map(({ amount }) => formatUsd(amount)).join(', ')}.`}
        labels={payments.map(({ ex_dividend_date }) =>
          formatCalendarDate(ex_dividend_date, 'monthYear').slice(0, 3),
        )}
        series={[{ values: payments.map(({ amount }) => amount), color: colors.primary }]}
        height={80}
        onScrub={setScrubIndex}
      />
    </MarketCardFrame>
  );
}
