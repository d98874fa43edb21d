import type { LessonLinkCard } from '@keelson/core/api/coach-cards/lessonCards';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { LessonChartView } from '../components/LessonChartView';
import { LessonLink } from '../components/LessonLink';
import { LessonCardLink } from './LessonCardLink';

export function LessonCardView({ card }: CardViewProps<LessonLinkCard>): ReactElement {
  if (!card.chart) {
    return <LessonLink lesson={card} subtitle={`Read the lesson · ${card.reading_minutes} min`} />;
  }
  return (
    <Card hasCoachEdge>
      <LessonChartView chart={card.chart} label="For example" />
      <LessonCardLink lesson={card} />
    </Card>
  );
}
