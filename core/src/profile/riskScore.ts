import type { RiskBand } from '../api/profile';

export function calculateRiskScore(riskAnswers: readonly number[]): number {
  return riskAnswers.reduce((total, answer) => total + answer, 0);
}

export function getRiskBand(riskScore: number): RiskBand {
  if (riskScore <= 11) return 'conservative';
  return riskScore <= 18 ? 'balanced' : 'aggressive';
}
