import type { ReactElement } from 'react';

import { ChangeText } from '@/components/ChangeText';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';

type OverallGainProps = {
  gainPct: number | null;
  /** Puts the caption under the figure and aligns both right, for the end of a row. */
  isStacked?: boolean;
};

export function OverallGain({ gainPct, isStacked = false }: OverallGainProps): ReactElement {
  const content = (
    <>
      <ChangeText variant="heading" weight="bold" pct={gainPct} fractionDigits={0} />
      <Text variant="caption">overall</Text>
    </>
  );
  return isStacked ? (
    <Column gap="none" align="flex-end">
      {content}
    </Column>
  ) : (
    <Row gap="xs" align="baseline" isWrapping>
      {content}
    </Row>
  );
}
