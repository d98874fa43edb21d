// SCAFFOLD(analysis)
import type { Score } from './score';

export async function evaluateRiskStatistics(_dataDirectory: string): Promise<Score[]> {
  return [];
}
