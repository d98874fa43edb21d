import type { Ticker } from '@keelson/core/api/ticker';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Term } from '@/components/Term';

import { PriceRangeBar } from './PriceRangeBar';
import { StatisticTiles } from './StatisticTiles';

type KeyFiguresCardProps = { ticker: Ticker };

export function KeyFiguresCard({
  ticker: { symbol, quote, statistics },
}: KeyFiguresCardProps): ReactElement | null {
  if (!quote) return null;
  return (
    <Card title="Key figures">
      {statistics.year_range ? (
        <PriceRangeBar
          range={statistics.year_range}
          price={Number(quote.price)}
          caption={<Term name="52-week range" variant="caption" />}
        />
      ) : (
        <Footnote>Past prices are not available right now, so some figures are missing.</Footnote>
      )}
      <StatisticTiles symbol={symbol} statistics={statistics} />
    </Card>
  );
}
