import type { PricePoint } from '@keelson/core/api/ticker';
import { formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import type { ScrubListener } from '@/components/charts/useScrubGesture';
import { colors } from '@/theme/tokens';

import { listAxisLabels } from '../priceChartText';

type PriceLineProps = {
  points: readonly PricePoint[];
  /** Starts the summary for screen readers: "AAPL, past year". */
  label: string;
  height: number;
  onScrub: ScrubListener;
};

export function PriceLine({ points, label, height, onScrub }: PriceLineProps): ReactElement {
  const prices = points.map(({ price }) => price);
  const startPrice = prices[0] ?? 0;
  const endPrice = prices.at(-1) ?? 0;
  return (
    <LineChart
      summary={`${label}: the price went from ${formatUsd(startPrice)} to ${formatUsd(endPrice)}.`}
      series={[
        {
          values: prices,
          color: endPrice < startPrice ? colors.loss : colors.gain,
          variant: 'area',
        },
      ]}
      referenceLine={{ value: startPrice }}
      xLabels={listAxisLabels(points.map(({ time }) => time))}
      height={height}
      onScrub={onScrub}
    />
  );
}
