import type { ReactElement } from 'react';

import { maxFontScales } from '@/theme/typography';

import { Text, type TextProps } from '../Text';

export function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      weight="regular"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
      {...props}
    />
  );
}
