import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TERM_HINT } from '@/components/Term';
import { openTerm } from '@/components/termStore';

type FigureRowProps = {
  title: string;
  explanation: string;
  value: string;
  term: string;
  isFirst?: boolean;
};

/** One figure of the model. Tapping it opens the definition of `term`. */
export function FigureRow({
  title,
  explanation,
  value,
  term,
  isFirst = false,
}: FigureRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={explanation}
      value={value}
      leading={<Icon name="info" size={18} />}
      maxLineCount={6}
      hasDivider={!isFirst}
      accessibilityHint={TERM_HINT}
      onPress={() => openTerm(term)}
    />
  );
}
