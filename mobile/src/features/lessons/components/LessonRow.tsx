import type { LessonPreview } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

import { useLessonProgress } from '../hooks/useLessonProgress';
import { describeLesson } from '../lessonDisplay';
import { getLessonIcon } from '../lessonIcons';
import { getLessonStatus } from '../lessonProgress';
import { openLesson } from '../openLesson';

type LessonRowProps = { lesson: LessonPreview; subtitle?: string; hasDivider?: boolean };

export function LessonRow({
  lesson,
  subtitle = describeLesson(lesson),
  hasDivider,
}: LessonRowProps): ReactElement {
  const isCompleted = getLessonStatus(lesson.slug, useLessonProgress().data) === 'completed';
  return (
    <ListRow
      title={lesson.title}
      subtitle={isCompleted ? `Done · ${subtitle}` : subtitle}
      maxLineCount={2}
      leading={
        isCompleted ? (
          <IconTile icon="check" tone="gain" />
        ) : (
          <IconTile icon={getLessonIcon(lesson)} />
        )
      }
      hasChevron
      hasDivider={hasDivider}
      onPress={() => openLesson(lesson.slug)}
    />
  );
}
