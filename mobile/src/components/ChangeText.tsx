import { formatPct, formatSignedPct, formatSignedUsd } from '@keelson/core/formatting/numbers';
import type { DecimalValue } from '@keelson/core/math/decimal';
import type { ReactElement } from 'react';

import { getChangeColor } from '@/theme/tones';

import { Text, type TextProps } from './Text';

type ChangeTextProps = Omit<TextProps, 'children' | 'color'> & {
  amount?: DecimalValue | null;
  pct?: number | null;
  /** Decimals of `pct`. */
  fractionDigits?: number;
  /** Muted words after the figure, such as "today". */
  suffix?: string;
};

/** A signed, coloured change: `+$612.40 (0.73%) today`, `+$612.40` or `+0.73%`. */
export function ChangeText({
  amount = null,
  pct = null,
  fractionDigits = 2,
  suffix,
  variant = 'body',
  weight = 'semibold',
  ...textProps
}: ChangeTextProps): ReactElement {
  const text = formatSignedChange(amount, pct, fractionDigits);
  return (
    <Text variant={variant} color="textSecondary" {...textProps}>
      <Text
        color={getChangeColor(isZeroText(text) ? 0 : Number(amount) || pct)}
        weight={weight}
        isTabular
      >
        {text}
      </Text>
      {suffix ? ` ${suffix}` : null}
    </Text>
  );
}

function formatSignedChange(
  amount: DecimalValue | null,
  pct: number | null,
  fractionDigits: number,
): string {
  if (amount === null) return formatSignedPct(pct, fractionDigits);
  if (pct === null) return formatSignedUsd(amount);
  const amountText = formatSignedUsd(amount);
  const pctText = isZeroText(amountText)
    ? formatSignedPct(pct, fractionDigits)
    : formatPct(Math.abs(pct), fractionDigits);
  return `${amountText} (${pctText})`;
}

function isZeroText(text: string): boolean {
  return !/[1-9]/.test(text);
}
