import type { MarketStatus, PriceFreshness } from '@keelson/core/api/market';

import { formatRecentTime } from '@/formatting/timeText';
import type { Tone } from '@/theme/tones';

type FreshnessLabel = { label: string; tone: Tone };

export const SAMPLE_DATA_LABEL: FreshnessLabel = { label: 'Sample data', tone: 'warning' };

/** `isCurrent` is false when the phone could not refresh the prices. */
export function getFreshnessLabel(
  freshness: PriceFreshness | null,
  status: MarketStatus | undefined,
  isCurrent: boolean,
): FreshnessLabel | null {
  if (!status || !isCurrent || freshness?.is_stale) {
    return freshness && { label: `As of ${formatRecentTime(freshness.as_of)}`, tone: 'neutral' };
  }
  if (status.is_sample_data) return SAMPLE_DATA_LABEL;
  if (freshness?.feed === 'end_of_day') return { label: 'End-of-day prices', tone: 'neutral' };
  if (!status.is_open) return { label: 'Closed', tone: 'neutral' };
  if (freshness?.feed === 'delayed') return { label: 'Delayed 15 min', tone: 'warning' };
  return { label: 'Market open', tone: 'gain' };
}
