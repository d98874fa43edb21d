import { formatPct } from '@keelson/core/formatting/numbers';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import {
  calculateTrailingYieldPct,
  type Dividend,
  sumTrailingDividends,
} from '@keelson/core/market/dividends';
import { addMonths } from '@keelson/core/math/calendarDate';
import type { Decimal } from '@keelson/core/math/decimal';
import { calculateChangePct } from '@keelson/core/math/percent';

import type { Fact } from '../askedFacts';
import { listValuationSources } from '../filings/companyAnswer';
import type { Source } from '../tool';
import { loadSubjects, type MarketRequest, type Subject } from './marketRequest';
import { describeMove } from './marketWording';

const SAFETY_CUE =
  /\b(?:safe|secure|sustainable|reliable|afford|cover\w*|at risk|payout ratio|too good|could they cut)\b/;
const RATING_CUE = /\b(?:good|decent|high|low|a lot|normal|compare)\b/;

/** Five years of history hold a whole trailing year only this far back. */
const GROWTH_YEAR_COUNT = 3;

export function createDividendGrowthFact(
  dividends: readonly Dividend[],
  currentDate: string,
): Fact {
  const [latest = 0, ...earlier] = [0, 1, GROWTH_YEAR_COUNT].map((yearCount) =>
    sumTrailingDividends(dividends, addMonths(currentDate, -12 * yearCount)).toNumber(),
  );
  const [yearChange, longerChange] = earlier.map(
    (amount) => amount > 0 && describeMove(calculateChangePct(amount, latest), false, 1),
  );
  return {
    cue: /grow|rais|increas|\bcut\b|lower|missed|history|go(?:ne)? (?:up|down)/,
    isCueRequired: true,
    text:
      yearChange &&
      `Its yearly dividend ${yearChange} on a year ago${longerChange ? `, and ${longerChange} on ${GROWTH_YEAR_COUNT} years ago` : ''}.`,
  };
}

/** Sets `yieldPct` beside the market's. It loads nothing unless the question asks for a rating. */
export async function loadYieldRatingFact(request: MarketRequest, yieldPct: number): Promise<Fact> {
  if (!RATING_CUE.test(request.question.text.toLowerCase())) return { text: null };
  const [[index], dividendsBySymbol] = await Promise.all([
    loadSubjects(request, [MARKET_SYMBOL]),
    request.market.getDividends([MARKET_SYMBOL]),
  ]);
  const dividends = dividendsBySymbol.get(MARKET_SYMBOL);
  if (!index || !dividends) return { text: null };
  const marketPct = calculateTrailingYieldPct(
    dividends,
    index.quote.price,
    request.status.current_date,
  );
  return {
    cue: RATING_CUE,
    isCueRequired: true,
    text: `It yields ${formatPct(yieldPct, 2)}, against ${formatPct(marketPct, 2)} for the S&P 500, though a higher yield is not a higher return.`,
  };
}

/** Sets the dividend beside the company's profit. It loads nothing unless the question asks about safety. */
export async function loadPayoutFact(
  { question, valuation, status }: MarketRequest,
  { symbol, instrument }: Subject,
  annualDividend: Decimal,
): Promise<Fact & { sources: Source[] }> {
  const fact = { cue: SAFETY_CUE, isCueRequired: true, sources: [] };
  if (!SAFETY_CUE.test(question.text.toLowerCase())) return { ...fact, text: null };
  if (instrument.type !== 'stock')
    return {
      ...fact,
      text: 'It passes on what its holdings pay, so the amount can fall as well as rise.',
    };

  const company = (await valuation.getValuations([symbol])).get(symbol);
  const earnings = company?.multiples?.earnings_per_share;
  if (!company || !earnings)
    return { ...fact, text: 'I can’t tell whether its profit covers the dividend.' };
  return {
    ...fact,
    text: annualDividend.lte(earnings)
      ? `It pays out ${formatPct(annualDividend.div(earnings).times(100), 0)} of its latest yearly profit, so profit covers the dividend for now.`
      : 'It pays out more than its latest yearly profit, which puts the dividend at risk unless profit rises.',
    sources: listValuationSources(company, status.is_sample_data).slice(0, 1),
  };
}
