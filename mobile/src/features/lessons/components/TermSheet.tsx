import type { GlossaryEntry } from '@keelson/core/api/lessons';
import { findTerm } from '@keelson/core/lessons/glossary';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Skeleton } from '@/components/Skeleton';
import { closeTerm, useTermStore } from '@/components/termStore';
import { Text } from '@/components/Text';

import { useGlossary } from '../hooks/useLessons';
import { openLesson } from '../openLesson';

type DefinitionProps = { entry: GlossaryEntry };

/** It loads the glossary as soon as it mounts, so definitions open at once and offline. */
export function TermSheet(): ReactElement {
  const name = useTermStore((state) => state.term);
  const glossaryQuery = useGlossary();
  const entry = name === null ? undefined : findTerm(glossaryQuery.data ?? [], name);

  return (
    <BottomSheet isVisible={name !== null} title={entry?.term ?? name ?? ''} onClose={closeTerm}>
      <QueryView query={glossaryQuery} isCompact skeleton={<Skeleton height={44} />}>
        {() =>
          entry ? <Definition entry={entry} /> : <Text>This term is not in the glossary yet.</Text>
        }
      </QueryView>
    </BottomSheet>
  );
}

function Definition({ entry }: DefinitionProps): ReactElement {
  const lessonPath = `/lessons/${entry.lesson_slug}`;
  // Lessons are unreachable until onboarding is finished.
  const canOpenLesson = ![lessonPath, '/onboarding'].includes(usePathname());

  function readLesson(): void {
    closeTerm();
    openLesson(entry.lesson_slug);
  }

  return (
    <>
      <Text>{entry.definition}</Text>
      {canOpenLesson && (
        <ListRow
          title={entry.lesson_title}
          subtitle="Read the lesson"
          maxLineCount={2}
          leading={<IconTile icon="book" />}
          hasChevron
          hasDivider
          onPress={readLesson}
        />
      )}
    </>
  );
}
