import type { ReactElement, ReactNode } from 'react';

import { Text } from '../Text';

type FieldLabelProps = { children: ReactNode };

export function FieldLabel({ children }: FieldLabelProps): ReactElement {
  return (
    <Text variant="bodySmall" weight="semibold" color="textBody">
      {children}
    </Text>
  );
}
