import type { TreasuryYields } from '@keelson/core/api/market';
import { formatPct } from '@keelson/core/formatting/numbers';
import { listYieldPoints } from '@keelson/core/market/marketSummary';
import type { ReactElement } from 'react';

import { BarList } from '@/components/charts/BarList';

type YieldCurveProps = { yields: TreasuryYields };

export function YieldCurve({ yields }: YieldCurveProps): ReactElement {
  return (
    <BarList
      color="primary"
      bars={listYieldPoints(yields).map(({ label, yieldPct }) => ({
        label,
        value: yieldPct,
        valueText: formatPct(yieldPct, 2),
      }))}
    />
  );
}
