import type { DecimalValue } from '@keelson/core/math/decimal';

import { chartColors, colors, type ColorName } from './tokens';

export type Tone = 'neutral' | 'primary' | 'coach' | 'gain' | 'loss' | 'warning';

export const TINT_OPACITY = 0.13;

export function getToneColor(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

/** The translucent fill behind text of this `tone`. */
export function getToneTint(tone: Tone): string {
  return applyOpacity(colors[getToneColor(tone)], TINT_OPACITY);
}

/** `hexColor` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export function getChangeColor(change: DecimalValue | null): ColorName {
  if (change === null || Number(change) === 0) return 'textSecondary';
  return Number(change) > 0 ? 'gain' : 'loss';
}

/** Every `seriesIndex` past the palette gets its grey. */
export function getChartColor(seriesIndex: number): string {
  return chartColors[seriesIndex] ?? chartColors[5];
}
