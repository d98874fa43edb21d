import type { FilingCard } from '@keelson/core/api/coach-cards/filingCards';

import type { CardViews } from '@/features/coach/cards/cardViews';
import {
  FundHoldersCoachCard,
  FundPositionsCoachCard,
  FundTrendsCoachCard,
} from '@/features/funds/cards/FundCards';

import {
  FinancialsCoachCard,
  MultiplesCoachCard,
  ValuationCoachCard,
  ValuationListCoachCard,
} from './cards/CompanyCards';

export const filingCardViews: CardViews<FilingCard> = {
  valuation: ValuationCoachCard,
  valuation_list: ValuationListCoachCard,
  multiples: MultiplesCoachCard,
  financials: FinancialsCoachCard,
  fund_positions: FundPositionsCoachCard,
  fund_holders: FundHoldersCoachCard,
  fund_trends: FundTrendsCoachCard,
};
