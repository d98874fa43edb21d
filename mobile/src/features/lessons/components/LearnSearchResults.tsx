import type { LessonPreview } from '@keelson/core/api/lessons';
import { filterTerms } from '@keelson/core/lessons/glossary';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useDebouncedText } from '@/components/fields/useDebouncedText';
import { Footnote } from '@/components/Footnote';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';

import { useAllLessons, useGlossary, useLessonSearch } from '../hooks/useLessons';
import { LessonRow } from './LessonRow';
import { NoMatchView } from './NoMatchView';
import { TermRow } from './TermRow';

type LearnSearchResultsProps = { query: string };
type LessonResultsProps = { lessons: readonly (LessonPreview & { summary?: string })[] };

const MAX_TERM_COUNT = 2;

export function LearnSearchResults({ query }: LearnSearchResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const searchQuery = useLessonSearch(useDebouncedText(query));
  const terms = filterTerms(useGlossary().data ?? [], query).slice(0, MAX_TERM_COUNT);

  return (
    <>
      {terms.length > 0 && (
        <View>
          <SectionHeading title="Terms" />
          {terms.map((entry, index) => (
            <TermRow key={entry.term} entry={entry} hasDivider={index > 0} />
          ))}
        </View>
      )}
      {isOnline ? (
        <QueryView query={searchQuery} isCompact skeleton={<SkeletonRows rowCount={4} />}>
          {(lessons) =>
            lessons.length + terms.length > 0 ? (
              <LessonResults lessons={lessons} />
            ) : (
              <NoMatchView question={query} />
            )
          }
        </QueryView>
      ) : (
        <OfflineResults query={query} />
      )}
    </>
  );
}

function OfflineResults({ query }: LearnSearchResultsProps): ReactElement {
  const lessons = useAllLessons().filter(({ title }) =>
    title.toLowerCase().includes(query.toLowerCase()),
  );
  return (
    <>
      <LessonResults lessons={lessons} />
      <Footnote icon="offline">
        While you are offline, search covers titles and terms only.
      </Footnote>
    </>
  );
}

function LessonResults({ lessons }: LessonResultsProps): ReactElement | null {
  if (lessons.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Lessons" />
      {lessons.map((lesson, index) => (
        <LessonRow
          key={lesson.slug}
          lesson={lesson}
          subtitle={lesson.summary}
          hasDivider={index > 0}
        />
      ))}
    </View>
  );
}
