import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { Text } from '@/components/Text';

type PageIntroductionProps = { title: string; description: string };

export function PageIntroduction({ title, description }: PageIntroductionProps): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="bodySmall">{description}</Text>
    </Column>
  );
}
