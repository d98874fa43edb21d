import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { CardRows } from '@/components/CardRows';
import { BarList } from '@/components/charts/BarList';
import { Divider } from '@/components/Divider';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { HeadlineList } from '../components/HeadlineList';
import { MarketCardFrame } from './MarketCardFrame';

export function NewsCardView({ card }: CardViewProps<MarketCardOf<'news'>>): ReactElement {
  const { moves, headlines } = card;
  return (
    <MarketCardFrame title={card.title} freshness={card.freshness} linkedSymbol={card.symbol}>
      {moves.length > 0 && (
        <BarList
          bars={moves.map(({ label, change_pct }) => ({
            label,
            value: change_pct,
            valueText: formatSignedPct(change_pct, 2),
          }))}
        />
      )}
      {moves.length > 0 && headlines.length > 0 && <Divider />}
      {headlines.length > 0 && (
        <CardRows>
          <HeadlineList headlines={headlines} />
        </CardRows>
      )}
    </MarketCardFrame>
  );
}
