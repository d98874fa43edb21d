import { getGoalStatus, type GoalStatus } from '@keelson/core/planning/successProbability';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/theme/tones';

type GoalStatusBadgeProps = { successProbabilityPct: number | null };

const STATUS_BADGES: Record<GoalStatus, { label: string; tone: Tone }> = {
  on_track: { label: 'On track', tone: 'gain' },
  borderline: { label: 'Within reach', tone: 'primary' },
  off_track: { label: 'Behind', tone: 'warning' },
};

export function GoalStatusBadge({
  successProbabilityPct,
}: GoalStatusBadgeProps): ReactElement | null {
  if (successProbabilityPct === null) return null;
  return <Badge hasDot {...STATUS_BADGES[getGoalStatus(successProbabilityPct)]} />;
}
