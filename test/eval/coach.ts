// SCAFFOLD(understanding)
import type { Score } from './score';

export async function evaluateCoach(_dataDirectory: string): Promise<Score[]> {
  return [];
}
