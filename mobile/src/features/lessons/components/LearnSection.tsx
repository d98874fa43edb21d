// SCAFFOLD(learn)
import type { ReactElement } from 'react';

export function LearnSection(): ReactElement | null {
  return null;
}
