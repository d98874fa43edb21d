import type { LessonLinkCard } from '@keelson/core/api/coach-cards/lessonCards';
import type { ReactElement } from 'react';

import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { LessonLink } from '../components/LessonLink';

export function LessonCardView({ card }: CardViewProps<LessonLinkCard>): ReactElement {
  return (
    <LessonLink
      lesson={card}
      subtitle={`Read the lesson · ${card.reading_minutes} min`}
      hasCoachEdge
    />
  );
}
