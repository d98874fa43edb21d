// SCAFFOLD(coach)
import type { Score } from './score';

export async function evaluateLanguageModel(_dataDirectory: string): Promise<Score[]> {
  return [];
}
