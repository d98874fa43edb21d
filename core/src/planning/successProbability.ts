import { formatPct } from '../formatting/numbers';

/** The success probability that a required contribution aims for. */
export const TARGET_PROBABILITY_PCT = 80;

const ON_TRACK_PROBABILITY_PCT = 75;
const BORDERLINE_PROBABILITY_PCT = 50;

export type GoalStatus = 'on_track' | 'borderline' | 'off_track';

export function getGoalStatus(successProbabilityPct: number): GoalStatus {
  const displayedPct = Math.round(successProbabilityPct);
  if (displayedPct >= ON_TRACK_PROBABILITY_PCT) return 'on_track';
  return displayedPct >= BORDERLINE_PROBABILITY_PCT ? 'borderline' : 'off_track';
}

/** Never `0%` or `100%`, since a simulation proves neither. */
export function formatProbability(probabilityPct: number): string {
  return formatPct(Math.min(Math.max(probabilityPct, 1), 99), 0);
}
