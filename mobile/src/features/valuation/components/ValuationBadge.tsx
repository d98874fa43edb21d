import type { ValuationLabel } from '@keelson/core/api/valuation';
import { VALUATION_LABEL_NAMES } from '@keelson/core/valuation/labels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/theme/tones';

type ValuationBadgeProps = { label: ValuationLabel };

export const LABEL_TONES = {
  undervalued: 'gain',
  fair: 'warning',
  overvalued: 'loss',
  not_computable: 'neutral',
} as const satisfies Record<ValuationLabel, Tone>;

export function ValuationBadge({ label }: ValuationBadgeProps): ReactElement {
  return <Badge label={VALUATION_LABEL_NAMES[label]} tone={LABEL_TONES[label]} hasDot />;
}
