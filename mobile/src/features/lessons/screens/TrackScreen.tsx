import type { Track } from '@keelson/core/api/lessons';
import { TRACK_LABELS } from '@keelson/core/lessons/trackLabels';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { LessonRow } from '../components/LessonRow';
import { MissingContentView } from '../components/MissingContentView';
import { ProgressErrorNotice } from '../components/ProgressErrorNotice';
import { TrackRing } from '../components/TrackRing';
import { useLessonProgress } from '../hooks/useLessonProgress';
import { useTracks } from '../hooks/useLessons';
import { getLessonStatus, listIncompleteLessons } from '../lessonProgress';
import { openLesson } from '../openLesson';

type TrackProps = { track: Track };

export function TrackScreen(): ReactElement {
  const params = useLocalSearchParams<{ track: string }>();
  const tracksQuery = useTracks();
  const progressQuery = useLessonProgress();
  const track = tracksQuery.data?.find(({ id }) => id === params.track);
  const incompleteLessons = listIncompleteLessons(track?.lessons ?? [], progressQuery.data);
  const [nextLesson] = incompleteLessons;
  const footer = track && nextLesson && (
    <Button
      label={
        incompleteLessons.length === track.lessons.length
          ? 'Start the first lesson'
          : `Continue with lesson ${track.lessons.indexOf(nextLesson) + 1}`
      }
      onPress={() => openLesson(nextLesson.slug)}
    />
  );

  return (
    <Screen
      header={<StackHeader scrolledTitle={track && TRACK_LABELS[track.id].shortTitle} />}
      footer={footer}
      onRefresh={() => Promise.all([tracksQuery.refetch(), progressQuery.refetch()])}
    >
      <QueryView query={tracksQuery} skeleton={<TrackSkeleton />}>
        {() =>
          track ? (
            <>
              <TrackSummary track={track} />
              <ProgressErrorNotice />
              <TrackLessons track={track} />
            </>
          ) : (
            <MissingContentView kind="track" />
          )
        }
      </QueryView>
    </Screen>
  );
}

function TrackSummary({ track: { id, lessons } }: TrackProps): ReactElement {
  const incompleteLessons = listIncompleteLessons(lessons, useLessonProgress().data);
  const completedCount = lessons.length - incompleteLessons.length;
  const remainingMinutes = incompleteLessons.reduce(
    (sum, lesson) => sum + lesson.reading_minutes,
    0,
  );
  return (
    <Column gap="sm">
      <Row gap="lg">
        <Column gap="xs" flex={1}>
          <Text variant="label" color={remainingMinutes > 0 ? 'coach' : 'gain'}>
            {remainingMinutes > 0
              ? `${completedCount} of ${lessons.length} done · ${remainingMinutes} min left`
              : 'Track complete'}
          </Text>
          <Text role="heading" variant="title">
            {TRACK_LABELS[id].title}
          </Text>
        </Column>
        <TrackRing track={id} completedFraction={completedCount / lessons.length} size={64} />
      </Row>
      <Text>{TRACK_LABELS[id].description}</Text>
    </Column>
  );
}

function TrackLessons({ track }: TrackProps): ReactElement {
  const progress = useLessonProgress().data;
  return (
    <View>
      {track.lessons.map((lesson, index) => {
        const status = getLessonStatus(lesson.slug, progress) === 'opened' ? 'Started · ' : '';
        return (
          <LessonRow
            key={lesson.slug}
            lesson={lesson}
            subtitle={`${status}Lesson ${index + 1} · ${lesson.reading_minutes} min`}
            hasDivider={index > 0}
          />
        );
      })}
    </View>
  );
}

function TrackSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="45%" height={12} />
      <Skeleton width="70%" height={30} />
      <Skeleton height={14} />
      <SkeletonRows rowCount={7} />
    </>
  );
}
