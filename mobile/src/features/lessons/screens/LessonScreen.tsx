import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorStatus } from '@/api/apiError';
import { CoachButton } from '@/components/HeaderButtons';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { radii } from '@/theme/tokens';

import { LessonReader } from '../components/LessonReader';
import { MissingContentView } from '../components/MissingContentView';
import { useLesson } from '../hooks/useLessons';

type LessonPageProps = { slug: string };

export function LessonScreen(): ReactElement {
  const { slug } = useLocalSearchParams<LessonPageProps>();
  return <LessonPage key={slug} slug={slug} />;
}

function LessonPage({ slug }: LessonPageProps): ReactElement {
  const lessonQuery = useLesson(slug);
  const coachButton = lessonQuery.data && (
    <CoachButton
      label="Ask the coach about this lesson"
      question={createLessonRequest(lessonQuery.data.title)}
    />
  );

  return (
    <Screen header={<StackHeader scrolledTitle={lessonQuery.data?.title} actions={coachButton} />}>
      {hasErrorStatus(lessonQuery.error, 404) ? (
        <MissingContentView kind="lesson" />
      ) : (
        <QueryView query={lessonQuery} skeleton={<LessonSkeleton />}>
          {(lesson) => <LessonReader lesson={lesson} />}
        </QueryView>
      )}
    </Screen>
  );
}

function LessonSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="55%" height={12} />
      <Skeleton width="80%" height={30} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
      <Skeleton height={240} radius={radii.card} />
      <Skeleton width="40%" height={20} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="75%" height={14} />
    </>
  );
}
