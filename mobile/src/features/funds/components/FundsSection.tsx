// SCAFFOLD(filings)
import type { ReactElement } from 'react';

export function FundsSection(): ReactElement | null {
  return null;
}
