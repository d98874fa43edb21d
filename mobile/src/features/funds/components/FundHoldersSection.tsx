// SCAFFOLD(filings)
import type { ReactElement } from 'react';

export function FundHoldersSection(_props: { symbol: string }): ReactElement | null {
  return null;
}
