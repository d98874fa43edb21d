import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import type { ReactElement } from 'react';

import { CardRows } from '@/components/CardRows';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { QuoteList } from '../components/QuoteList';
import { MarketCardFrame } from './MarketCardFrame';

export function QuoteListCardView({
  card,
}: CardViewProps<MarketCardOf<'quote_list'>>): ReactElement {
  return (
    <MarketCardFrame title={card.title} freshness={card.freshness} linkedSymbol={null}>
      <CardRows>
        <QuoteList items={card.items} />
      </CardRows>
    </MarketCardFrame>
  );
}
