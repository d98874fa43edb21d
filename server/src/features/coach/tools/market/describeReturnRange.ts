import type { ReturnDistribution } from '@keelson/core/api/coach-cards/marketCards';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatSignedPct, formatUsd } from '@keelson/core/formatting/numbers';
import { capitalizeFirst } from '@keelson/core/formatting/text';
import { findBenchmark, MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { measureReturnDistribution } from '@keelson/core/market/priceStatistics';
import { Decimal } from '@keelson/core/math/decimal';
import { applyChangePct, calculateChangePct } from '@keelson/core/math/percent';
import { STRESS_RETURNS_PCT, STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { TRADING_DAYS_PER_YEAR } from '@keelson/core/risk/riskStatistics';
import { clamp } from 'es-toolkit';

import type { ParsedQuestion } from '../../understanding/question';
import { type Fact, stateFacts } from '../askedFacts';
import { listFigures } from '../figures';
import type { ToolResult } from '../tool';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { formatUnsignedUsd } from './marketWording';
import { loadHistory, loadSessionCard } from './securityParts';

/** `spanName` is plural: "8 in 10 days". */
type Horizon = { tradingDayCount: number; spanName: string };

/** The honest answer to a request for a forecast: what past spans of that length returned. */
export async function describeReturnRange(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const { symbol, name, quote, holding, isProxy } = subject;
  const { tradingDayCount, spanName } = getHorizon(request.question);
  const history = await loadHistory(request, subject);
  const distribution = history && measureReturnDistribution(history, tradingDayCount);
  const isMarket = symbol === MARKET_SYMBOL && isProxy;
  const marketEvent = /\b(recession|crash|correction)\b/i
    .exec(request.question.text)?.[0]
    .toLowerCase();
  const asksValue = /(over|under)(valued|priced)|expensive|bubble/i.test(request.question.text);
  const lead =
    asksValue && isMarket
      ? 'I can’t value the whole market, and a high price says little about the next year.'
      : `Nobody can reliably predict ${isMarket ? `the ${marketEvent ? `next ${marketEvent}` : 'market'}` : `where ${name} goes next`}, and I won’t pretend to.`;
  const followUps = isMarket
    ? [
        request.investor ? MARKET_QUESTIONS.ownStressLoss : MARKET_QUESTIONS.bearMarketLesson,
        MARKET_QUESTIONS.high,
      ]
    : listSecurityQuestions(
        symbol,
        'suitability',
        subject.instrument.type === 'stock' ? 'valuation' : 'performance',
      );
  if (!distribution) {
    const sentences = [
      `**${lead}**`,
      'I also have too little of its price history to show you a fair range of past results.',
    ];
    return buildPricedResult(request, {
      freshness: quote,
      sentences,
      cards: [await loadSessionCard(request, subject)],
      followUps,
    });
  }

  const { min_pct, median_pct, max_pct } = distribution;
  const startDate = history.dates[0] ?? '';
  const citesStressYear = isMarket && tradingDayCount === TRADING_DAYS_PER_YEAR;
  const cardName = isProxy ? findBenchmark(symbol)?.label : symbol;

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      ...stateFacts(
        request.question,
        [
          { text: lead },
          ...listDistributionFacts(
            request,
            subject,
            distribution,
            `${spanName} since ${formatCalendarDate(startDate, 'monthYear')}`,
          ),
        ],
        name,
      ),
      (request.question.durations[0]?.monthCount ?? 0) > 12 &&
        'My prices go back too little for a fair range over a longer span.',
      citesStressYear
        ? `It can be worse: in 2008 it lost ${formatPct(-STRESS_RETURNS_PCT[2008].us_stocks)}.`
        : 'The future can fall outside the past range.',
    ],
    personalNote:
      holding?.value &&
      min_pct < 0 &&
      `A repeat of the worst would take ${formatUnsignedUsd(new Decimal(holding.value).times(min_pct / 100))} off your ${formatUnsignedUsd(holding.value)} position.`,
    figures: listFigures(symbol, 'pct', {
      [`median return of past ${spanName}`]: median_pct,
      [`best return of past ${spanName}`]: max_pct,
    }),
    cards: [
      {
        type: 'return_range',
        symbol,
        title: `${cardName}: past ${spanName}`,
        start_date: startDate,
        distribution,
      },
    ],
    sources: citesStressYear ? [STRESS_YEAR_SOURCE] : [],
    followUps,
  });
}

