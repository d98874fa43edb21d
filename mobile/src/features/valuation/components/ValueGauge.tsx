import { formatUsd } from '@keelson/core/formatting/numbers';
import { VALUATION_LABEL_NAMES } from '@keelson/core/valuation/labels';
import { compareWithPrice, FAIR_MARGIN } from '@keelson/core/valuation/marginOfSafety';
import type { ReactElement } from 'react';

import { ZoneGauge } from '@/components/charts/ZoneGauge';
import { colors } from '@/theme/tokens';

import { LABEL_TONES } from './ValuationBadge';

type ValueGaugeProps = { intrinsicValue: string; price: string };

/** The scale runs from a price of zero to this multiple of the value, which sits in the middle. */
const MAX_PRICE_RATIO = 2;

const ZONES = [
  { label: 'undervalued', relativeWidth: 1 - FAIR_MARGIN },
  { label: 'fair', relativeWidth: 2 * FAIR_MARGIN },
  { label: 'overvalued', relativeWidth: 1 - FAIR_MARGIN },
] as const;

export function ValueGauge({ intrinsicValue, price }: ValueGaugeProps): ReactElement {
  const { label, margin_of_safety } = compareWithPrice(intrinsicValue, price);
  const position = Math.min((1 - margin_of_safety) / MAX_PRICE_RATIO, 1);
  const summary = `${VALUATION_LABEL_NAMES[label]}: the price is ${formatUsd(price)} and the estimated value is ${formatUsd(intrinsicValue)}.`;

  const zones = ZONES.map((zone) => ({
    label: VALUATION_LABEL_NAMES[zone.label],
    color: colors[LABEL_TONES[zone.label]],
    relativeWidth: zone.relativeWidth,
    isActive: zone.label === label,
  }));

  return (
    <ZoneGauge
      summary={summary}
      zones={zones}
      position={position}
      markerLabel={`Price ${formatUsd(price)}`}
    />
  );
}
