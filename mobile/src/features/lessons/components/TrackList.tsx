import type { LessonPreview } from '@keelson/core/api/lessons';
import { TRACK_LABELS } from '@keelson/core/lessons/trackLabels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';

import { useLessonProgress } from '../hooks/useLessonProgress';
import { useTracks } from '../hooks/useLessons';
import { listIncompleteLessons } from '../lessonProgress';
import { ProgressErrorNotice } from './ProgressErrorNotice';
import { TrackRing } from './TrackRing';

export function TrackList(): ReactElement {
  const tracksQuery = useTracks();
  const allLessons = tracksQuery.data?.flatMap(({ lessons }) => lessons);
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
    <Column gap={allLessons ? 'none' : 'sm'}>
      <SectionHeading
        title="Tracks"
        trailing={allLessons && <Text variant="caption">{describeProgress(allLessons)}</Text>}
      />
      <ProgressErrorNotice />
      <QueryView query={tracksQuery} isCompact skeleton={<SkeletonRows />}>
        {(tracks) =>
          tracks.map(({ id, lessons }, index) => (
            <ListRow
              key={id}
              title={TRACK_LABELS[id].title}
              subtitle={describeProgress(lessons)}
              maxLineCount={2}
              leading={
                <TrackRing
                  track={id}
                  completedFraction={countCompleted(lessons) / lessons.length}
                />
              }
              hasChevron
              hasDivider={index > 0}
              onPress={() => router.push(`/tracks/${id}`)}
            />
          ))
        }
      </QueryView>
    </Column>
  );
}
