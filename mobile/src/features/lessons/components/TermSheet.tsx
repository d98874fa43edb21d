// SCAFFOLD(learn)
import type { ReactElement } from 'react';

export function TermSheet(): ReactElement | null {
  return null;
}
