import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/theme/tokens';

type FlexProps = ViewProps & {
  gap?: SpacingName | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
  isWrapping?: boolean;
};

/** Children side by side, vertically centred, 8 points apart. */
export function Row({ gap = 'sm', align = 'center', ...props }: FlexProps): ReactElement {
  return <Flex direction="row" gap={gap} align={align} {...props} />;
}

/** Children stacked, 12 points apart. */
export function Column(props: FlexProps): ReactElement {
  return <Flex direction="column" {...props} />;
}

function Flex({
  direction,
  gap = 'md',
  align,
  justify,
  flex,
  isWrapping = false,
  style,
  ...viewProps
}: FlexProps & { direction: 'row' | 'column' }): ReactElement {
  const layout: FlexStyle = {
    flex,
    flexDirection: direction,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: gap === 'none' ? 0 : spacing[gap],
  };
  return <View {...viewProps} style={[layout, style]} />;
}
