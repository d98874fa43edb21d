import type { Contribution } from '@keelson/core/api/coach-cards/marketCards';
import { formatCountWithNoun, joinList, joinSentences } from '@keelson/core/formatting/text';
import {
  calculatePriceGain,
  type PortfolioImpact,
  rankContributions,
} from '@keelson/core/market/contributions';
import { measurePerformance, type Period } from '@keelson/core/market/performance';
import type { InvestorHolding } from '@keelson/core/planning/investor';

import type { AnswerPeriod } from './marketPeriods';
import type { MarketRequest } from './marketRequest';
import { formatUnsignedUsd } from './marketWording';

const NAMED_CONTRIBUTION_COUNT = 3;
const CARD_CONTRIBUTION_COUNT = 4;

type ImpactSummary = { note: string | null; contributions: Contribution[] };

/** What the period's price moves did to the user's holdings, largest contributors first. */
export async function summarizePortfolioImpact(
  request: MarketRequest,
  { period, label }: AnswerPeriod,
): Promise<ImpactSummary> {
  const holdings = request.investor?.portfolio.holdings ?? [];
  const measured = period
    ? await listPeriodContributions(request, holdings, period)
    : holdings.flatMap(({ symbol, day_change }) =>
        day_change === null ? [] : { symbol, amount: day_change },
      );
  if (measured.length === 0) return { note: null, contributions: [] };

  const impact = rankContributions(measured);
  const change = `${impact.total.lt(0) ? 'lost' : 'gained'} ${formatUnsignedUsd(impact.total)}`;
  const missingCount = holdings.length - measured.length;
  return {
    note: joinSentences(
      period
        ? `The shares you hold now ${change} in price ${label}.`
        : `Your portfolio ${change} ${label}.`,
      describeContributors(impact),
      missingCount > 0 &&
        `That leaves out ${formatCountWithNoun(missingCount, 'holding')} without prices for that time.`,
    ),
    contributions: impact.contributions.slice(0, CARD_CONTRIBUTION_COUNT),
  };
}

async function listPeriodContributions(
  { market }: MarketRequest,
  holdings: InvestorHolding[],
  period: Period,
): Promise<Contribution[]> {
  const symbols = holdings.map(({ symbol }) => symbol);
  const [quotes, histories] = await Promise.all([
    market.getQuotes(symbols),
    market.getHistories(symbols),
  ]);
  return holdings.flatMap(({ symbol, quantity }) => {
    const performance = measurePerformance(histories.get(symbol), quotes.get(symbol), period);
    return performance?.coversPeriod
      ? { symbol, amount: calculatePriceGain(quantity, performance) }
      : [];
  });
}

function describeContributors({ contributions }: PortfolioImpact): string | null {
  if (contributions.length < 2) return null;
  const clauses = contributions
    .slice(0, NAMED_CONTRIBUTION_COUNT)
    .map(
      ({ symbol, amount }) =>
        `${symbol} ${Number(amount) < 0 ? 'cost you' : 'added'} ${formatUnsignedUsd(amount)}`,
    );
  return `${joinList(clauses)}.`;
}
