// SCAFFOLD(portfolio)
import type { Score } from './score';

export async function evaluateBrokerCsv(_dataDirectory: string): Promise<Score[]> {
  return [];
}
