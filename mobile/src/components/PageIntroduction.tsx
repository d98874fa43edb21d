import type { ReactElement } from 'react';

import { Column } from './Flex';
import { Text } from './Text';

type PageIntroductionProps = { title: string; description: string };

/** The large title and the sentence that open a form or a page of text. */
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
