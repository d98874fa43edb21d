import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatQuantity, formatUsd } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import {
  calculateTrailingYieldPct,
  type Dividend,
  listTrailingDividends,
  sumTrailingDividends,
} from '@keelson/core/market/dividends';
import type { Decimal } from '@keelson/core/math/decimal';

import { type Fact, stateFacts } from '../askedFacts';
import { createMarketSource } from '../sources';
import type { ToolResult } from '../tool';
import { createDividendGrowthFact, loadPayoutFact, loadYieldRatingFact } from './dividendFacts';
import { listSecurityQuestions, MARKET_QUESTIONS } from './followUps';
import { getDefaultLookback } from './marketPeriods';
import { type MarketRequest, reportUnavailable, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { formatUnsignedUsd, formatLead, getYesOrNoPrefix } from './marketWording';
import {
  buildListItem,
  buildPeriodCard,
  describeShares,
  loadPerformance,
  loadSessionCard,
} from './securityParts';

const PAYS_PATTERN = /\b(pay|have|get|give)( an?y?| out)? divi?/i;
const CARD_PAYMENT_COUNT = 6;
const EXAMPLE_AMOUNT = 1000;
const FREQUENCY_LABELS: Record<number, string> = {
  1: 'once a year',
  2: 'twice a year',
  4: 'every three months',
  12: 'every month',
};

export async function describeDividend(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const { market, question, status } = request;
  const { symbol, fullName, holding } = subject;
  const dividends = (await market.getDividends([symbol])).get(symbol);
  if (!dividends) return reportUnavailable(`dividends for ${symbol}`);
  const trailing = listTrailingDividends(dividends, status.current_date);
  const latest = trailing.at(-1);
  const upcoming = dividends.find(({ ex_dividend_date }) => ex_dividend_date > status.current_date);
  if (!latest) return describeNonPayer(request, subject, upcoming);

  const { quote, ...instrument } = buildListItem(subject);
  const annualDividend = sumTrailingDividends(dividends, status.current_date);
  const yieldPct = calculateTrailingYieldPct(dividends, quote.price, status.current_date);
  const frequency =
    FREQUENCY_LABELS[trailing.length] ?? `${formatCountWithNoun(trailing.length, 'time')} a year`;
  const [ratingFact, payoutFact] = await Promise.all([
    loadYieldRatingFact(request, yieldPct),
    loadPayoutFact(request, subject, annualDividend),
  ]);
  const confirmation = getYesOrNoPrefix(question.text, PAYS_PATTERN, true);
  const facts: Fact[] = [
    payoutFact,
    ratingFact,
    {
      cue: /how (?:long|many years) (?:has|have)|since when|streak/,
      isCueRequired: true,
      text: 'My records cover five years at most, so I can’t say when its dividend began.',
    },
    createDividendGrowthFact(dividends, status.current_date),
    {
      text: `${confirmation ? confirmation + fullName : 'It'} paid ${formatUsd(annualDividend)} a share over the past year, a yield of ${formatPct(yieldPct, 2)}.`,
    },
    {
      cue: question.amounts.length + question.shareCounts.length > 0 ? /./ : undefined,
      text: describeIncome(request, subject, annualDividend),
    },
    {
      cue: /often|frequen|\b(?:monthly|quarterly|every (?:\w+ )?months?)\b/,
      text: `It pays ${frequency}.`,
    },
    {
      cue: /\b(?:when|date|next|last (?:one|payment|dividend)|qualify|about to)\b/,
      isCueRequired: !upcoming,
      text: upcoming
        ? describeUpcoming(upcoming)
        : `It last paid ${formatUsd(latest.amount)}, to those who owned it before ${formatCalendarDate(latest.ex_dividend_date, 'monthDay')}, and I have no date for the next.`,
    },
  ];

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [...stateFacts(question, facts, fullName), 'Dividends can be raised or cut.'],
    personalNote:
      holding &&
      `${describeShares(holding)} would earn about ${formatUnsignedUsd(annualDividend.times(holding.quantity))} a year at that rate.`,
    cards: [
      {
        type: 'dividend_history',
        instrument,
        quote,
        annual_dividend: annualDividend.toFixed(),
        dividend_yield_pct: yieldPct,
        payments: dividends
          .filter(
            ({ ex_dividend_date, is_special }) =>
              !is_special && ex_dividend_date <= status.current_date,
          )
          .slice(-CARD_PAYMENT_COUNT)
          .map(({ ex_dividend_date, amount }) => ({ ex_dividend_date, amount })),
      },
    ],
    sources: [
      createMarketSource('Dividend history', latest.ex_dividend_date, status),
      ...payoutFact.sources,
    ],
    followUps: [
      ...listSecurityQuestions(symbol, 'performance', 'suitability'),
      MARKET_QUESTIONS.dividendLesson,
    ],
  });
}

async function describeNonPayer(
  request: MarketRequest,
  subject: Subject,
  upcoming: Dividend | undefined,
): Promise<ToolResult> {
  const lookback = getDefaultLookback(request, '1Y');
  const performance = await loadPerformance(request, subject, lookback);
  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      formatLead(
        `${getYesOrNoPrefix(request.question.text, PAYS_PATTERN, false)}${subject.fullName} has paid no regular dividend in the past year`,
      ),
      upcoming
        ? describeUpcoming(upcoming)
        : `Any return has to come from its price, which is ${formatUsd(subject.quote.price)} now.`,
      subject.instrument.type === 'stock' &&
        'That is not a bad sign by itself: many companies keep their cash to grow or to buy back shares.',
    ],
    cards: [
      performance
        ? buildPeriodCard(subject, performance, lookback.label)
        : await loadSessionCard(request, subject),
    ],
    followUps: [
      ...listSecurityQuestions(subject.symbol, 'performance'),
      MARKET_QUESTIONS.dividendLesson,
    ],
  });
}

function describeUpcoming({ amount, ex_dividend_date, pay_date }: Dividend): string {
  const payment = pay_date ? `, paid on ${formatCalendarDate(pay_date, 'monthDay')}` : '';
  return `Own it before ${formatCalendarDate(ex_dividend_date, 'monthDay')} to get the next ${formatUsd(amount)} a share${payment}.`;
}

function describeIncome(
  { question }: MarketRequest,
  { name, quote, holding }: Subject,
  annualDividend: Decimal,
): string | null {
  const [shareCount] = question.shareCounts;
  if (shareCount && shareCount !== 1) {
    return `${formatQuantity(shareCount)} shares of ${name} earn about ${formatUnsignedUsd(annualDividend.times(shareCount))} a year.`;
  }
  const amount =
    question.amounts.find(({ cadence }) => cadence === 'once')?.value ??
    (holding ? null : EXAMPLE_AMOUNT);
  if (!amount) return null;
  return `At ${formatUsd(quote.price)} a share, ${formatUnsignedUsd(amount)} of ${name} earns about ${formatUnsignedUsd(annualDividend.times(amount).div(quote.price))} a year.`;
}
