import type { MarketOverview } from '@keelson/core/api/marketOverview';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct } from '@keelson/core/formatting/numbers';
import { capitalizeFirst } from '@keelson/core/formatting/text';
import { MOVE_SIZE_LABELS } from '@keelson/core/market/marketSummary';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { LabeledValue } from '@/components/LabeledValue';
import { TileGrid } from '@/components/TileGrid';

type PerspectiveCardProps = { overview: MarketOverview };

export function PerspectiveCard({ overview }: PerspectiveCardProps): ReactElement | null {
  const { distance_from_high: high, move_size: moveSize } = overview;
  if (!high || !moveSize) return null;
  return (
    <Card title="The S&P 500 in perspective">
      <TileGrid>
        <LabeledValue
          label="This move"
          value={capitalizeFirst(MOVE_SIZE_LABELS[moveSize.level])}
          caption={`Typical: ±${formatPct(moveSize.median_move_pct)}`}
        />
        <LabeledValue
          label="From its high"
          value={high.distance_pct === 0 ? 'At the high' : formatPct(high.distance_pct)}
          caption={`Set ${formatCalendarDate(high.high_date, 'monthDayYear')}`}
        />
      </TileGrid>
    </Card>
  );
}
