import type { Valuation } from '@keelson/core/api/valuation';
import { formatSignedPct, formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { LabeledValue } from '@/components/LabeledValue';
import { TileGrid } from '@/components/TileGrid';
import { getToneColor } from '@/theme/tones';

import { LABEL_TONES } from './ValuationBadge';
import { ValueGauge } from './ValueGauge';

type ValueSummaryProps = {
  valuation: Pick<Valuation, 'intrinsic_value' | 'price' | 'margin_of_safety' | 'label'>;
};

/** The gauge over its two figures. It draws nothing without an intrinsic value. */
export function ValueSummary({ valuation }: ValueSummaryProps): ReactElement | null {
  const { intrinsic_value, price, margin_of_safety, label } = valuation;
  if (intrinsic_value === null) return null;
  return (
    <>
      {price !== null && <ValueGauge intrinsicValue={intrinsic_value} price={price} />}
      <TileGrid>
        <LabeledValue
          label="Intrinsic value"
          term="Intrinsic value"
          value={formatUsd(intrinsic_value)}
        />
        <LabeledValue
          label="Margin of safety"
          term="Margin of safety"
          value={formatSignedPct(margin_of_safety === null ? null : 100 * margin_of_safety)}
          valueColor={getToneColor(LABEL_TONES[label])}
        />
      </TileGrid>
    </>
  );
}
