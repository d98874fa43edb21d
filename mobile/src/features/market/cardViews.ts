import type { MarketCard } from '@keelson/core/api/coach-cards/marketCards';

import type { CardViews } from '@/features/coach/cards/cardViews';

import { ComparisonCardView } from './cards/ComparisonCardView';
import { DividendHistoryCardView } from './cards/DividendHistoryCardView';
import { InflationCardView, YieldsCardView } from './cards/EconomyCardViews';
import { MarketBriefCardView } from './cards/MarketBriefCardView';
import { MarketHoursCardView } from './cards/MarketHoursCardView';
import { NewsCardView } from './cards/NewsCardView';
import { QuoteCardView } from './cards/QuoteCardView';
import { QuoteListCardView } from './cards/QuoteListCardView';
import { ReturnRangeCardView } from './cards/ReturnRangeCardView';

export const marketCardViews: CardViews<MarketCard> = {
  comparison: ComparisonCardView,
  dividend_history: DividendHistoryCardView,
  inflation_rate: InflationCardView,
  market_brief: MarketBriefCardView,
  market_hours: MarketHoursCardView,
  news: NewsCardView,
  quote: QuoteCardView,
  quote_list: QuoteListCardView,
  return_range: ReturnRangeCardView,
  treasury_yields: YieldsCardView,
};
