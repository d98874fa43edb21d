// SCAFFOLD(market)
import type { ReactElement } from 'react';

export function IndexTilesSection(): ReactElement | null {
  return null;
}
