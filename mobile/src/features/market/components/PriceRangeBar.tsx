import type { PriceRange } from '@keelson/core/api/ticker';
import { formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement, ReactNode } from 'react';

import { RangeBar } from './RangeBar';

type PriceRangeBarProps = { range: PriceRange; price: number; caption?: ReactNode };

export function PriceRangeBar({
  range: { low, high },
  price,
  caption,
}: PriceRangeBarProps): ReactElement {
  return (
    <RangeBar
      summary={`${formatUsd(price)} is between a low of ${formatUsd(low)} and a high of ${formatUsd(high)}.`}
      low={{ label: 'Low', value: low }}
      high={{ label: 'High', value: high }}
      band={[low, price]}
      markerValue={price}
      caption={caption}
      formatValue={formatUsd}
    />
  );
}
