import type { AmountBarsCard } from '@keelson/core/api/coach-cards/lessonCards';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { LessonChartView } from '../components/LessonChartView';

export function AmountBarsCardView({ card, footer }: CardViewProps<AmountBarsCard>): ReactElement {
  return (
    <Card hasCoachEdge>
      <LessonChartView chart={{ ...card, format: 'usd' }} headline={card.headline} />
      {footer}
    </Card>
  );
}
