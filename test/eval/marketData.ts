// SCAFFOLD(market)
import type { Score } from './score';

export async function evaluateMarketData(_dataDirectory: string): Promise<Score[]> {
  return [];
}
