import type { ComparedSecurity } from '@keelson/core/api/coach-cards/marketCards';
import { joinList } from '@keelson/core/formatting/text';
import { compareHistories } from '@keelson/core/market/comparison';
import { calculateTrailingYieldPct } from '@keelson/core/market/dividends';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { combineFreshness } from '@keelson/core/market/freshness';
import { measureRisk } from '@keelson/core/market/performance';
import { zip } from 'es-toolkit';

import type { SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { asksForMore } from '../askedFacts';
import { listFigures } from '../figures';
import { FUND_FEE_SOURCE, markSampleData } from '../sources';
import type { Figure, Source, ToolResult } from '../tool';
import { describeComparison } from './comparisonVerdicts';
import { listSecurityQuestions } from './followUps';
import { findOwnLookback, getAnswerPeriod, getDefaultLookback } from './marketPeriods';
import {
  findAskedAmount,
  type MarketRequest,
  reportUnavailable,
  type Subject,
} from './marketRequest';
import { buildPricedResult } from './marketResult';
import { formatUnsignedUsd } from './marketWording';
import { getCoveredLabel } from './securityParts';

const MAX_COMPARED_COUNT = 4;
const EXAMPLE_AMOUNT = 10_000;

const COMPARISON_QUESTIONS: SuggestedQuestion[] = [
  { text: 'Which one is riskier?', intent: 'comparison', topic: 'risk' },
  { text: 'Which one pays more in dividends?', intent: 'comparison', topic: 'income' },
];

type Fundamentals = Omit<
  ComparedSecurity,
  'return_pcts' | 'total_return_pct' | 'volatility_pct' | 'max_drawdown_pct'
>;

export async function compareSecurities(
  request: MarketRequest,
  topic: Topic<'comparison'>,
): Promise<ToolResult> {
  const histories = await request.market.getHistories(request.subjects.map(({ symbol }) => symbol));
  const missingSymbols = request.subjects.flatMap(({ symbol }) =>
    histories.has(symbol) ? [] : symbol,
  );
  const subjects = request.subjects
    .flatMap((subject) => {
      const history = histories.get(subject.symbol);
      return history ? { ...subject, history } : [];
    })
    .slice(0, MAX_COMPARED_COUNT);
  const freshness = combineFreshness(subjects.map(({ quote }) => quote));
  if (!freshness || !subjects[0] || subjects.length < 2)
    return reportUnavailable(`past prices for ${joinList(missingSymbols, 'or')}`);

  // Risk needs a long history, so only a comparison of returns keeps an earlier question's period.
  const askedLookback =
    topic === 'return' ? request.question.lookback : findOwnLookback(request.question);
  const hasAskedPeriod = getAnswerPeriod(request, freshness).period !== null;
  const lookback = (hasAskedPeriod ? askedLookback : null) ?? getDefaultLookback(request, '5Y');
  const comparison = compareHistories(subjects, lookback);
  if (!comparison) return reportUnavailable(`their prices ${lookback.label}`);

  const { fundamentals, sources } = await loadFundamentals(request, subjects);
  const securities = zip(subjects, comparison.performances, fundamentals).map(
    ([{ name }, performance, figures]) => ({
      ...figures,
      ...measureRisk(performance),
      name,
      return_pcts: performance.returnPcts,
      total_return_pct: performance.totalReturnPct,
    }),
  );
  const { dates, includesDividends } = comparison;
  const label = getCoveredLabel(lookback.label, comparison);
  const positions = subjects.flatMap(({ symbol, holding }) =>
    holding?.value ? `${formatUnsignedUsd(holding.value)} of ${symbol}` : [],
  );

  return buildPricedResult(request, {
    freshness,
    sentences: [
      // An overview leads with returns, so risk is what it has more to tell about.
      ...describeComparison(
        topic === 'overview' && asksForMore(request.question) ? 'risk' : topic,
        {
          securities,
          label,
          includesDividends,
          questionText: request.question.text,
          amount: findAskedAmount(request.question) ?? EXAMPLE_AMOUNT,
        },
      ),
      missingSymbols.length > 0 && `I have no past prices for ${joinList(missingSymbols, 'or')}.`,
      histories.size > MAX_COMPARED_COUNT &&
        'I compare up to four at a time, so these are the first four you named.',
    ],
    personalNote: positions.length > 0 && `You already hold ${joinList(positions)}.`,
    figures: securities.flatMap(listSecurityFigures),
    cards: [
      {
        type: 'comparison',
        period_label: label,
        freshness,
        includes_dividends: includesDividends,
        dates,
        securities: securities.map(({ name, ...security }) => security),
      },
    ],
    sources,
    followUps: [
      ...COMPARISON_QUESTIONS.filter((followUp) => followUp.topic !== topic),
      ...listSecurityQuestions(subjects[0].symbol, 'suitability'),
    ],
  });
}

async function loadFundamentals(
  { market, valuation, funds, status }: MarketRequest,
  subjects: Subject[],
): Promise<{ fundamentals: Fundamentals[]; sources: Source[] }> {
  const stockSymbols = subjects.flatMap(({ symbol, instrument }) =>
    instrument.type === 'stock' ? symbol : [],
  );
  const [dividendsBySymbol, valuations, activities] = await Promise.all([
    market.getDividends(subjects.map(({ symbol }) => symbol)),
    valuation.getValuations(stockSymbols),
    funds.getActivityBySymbol(),
  ]);
  const fundamentals = subjects.map(({ symbol, quote }) => {
    const dividends = dividendsBySymbol.get(symbol);
    const activity = stockSymbols.includes(symbol) ? activities.get(symbol) : undefined;
    return {
      symbol,
      dividend_yield_pct: dividends
        ? calculateTrailingYieldPct(dividends, quote.price, status.current_date)
        : null,
      expense_ratio_pct: findCatalogEtf(symbol)?.expenseRatioPct ?? null,
      price_to_earnings: valuations.get(symbol)?.multiples?.price_to_earnings ?? null,
      valuation_label: valuations.get(symbol)?.label ?? null,
      fund_moves: activity
        ? { buyer_count: activity.buyer_count, seller_count: activity.seller_count }
        : null,
    };
  });
  const sources: Source[] = [...valuations.values()].map(
    ({ symbol, is_sample, computed_at, filings_url }) => ({
      title: markSampleData(`${symbol} annual reports`, is_sample),
      as_of: computed_at,
      url: filings_url,
    }),
  );
  if (fundamentals.some(({ expense_ratio_pct }) => expense_ratio_pct !== null))
    sources.push(FUND_FEE_SOURCE);
  if (fundamentals.some(({ fund_moves }) => fund_moves))
    sources.push({ title: 'Tracked funds’ latest quarterly filings', as_of: null, url: null });
  return { fundamentals, sources };
}

function listSecurityFigures(security: ComparedSecurity): Figure[] {
  return [
    ...listFigures(security.symbol, 'pct', {
      'total return': security.total_return_pct,
      volatility: security.volatility_pct,
      'worst fall': security.max_drawdown_pct,
      'dividend yield': security.dividend_yield_pct,
      'yearly fee': security.expense_ratio_pct,
    }),
    ...listFigures(security.symbol, 'number', { 'P/E ratio': security.price_to_earnings }),
  ];
}
