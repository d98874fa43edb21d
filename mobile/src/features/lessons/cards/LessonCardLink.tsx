import type { LessonPreview } from '@keelson/core/api/lessons';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardLink } from '@/components/CardLink';

type LessonCardLinkProps = { lesson: LessonPreview };

export function LessonCardLink({ lesson }: LessonCardLinkProps): ReactElement {
  return (
    <CardLink
      label={`Lesson: ${lesson.title}`}
      onPress={() => router.push(`/lessons/${lesson.slug}`)}
    />
  );
}