/** `spans` names the periods of `distribution`: "12-month stretches since Jan 2022". */
function listDistributionFacts(
  { question }: MarketRequest,
  { name, quote, isProxy }: Subject,
  distribution: ReturnDistribution,
  spans: string,
): Fact[] {
  const { min_pct, percentile10_pct, median_pct, percentile90_pct, max_pct, gain_frequency_pct } =
    distribution;
  const [amount] = question.amounts;
  const formatOutcome = (returnPct: number): string =>
    formatUnsignedUsd(applyChangePct(amount?.value ?? 0, returnPct));
  const factsOnRequest: Fact[] = [
    {
      cue: /analyst|wall street|street|target|estimates|forecasters|they beat/,
      text: 'I don’t have analysts’ ratings, estimates or price targets.',
    },
    {
      cue: /\b(?:put|invest)/,
      text:
        amount &&
        `In eight of ten ${spans}, ${formatUnsignedUsd(amount.value)} became between ${formatOutcome(percentile10_pct)} and ${formatOutcome(percentile90_pct)}.`,
    },
    {
      cue: /\b(?:hit|reach|get to|go to|back to)\b/,
      text:
        amount &&
        !isProxy &&
        `It would have to move ${formatSignedPct(calculateChangePct(Number(quote.price), amount.value))} from ${formatUsd(quote.price)} to reach ${formatUnsignedUsd(amount.value)}.`,
    },
    {
      cue: /(?:chance|odds|likely).*\b(?:down|los[es]|falls?)\b/,
      text: `It ended no higher in ${formatPct(100 - gain_frequency_pct, 0)} of all ${spans}.`,
    },
    {
      cue: /worst|how (?:much )?(?:low|bad)|bear case|bad scenario|downside/,
      text: `Its worst result of all ${spans} was ${formatSignedPct(min_pct)}.`,
    },
    {
      cue: /guess|most likely|realistic|typical|expected|ballpark/,
      text: `Its middle result of all ${spans} was ${formatSignedPct(median_pct)}.`,
    },
    {
      cue: /best|how high|bull case|upside|double/,
      text: `Its best result of all ${spans} was ${formatSignedPct(max_pct)}.`,
    },
    {
      cue: /how do you|come from|come up with/,
      text: `I measured the return, with dividends, over every one of the ${spans}.`,
    },
  ];
  const askedFact = factsOnRequest.find(
    ({ cue, text }) => text && cue?.test(question.text.toLowerCase()),
  );
  return [
    ...(askedFact ? [askedFact] : []),
    {
      cue: /odds|chance|how likely/,
      text: `${capitalizeFirst(name)} gained in ${formatPct(gain_frequency_pct, 0)} of all ${spans}.`,
    },
    {
      text: `Eight in ten ended between ${formatSignedPct(percentile10_pct)} and ${formatSignedPct(percentile90_pct)}, and the worst was ${formatSignedPct(min_pct)}.`,
    },
  ];
}

/** Five years of prices cannot give a fair range for a span of more than a year. */
function getHorizon({ text, durations }: ParsedQuestion): Horizon {
  if (/\b(tomorrow|today|tonight|(mon|tues|wednes|thurs|fri)day)\b/i.test(text))
    return { tradingDayCount: 1, spanName: 'trading days' };
  if (/\b(week|wk)\b/i.test(text)) return { tradingDayCount: 5, spanName: 'weeks' };
  const askedMonthCount = durations[0]?.monthCount ?? (/\bmonth\b/i.test(text) ? 1 : 12);
  const monthCount = clamp(Math.round(askedMonthCount), 1, 12);
  return {
    tradingDayCount: (monthCount * TRADING_DAYS_PER_YEAR) / 12,
    spanName: `${monthCount}-month stretches`,
  };
}
