import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { ComponentType, ReactElement } from 'react';

import { marketCardViews } from '@/features/market/cardViews';
import { filingCardViews } from '@/features/valuation/cardViews';
import { lessonCardViews } from '@/features/lessons/cardViews';
import { analysisCardViews } from '@/features/analysis/cardViews';
import { planningCardViews } from '@/features/planning/cardViews';

import type { CardViewProps, CardViews } from './cardViews';
import { PortfolioAccessCard } from './PortfolioAccessCard';
import { SupportCard } from './SupportCard';

type AnswerCardProps = CardViewProps<CoachCard>;

const CARD_VIEWS: CardViews<CoachCard> = {
  ...marketCardViews,
  ...filingCardViews,
  ...lessonCardViews,
  ...analysisCardViews,
  ...planningCardViews,
  portfolio_access: PortfolioAccessCard,
  support: SupportCard,
};

export function AnswerCard(props: AnswerCardProps): ReactElement | null {
  // A newer server may send a type that this release cannot draw.
  const CardView = CARD_VIEWS[props.card.type] as ComponentType<AnswerCardProps> | undefined;
  return CardView ? <CardView {...props} /> : null;
}
