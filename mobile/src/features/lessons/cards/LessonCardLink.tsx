import type { LessonPreview } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';

import { CardLink } from '@/components/CardLink';

import { openLesson } from '../openLesson';

type LessonCardLinkProps = { lesson: LessonPreview };

export function LessonCardLink({ lesson }: LessonCardLinkProps): ReactElement {
  return <CardLink label={`Lesson: ${lesson.title}`} onPress={() => openLesson(lesson.slug)} />;
}
