import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { calculateAnnualReturnPct } from '@keelson/core/market/performance';
import { countDaysBetween } from '@keelson/core/math/calendarDate';
import { round } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { formatRoute } from '../../../understanding/topics';
import { getPerformanceLookback } from '../../market/describePerformance';
import { getDefaultLookback } from '../../market/marketPeriods';
import { loadMarketRequest, loadSubjects } from '../../market/marketRequest';
import { getCoveredLabel, loadPerformance } from '../../market/securityParts';
import { createPriceSource } from '../../sources';
import type { ToolContext } from '../../tool';
import type { MarketInputs } from './marketInputs';

const RETURN_ROUTES = ['quote performance', 'market_overview summary'];
const SAME_RATE_PATTERN =
  /\b(?:that|this|those|same) (?:kind of )?(?:rate|pace|returns?|growth)\b|\bke(?:eps?|pt) (?:(?:that|this|it) up|up|going|growing|doing)|\b(?:that|this|it) (?:continues|repeats|holds)/i;
/** The return of a shorter period is not annualized, because the result would be extreme. */
const MIN_ANNUALIZED_DAY_COUNT = 360;

/** True when `text` says "at that rate" of the return that answered `earlierQuestion`. */
export function refersToPastReturn(text: string, earlierQuestion: RoutedQuestion): boolean {
  return RETURN_ROUTES.includes(formatRoute(earlierQuestion)) && SAME_RATE_PATTERN.test(text);
}

/** Loads the yearly return of the security and period that `question` asked about. */
export async function loadPastReturn(
  question: RoutedQuestion,
  context: ToolContext,
): Promise<MarketInputs | null> {
  const request = await loadMarketRequest(question, context);
  const [subject] =
    request.subjects.length + request.unpricedSymbols.length > 0
      ? request.subjects
      : await loadSubjects(context, [MARKET_SYMBOL]);
  if (!subject) return null;

  const askedLookback = getPerformanceLookback(request);
  const dayCount = countDaysBetween(
    askedLookback.baseDate,
    askedLookback.endDate ?? request.status.current_date,
  );
  const lookback =
    dayCount >= MIN_ANNUALIZED_DAY_COUNT ? askedLookback : getDefaultLookback(request, '1Y');
  const performance = await loadPerformance(request, subject, lookback);
  if (!performance) return null;
  return {
    inputs: { returnPct: round(calculateAnnualReturnPct(performance), 1) },
    description: `that ${subject.name} keeps the pace it set ${getCoveredLabel(lookback.label, performance)}`,
    warning: 'Past returns rarely repeat, so don’t plan on it.',
    source: createPriceSource(subject.quote, request.status),
  };
}
