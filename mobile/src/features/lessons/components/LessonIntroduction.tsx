import type { Lesson, LessonPreview } from '@keelson/core/api/lessons';
import { TRACK_LABELS } from '@keelson/core/lessons/trackLabels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';

type LessonIntroductionProps = {
  lesson: Lesson;
  /** Empty until the tracks have loaded. */
  trackLessons: readonly LessonPreview[];
  isCompleted: boolean;
};

export function LessonIntroduction({
  lesson,
  trackLessons,
  isCompleted,
}: LessonIntroductionProps): ReactElement {
  const index = trackLessons.findIndex(({ slug }) => slug === lesson.slug);
  const details = [
    TRACK_LABELS[lesson.track].shortTitle,
    ...(index >= 0 ? [`${index + 1} of ${trackLessons.length}`] : []),
    isCompleted ? 'Done' : `${lesson.reading_minutes} min`,
  ];
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text variant="label" color="coach">
          {details.join(' · ')}
        </Text>
        <Text role="heading" variant="title">
          {lesson.title}
        </Text>
      </Column>
      {lesson.is_us_only && (
        <Row>
          <Badge
            icon="flag"
            label={lesson.tax_year ? `US rules, ${lesson.tax_year} figures` : 'US rules'}
          />
        </Row>
      )}
      <Text>{lesson.summary}</Text>
    </Column>
  );
}
