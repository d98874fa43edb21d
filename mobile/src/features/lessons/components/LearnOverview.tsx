import { CALCULATOR_IDS } from '@keelson/core/api/calculators';
import type { ReactElement } from 'react';

import { ChipScroller } from '@/components/Chip';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/theme/tokens';

import { CalculatorTile } from '../calculators/CalculatorTile';
import { useLessonProgress, useNextLesson } from '../hooks/useLessonProgress';
import { useAllLessons, useTracks } from '../hooks/useLessons';
import { LessonLink } from './LessonLink';
import { NextLessonCard } from './NextLessonCard';
import { TrackList } from './TrackList';

export function LearnOverview(): ReactElement {
  const nextLessonQuery = useNextLesson();
  const tracksQuery = useTracks();
  const unfinishedSlug = useLessonProgress().data?.find(
    ({ slug, completed_at }) =>
      completed_at === null && slug !== nextLessonQuery.data?.lesson?.slug,
  )?.slug;
  const unfinishedLesson = useAllLessons().find(({ slug }) => slug === unfinishedSlug);
  // When the tracks failed too, their own banner says so.
  const hasNextLessonView = tracksQuery.data || nextLessonQuery.data || nextLessonQuery.isFetching;

  return (
    <>
      {hasNextLessonView && (
        <QueryView
          query={nextLessonQuery}
          isCompact
          skeleton={<Skeleton height={104} radius={radii.card} />}
        >
          {({ lesson }) => <NextLessonCard lesson={lesson} />}
        </QueryView>
      )}
      {unfinishedLesson && (
        <LessonLink lesson={unfinishedLesson} subtitle="Pick up where you left off" />
      )}
      <SectionHeading title="Calculators" />
      <ChipScroller>
        {CALCULATOR_IDS.map((calculator) => (
          <CalculatorTile key={calculator} calculator={calculator} />
        ))}
      </ChipScroller>
      <TrackList />
    </>
  );
}
