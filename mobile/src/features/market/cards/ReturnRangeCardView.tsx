import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { getChangeColor } from '@/theme/tones';

import { RangeBar } from '../components/RangeBar';
import { MarketCardFrame } from './MarketCardFrame';

export function ReturnRangeCardView({
  card,
}: CardViewProps<MarketCardOf<'return_range'>>): ReactElement {
  const { min_pct, percentile10_pct, median_pct, percentile90_pct, max_pct } = card.distribution;
  const outcomes = { Poor: percentile10_pct, Typical: median_pct, Strong: percentile90_pct };

  return (
    <MarketCardFrame title={card.title} linkedSymbol={card.symbol}>
      <RangeBar
        summary={`Past returns ran from ${formatSignedPct(min_pct)} to ${formatSignedPct(max_pct)}.`}
        low={{ label: 'Worst', value: min_pct }}
        high={{ label: 'Best', value: max_pct }}
        band={[percentile10_pct, percentile90_pct]}
        markerValue={median_pct}
        formatValue={formatSignedPct}
      />
      <TileGrid>
        {Object.entries(outcomes).map(([label, returnPct]) => (
          <LabeledValue
            key={label}
            label={label}
            value={formatSignedPct(returnPct)}
            valueColor={getChangeColor(returnPct)}
          />
        ))}
      </TileGrid>
      <Text variant="caption">
        {`The blue band holds 8 in 10 results since ${formatCalendarDate(card.start_date, 'monthYear')}. It is history, not a forecast.`}
      </Text>
    </MarketCardFrame>
  );
}
