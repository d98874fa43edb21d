import type { AnalysisCard } from '@keelson/core/api/coach-cards/analysisCards';

import type { CardViews } from '@/features/coach/cards/cardViews';

import { AnalysisCardView } from './components/AnalysisCardView';

export const analysisCardViews: CardViews<AnalysisCard> = { portfolio_analysis: AnalysisCardView };
