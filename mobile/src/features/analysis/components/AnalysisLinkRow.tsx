// SCAFFOLD(analysis)
import type { ReactElement } from 'react';

export function AnalysisLinkRow(): ReactElement | null {
  return null;
}
