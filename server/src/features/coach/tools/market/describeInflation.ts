import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatDecimal, formatPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { FED_INFLATION_TARGET_PCT } from '@keelson/core/market/marketSummary';
import { addMonths } from '@keelson/core/math/calendarDate';
import { applyChangePct } from '@keelson/core/math/percent';

import { type Fact, stateFacts } from '../askedFacts';
import { createMarketSource } from '../sources';
import type { ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';
import { type MarketRequest, reportUnavailable } from './marketRequest';
import { compareRates, formatUnsignedUsd } from './marketWording';

const EXAMPLE_AMOUNT = 1000;

export async function describeInflation({
  market,
  question,
  status,
}: MarketRequest): Promise<ToolResult> {
  const [readings, yields] = await Promise.all([market.getInflation(), market.getTreasuryYields()]);
  const latest = readings.at(-1);
  if (!latest) return reportUnavailable('the inflation figures');

  const compareWithEarlier = (monthCount: number): string | undefined => {
    const earlier = readings.find(({ date }) => date === addMonths(latest.date, -monthCount));
    return earlier && compareRates(latest.annual_pct, earlier.annual_pct, 1);
  };
  const [monthTrend, yearTrend] = [compareWithEarlier(1), compareWithEarlier(12)];
  const fact = `US inflation was ${formatPct(latest.annual_pct)} in ${formatCalendarDate(latest.date, 'monthYear')}${monthTrend ? `, ${monthTrend} a month before` : ''}`;
  const billPct = yields?.three_month_pct;
  const gapPct = Number(latest.annual_pct.toFixed(1)) - FED_INFLATION_TARGET_PCT;
  const position =
    gapPct === 0
      ? 'at'
      : `${formatDecimal(Math.abs(gapPct), 1)} points ${gapPct > 0 ? 'above' : 'below'}`;
  const isForecast = question.topic === 'forecast';
  const facts: Fact[] = [
    {
      cue: /\b(?:core|food|grocer\w+|rent|gas|wages|feels)\b/,
      isCueRequired: true,
      text: 'I have only the overall rate, an average that your own costs can run well above or below.',
    },
    {
      cue: /next (?:report|reading|release|cpi)/,
      isCueRequired: true,
      text: 'I don’t have release dates, but a new figure comes out once a month.',
    },
    {
      cue: /year (?:ago|back|before|earlier)|last year/,
      isCueRequired: true,
      text:
        yearTrend && `At ${formatPct(latest.annual_pct)}, inflation is ${yearTrend} a year before.`,
    },
    {
      cue: /\b(?:that'?s?|it) (?:high|low|good|bad|normal|a lot)\b|good or bad/,
      isCueRequired: true,
      text:
        !isForecast &&
        `That is ${rateInflation(gapPct)} beside the ${FED_INFLATION_TARGET_PCT}% target: what cost ${formatUnsignedUsd(EXAMPLE_AMOUNT)} a year earlier now costs ${formatUnsignedUsd(applyChangePct(EXAMPLE_AMOUNT, latest.annual_pct))}.`,
    },
    { text: isForecast ? `I can’t predict where it goes, but ${fact}.` : `${fact}.` },
    {
      cue: isForecast ? undefined : /target|control/,
      text: `It is ${position} the Federal Reserve’s ${FED_INFLATION_TARGET_PCT}% target.`,
    },
    {
      text:
        typeof billPct === 'number' &&
        `Three-month Treasury bills pay ${formatPct(billPct, 2)}, which ${billPct >= latest.annual_pct ? 'keeps up with inflation before tax' : 'does not keep up with inflation'}.`,
    },
  ];
  return {
    text: joinSentences(...stateFacts(question, facts, 'inflation')),
    figures: [],
    cards: [{ type: 'inflation_rate', readings: [...readings] }],
    sources: [
      createMarketSource('US Consumer Price Index', latest.date, status),
      ...(yields ? [createMarketSource('US Treasury yields', yields.date, status)] : []),
    ],
    followUps: [MARKET_QUESTIONS.rates, MARKET_QUESTIONS.inflationLesson],
  };
}

/** `gapPct` is the inflation rate less the Federal Reserve's target. */
function rateInflation(gapPct: number): string {
  if (gapPct > 2) return 'high';
  if (gapPct > 0.5) return 'a little high';
  return gapPct < -0.5 ? 'low' : 'about normal';
}
