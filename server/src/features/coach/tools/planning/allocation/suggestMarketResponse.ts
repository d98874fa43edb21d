import type { Quote } from '@keelson/core/api/market';
import { formatPct } from '@keelson/core/formatting/numbers';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { describeTradingDate } from '@keelson/core/market/freshness';
import { getStockPct } from '@keelson/core/planning/allocation';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import { getNewYorkDate } from '../../../../../calendar/newYorkTime';
import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import {
  citeProfile,
  joinParagraphs,
  listPriceSources,
  type PlanningContext,
} from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import {
  type AllocationComparison,
  buildAllocationResult,
  compareAllocations,
  describePortfolioRisk,
  describePrerequisite,
} from './suggestAllocation';

const SELLING_PATTERN = /\b(?:sell|get out|pull|cash out|withdraw|stop|pause|move)/i;
const ANXIETY_PATTERN = /\b(?:scared|afraid|worr|panic|nervous|anxious|freak)/i;
const BUYING_PATTERN = /\b(?:buy|invest|wait|get in|good time)/i;

/** Answers "the market is falling, should I sell?" and "is now a good time to buy?". */
export async function suggestMarketResponse(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const comparison = compareAllocations(investor);
  const { current, target } = comparison;
  const isBuying = BUYING_PATTERN.test(question.text) && !SELLING_PATTERN.test(question.text);
  const isOverexposed = comparison.stockDriftPct >= DRIFT_THRESHOLD_PCT;
  const quotes = await context.market.getQuotes([MARKET_SYMBOL]);

  const text = joinParagraphs(
    [
      `**${describeVerdict(comparison, isBuying, question)}**`,
      ANXIETY_PATTERN.test(question.text) && 'It is natural to feel uneasy.',
      context.history.at(-1)?.question.topic === 'market_fall'
        ? 'The strongest days often follow the worst ones, and missing them is costly.'
        : describeMarketMove(quotes.get(MARKET_SYMBOL), context.now),
      target.cash === 100
        ? `You are ${citeProfile(investor)}, which leaves no time to recover from a fall.`
        : `Nobody can time the next move, and the plan for ${citeProfile(investor)} already allows for falls.`,
      current &&
        isOverexposed &&
        `You do hold ${formatPct(getStockPct(current), 0)} in stocks against a ${formatPct(getStockPct(target), 0)} target, which is worth fixing in any market.`,
    ],
    [describePortfolioRisk(comparison), describePrerequisite(investor)],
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
  { current, target }: AllocationComparison,
  isBuying: boolean,
  { text }: RoutedQuestion,
): string {
  if (target.cash === 100)
    return 'Keep money you need this soon out of stocks, whatever the market does.';
  if (isBuying) return 'Invest on a schedule instead of waiting for the right moment.';
  if (/\b(?:cash|cds)\b/i.test(text))
    return 'No, I wouldn’t move to cash: you would also have to guess when to get back in.';
  return current
    ? 'A fall, or the fear of one, is no reason to sell.'
    : 'A fall is no reason to change your plan.';
}

function describeMarketMove(quote: Quote | undefined, now: Date): string {
  if (!quote || quote.is_stale) return 'I can’t load the latest market move.';
  const day = describeTradingDate(quote.trading_date, getNewYorkDate(now));
  const direction = quote.change_pct < 0 ? 'down' : 'up';
  return `The S&P 500 ${day === 'today' ? 'is' : 'was'} ${direction} ${formatPct(Math.abs(quote.change_pct), 2)} ${day}.`;
}
