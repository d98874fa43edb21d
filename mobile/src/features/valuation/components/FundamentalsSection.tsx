// SCAFFOLD(filings)
import type { ReactElement } from 'react';

export function FundamentalsSection(_props: { symbol: string }): ReactElement | null {
  return null;
}
