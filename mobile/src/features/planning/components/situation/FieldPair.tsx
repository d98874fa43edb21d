import type { ReactElement } from 'react';

import { Column, Row } from '@/components/Flex';

type FieldPairProps = { children: [wide: ReactElement, narrow: ReactElement] };

/** An amount beside a shorter field, such as its year or its rate. */
export function FieldPair({ children: [wide, narrow] }: FieldPairProps): ReactElement {
  return (
    <Row align="flex-start">
      <Column flex={3}>{wide}</Column>
      <Column flex={2}>{narrow}</Column>
    </Row>
  );
}
