import { formatUsd } from '@keelson/core/formatting/numbers';
import type { DecimalValue } from '@keelson/core/math/decimal';
import type { ReactElement } from 'react';

import { FittedText } from './FittedText';

type HeroAmountProps = {
  value: DecimalValue | null;
  /** `muted` suits totals, `full` share prices and `hidden` estimates. */
  cents?: 'muted' | 'full' | 'hidden';
};

/** The headline dollar figure of a screen. */
export function HeroAmount({ value, cents = 'muted' }: HeroAmountProps): ReactElement {
  const text = formatUsd(value, cents === 'hidden' ? 0 : 2);
  const suffixIndex = cents === 'muted' && text.includes('.') ? text.indexOf('.') : text.length;
  return (
    <FittedText variant="hero" isTabular suffix={text.slice(suffixIndex)}>
      {text.slice(0, suffixIndex)}
    </FittedText>
  );
}
