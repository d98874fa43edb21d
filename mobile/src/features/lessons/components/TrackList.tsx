import type { LessonPreview, Track } from '@keelson/core/api/lessons';
import { TRACK_LABELS } from '@keelson/core/lessons/trackLabels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';

import { useLessonProgress } from '../hooks/useLessonProgress';
import { listIncompleteLessons } from '../lessonProgress';
import { ProgressErrorNotice } from './ProgressErrorNotice';
import { TrackRing } from './TrackRing';

type TrackListProps = { tracks: readonly Track[] };

export function TrackList({ tracks }: TrackListProps): ReactElement {
  const progress = useLessonProgress().data;

  function countCompleted(lessons: readonly LessonPreview[]): number {
    return lessons.length - listIncompleteLessons(lessons, progress).length;
  }

  function describeProgress(lessons: readonly LessonPreview[]): string {
    const completedCount = countCompleted(lessons);
    return completedCount === 0
      ? `${lessons.length} lessons`
      : `${completedCount} of ${lessons.length} done`;
  }

  return (
    <View>
      <SectionHeading
        title="Tracks"
        trailing={
          <Text variant="caption">
            {describeProgress(tracks.flatMap(({ lessons }) => lessons))}
          </Text>
        }
      />
      <ProgressErrorNotice />
      {tracks.map(({ id, lessons }, index) => (
        <ListRow
          key={id}
          title={TRACK_LABELS[id].title}
          subtitle={describeProgress(lessons)}
          maxLineCount={2}
          leading={
            <TrackRing track={id} completedFraction={countCompleted(lessons) / lessons.length} />
          }
          hasChevron
          hasDivider={index > 0}
          onPress={() => router.push(`/tracks/${id}`)}
        />
      ))}
    </View>
  );
}
