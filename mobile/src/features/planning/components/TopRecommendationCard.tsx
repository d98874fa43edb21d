// SCAFFOLD(planning)
import type { ReactElement } from 'react';

export function TopRecommendationCard(): ReactElement | null {
  return null;
}
