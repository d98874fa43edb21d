import type { ReactElement } from 'react';

import { Column, Row } from '@/components/Flex';
import { useHasLargeText } from '@/components/useHasLargeText';

type FieldPairProps = { children: [wide: ReactElement, narrow: ReactElement] };

/** An amount beside a shorter field, such as its year or its rate. */
export function FieldPair({ children: [wide, narrow] }: FieldPairProps): ReactElement {
  if (useHasLargeText()) {
    return (
      <Column>
        {wide}
        {narrow}
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      <Column flex={3}>{wide}</Column>
      <Column flex={2}>{narrow}</Column>
    </Row>
  );
}
