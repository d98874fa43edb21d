// SCAFFOLD(filings)
import type { Score } from './score';

export async function evaluateEdgar(_dataDirectory: string): Promise<Score[]> {
  return [];
}
