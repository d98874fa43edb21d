import type { ReactElement } from 'react';

import { FittedText } from '@/components/FittedText';
import { Column } from '@/components/Flex';
import type { ColorName } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

type NameAndHandleProps = { name: string; nameColor?: ColorName; handleText: string };

/** Fills the rest of a row. Both lines shrink before a word would break. */
export function NameAndHandle({ name, nameColor, handleText }: NameAndHandleProps): ReactElement {
  return (
    <Column flex={1} gap="none">
      <FittedText
        variant="heading"
        color={nameColor}
        maxFontScale={maxFontScales.regular}
        isWrapping
      >
        {name}
      </FittedText>
      <FittedText variant="bodySmall" maxFontScale={maxFontScales.regular}>
        {handleText}
      </FittedText>
    </Column>
  );
}
