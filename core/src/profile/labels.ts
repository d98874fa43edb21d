import type { Goal, Profile, RiskBand } from '../api/profile';
import { joinList } from '../formatting/text';

export const GOAL_LABELS: Record<Goal, string> = {
  retirement: 'Retirement',
  house: 'A house',
  income: 'Income',
  growth: 'Growth',
  education: 'Education',
  other: 'Other',
};

/** Each completes the sentence "You are saving for …". */
export const GOAL_PHRASES: Record<Goal, string> = {
  retirement: 'retirement',
  house: 'a house',
  income: 'income',
  growth: 'growth',
  education: 'education',
  other: 'another goal',
};

export const RISK_BAND_LABELS: Record<RiskBand, string> = {
  conservative: 'Conservative',
  balanced: 'Balanced',
  aggressive: 'Aggressive',
};

/** `an aggressive investor` */
export function describeRiskBand(riskBand: RiskBand): string {
  return `${riskBand === 'aggressive' ? 'an' : 'a'} ${riskBand} investor`;
}

/** `a balanced investor saving for retirement and a house` */
export function describeInvestor(profile: Pick<Profile, 'risk_band' | 'goals'>): string {
  const goals = joinList(profile.goals.map((goal) => GOAL_PHRASES[goal]));
  return `${describeRiskBand(profile.risk_band)} saving for ${goals}`;
}
