import type { Quote } from '@keelson/core/api/market';
import { formatPct } from '@keelson/core/formatting/numbers';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { describeTradingDate } from '@keelson/core/market/freshness';
import { getStockPct } from '@keelson/core/planning/allocation';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import { getNewYorkDate } from '../../../../../calendar/newYorkTime';
import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { SHORT_HORIZON_REASON } from '../money/planSentences';
import { hasAnsweredTopic, type PlanningContext } from '../planningContext';
import { listPriceSources } from '../planningSources';
import { citeProfile, composeSuggestion } from '../wording/composeSuggestion';
import { compareAllocations, describePortfolioRisk } from './allocationComparison';
import { buildAllocationResult } from './allocationResult';

const ANXIETY_PATTERN =
  /\b(?:scar(?:ed|y)|afraid|worr|panic|nervous|anxious|freak|sick|stomach|sleep|stress|can.?t (?:take|watch))/i;

/** Answers "the market is falling, should I sell?". */
export async function suggestMarketResponse(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const { current, target, stockDriftPct } = compareAllocations(investor);
  const isOverexposed = stockDriftPct >= DRIFT_THRESHOLD_PCT;
  const quotes = await context.market.getQuotes([MARKET_SYMBOL]);
  const [headline, reason] =
    target.cash === 100
      ? [
          'Keep money you need this soon out of stocks, whatever the market does.',
          SHORT_HORIZON_REASON,
        ]
      : describeVerdict(question, context);

  const text = composeSuggestion(
    {
      headline,
      reasons: [ANXIETY_PATTERN.test(question.text) && 'It is natural to feel uneasy.', reason],
      background: [
        describeMarketMove(quotes.get(MARKET_SYMBOL), context.now),
        current &&
          isOverexposed &&
          `You do hold ${formatPct(getStockPct(current), 0)} in stocks, and in any market ${formatPct(getStockPct(target), 0)} suits ${citeProfile(context)}.`,
      ],
      risk: describePortfolioRisk(investor),
    },
    question,
    context,
  );
  const followUps = [
    isOverexposed ? FOLLOW_UPS.rebalance : FOLLOW_UPS.onTrack,
    FOLLOW_UPS.marketSummary,
  ];
  const result = buildAllocationResult({ text, followUps }, context);
  return {
    ...result,
    sources: [...(await listPriceSources(context, quotes.values())), ...result.sources],
  };
}

function describeVerdict(
  question: RoutedQuestion,
  context: PlanningContext,
): [headline: string, reason: string] {
  const { text } = question;
  if (/\b(?:hedge|puts|short|stop loss)\b/i.test(text)) {
    return [
      'I wouldn’t bet against the market or buy protection.',
      'It costs money every time the fall doesn’t come. Holding some bonds is the cheaper cushion.',
    ];
  }
  if (/\b(?:stop|pause|keep)\b.*\b(?:invest|buy|contribut|deposit)/i.test(text)) {
    return ['Keep investing on schedule.', 'When prices fall, the same money buys more shares.'];
  }
  if (/\b(?:cash|cds|money market|stable value|until|back (?:in|lower)|sit\w* out)\b/i.test(text)) {
    return [
      'No, I wouldn’t step out: you would also have to guess when to get back in.',
      'Markets usually turn before the news does.',
    ];
  }
  return hasAnsweredTopic(question, context)
    ? [
        'I would still sit tight.',
        'The strongest days often follow the worst ones. If you can’t sleep, move to a calmer mix for good instead of selling out.',
      ]
    : ['A fall, or the fear of one, is no reason to sell.', 'Nobody can time the next move.'];
}

function describeMarketMove(quote: Quote | undefined, now: Date): string {
  if (!quote || quote.is_stale) return 'I can’t load the latest market move.';
  const day = describeTradingDate(quote.trading_date, getNewYorkDate(now));
  const direction = quote.change_pct < 0 ? 'down' : 'up';
  return `The S&P 500 ${day === 'today' ? 'is' : 'was'} ${direction} ${formatPct(Math.abs(quote.change_pct), 2)} ${day}.`;
}
