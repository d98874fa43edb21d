import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { ComponentType, ReactElement } from 'react';

import { analysisCardViews } from '@/features/analysis/cardViews';
import { extractFooterLesson } from '@/features/lessons/cards/extractFooterLesson';
import { LessonCardLink } from '@/features/lessons/cards/LessonCardLink';
import { lessonCardViews } from '@/features/lessons/cardViews';
import { marketCardViews } from '@/features/market/cardViews';
import { planningCardViews } from '@/features/planning/cardViews';
import { filingCardViews } from '@/features/valuation/cardViews';

import type { CardViewProps, CardViews } from './cardViews';
import { PortfolioAccessCard } from './PortfolioAccessCard';
import { SupportCard } from './SupportCard';

type AnswerCardProps = CardViewProps<CoachCard>;
type AnswerCardsProps = Pick<AnswerCardProps, 'onAsk'> & { cards: readonly CoachCard[] };

const CARD_VIEWS: CardViews<CoachCard> = {
  ...marketCardViews,
  ...filingCardViews,
  ...lessonCardViews,
  ...analysisCardViews,
  ...planningCardViews,
  portfolio_access: PortfolioAccessCard,
  support: SupportCard,
};

export function AnswerCards({ cards: allCards, onAsk }: AnswerCardsProps): ReactElement {
  const { cards, footerLesson } = extractFooterLesson(allCards);
  const footer = footerLesson && <LessonCardLink lesson={footerLesson} />;
  return (
    <>
      {cards.map((card, index) => (
        <AnswerCard
          key={index}
          card={card}
          previousCard={cards[index - 1]}
          footer={footer}
          onAsk={onAsk}
        />
      ))}
    </>
  );
}

function AnswerCard(props: AnswerCardProps): ReactElement | null {
  // A newer server may send a type that this release cannot draw.
  const CardView = CARD_VIEWS[props.card.type] as ComponentType<AnswerCardProps> | undefined;
  return CardView ? <CardView {...props} /> : null;
}
