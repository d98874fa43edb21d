import type { RecommendedLesson } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';

import { getLessonIcon } from '../lessonIcons';
import { openLesson } from '../openLesson';

type NextLessonCardProps = { lesson: RecommendedLesson | null };

export function NextLessonCard({ lesson }: NextLessonCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  if (!lesson) {
    return (
      <Notice
        tone="gain"
        icon="trophy"
        title="You have finished every lesson"
        message="They stay here for whenever you want a refresher."
      />
    );
  }
  return (
    <Card hasCoachEdge onPress={() => openLesson(lesson.slug)}>
      <Row gap="md">
        {!isNarrow && <IconTile icon={getLessonIcon(lesson)} tone="coach" size={52} />}
        <Column gap="xs" flex={1}>
          <Text variant="label" color="coach">
            {`Next for you · ${lesson.reading_minutes} min`}
          </Text>
          <Text variant="subheading">{lesson.title}</Text>
          <Text variant="bodySmall">{lesson.reason}</Text>
        </Column>
        <Icon name="chevronRight" size={18} />
      </Row>
    </Card>
  );
}
