import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { InflationChart } from '../components/InflationChart';
import { YieldCurve } from '../components/YieldCurve';
import { MarketCardFrame } from './MarketCardFrame';

export function YieldsCardView({
  card,
}: CardViewProps<MarketCardOf<'treasury_yields'>>): ReactElement {
  return (
    <MarketCardFrame title="Treasury yields" linkedSymbol={null}>
      <YieldCurve yields={card.yields} />
      <Text variant="caption">{`Yearly rates on ${formatCalendarDate(card.yields.date, 'monthDayYear')}`}</Text>
    </MarketCardFrame>
  );
}

export function InflationCardView({
  card,
}: CardViewProps<MarketCardOf<'inflation_rate'>>): ReactElement {
  return (
    <MarketCardFrame title="US inflation" linkedSymbol={null}>
      <InflationChart readings={card.readings} />
    </MarketCardFrame>
  );
}
