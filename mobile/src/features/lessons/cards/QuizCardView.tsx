import type { QuizCard } from '@keelson/core/api/coach-cards/lessonCards';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { QuizQuestionView } from '../components/QuizQuestionView';

export function QuizCardView({ card, footer }: CardViewProps<QuizCard>): ReactElement {
  const [selectedIndex, setSelectedIndex] = useRecyclingState<number | null>(null, [card.question]);
  return (
    <Card hasCoachEdge title="Check yourself">
      <QuizQuestionView
        quizQuestion={card}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {footer}
    </Card>
  );
}
