import type { GlossaryEntry } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { openTerm } from '@/components/termStore';

type TermRowProps = { entry: GlossaryEntry; hasDivider: boolean };

export function TermRow({ entry, hasDivider }: TermRowProps): ReactElement {
  return (
    <ListRow
      title={entry.term}
      subtitle={entry.definition}
      subtitleVariant="bodySmall"
      maxLineCount={5}
      hasDivider={hasDivider}
      onPress={() => openTerm(entry.term)}
    />
  );
}
