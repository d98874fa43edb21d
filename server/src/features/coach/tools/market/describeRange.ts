import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { calculateChangePct } from '@keelson/core/math/percent';

import { type Fact, stateFacts } from '../askedFacts';
import type { ToolResult } from '../tool';
import { describeMissingPeriod, describeOwnGain } from './describePerformance';
import { describePrice } from './describePrice';
import { listSecurityQuestions } from './followUps';
import { findOwnLookback, getDefaultLookback } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { buildPeriodCard, getCoveredLabel, loadPerformance } from './securityParts';

const RECORD_PATTERN = /all[ -]?time|\b(?:ath|record|peak|ever)\b/i;
const DAY_RANGE_PATTERN = /\b(?:today['’]?s|day['’]?s?) (?:high|low|range)|intraday/i;

export async function describeRange(request: MarketRequest, subject: Subject): Promise<ToolResult> {
  const { question } = request;
  if (DAY_RANGE_PATTERN.test(question.text)) return describePrice(request, subject);
  const asksRecord = RECORD_PATTERN.test(question.text);
  const isDefaultPeriod = asksRecord || /52/.test(question.text);
  const lookback =
    (isDefaultPeriod ? null : findOwnLookback(question)) ??
    getDefaultLookback(request, asksRecord ? '5Y' : '1Y');
  const performance = await loadPerformance(request, subject, lookback);
  if (!performance) return describeMissingPeriod(request, subject, lookback);

  const { closes, dates } = performance;
  const price = Number(subject.quote.price);
  const [low, high] = [Math.min(...closes), Math.max(...closes)];
  const label = getCoveredLabel(lookback.label, performance);
  const describeExtreme = (adjective: string, close: number): string =>
    `It is ${describeDistance(price, close)} its ${adjective} close ${label}, ${formatUsd(close)} on ${formatCalendarDate(dates[closes.lastIndexOf(close)] ?? '', 'monthDayYear')}.`;
  const facts: Fact[] = [
    {
      cue: /range|high and low|top or bottom|high or low/,
      text: `It has ranged from ${formatUsd(low)} to ${formatUsd(high)} ${label}, and at ${formatUsd(price)} is nearer the ${price > (low + high) / 2 ? 'top' : 'bottom'}.`,
    },
    {
      cue: /\blow|bottom|trough|cheapest/,
      isCueRequired: true,
      text: describeExtreme('lowest', low),
    },
    { cue: /high|peak|\btop\b|record|\bath\b|best/, text: describeExtreme('highest', high) },
  ];

  return buildPricedResult(request, {
    freshness: subject.quote,
    sentences: [
      ...stateFacts(question, facts, subject.isProxy ? subject.symbol : subject.fullName),
      asksRecord
        ? 'My prices go back about five years, so an older record would not show here.'
        : 'Where a price sits in its range doesn’t tell you whether it is cheap.',
    ],
    personalNote: describeOwnGain(subject),
    cards: [
      { ...buildPeriodCard(subject, performance, lookback.label), price_range: { low, high } },
    ],
    followUps: listSecurityQuestions(
      subject.symbol,
      subject.instrument.type === 'stock' ? 'valuation' : 'dividend',
      'performance',
      'headlines',
    ),
  });
}

function describeDistance(price: number, level: number): string {
  const distancePct = calculateChangePct(level, price);
  if (Math.abs(distancePct) < 0.05) return 'right at';
  return `${formatPct(Math.abs(distancePct))} ${distancePct < 0 ? 'below' : 'above'}`;
}
