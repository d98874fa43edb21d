import type { WeightedHolding } from '@keelson/core/analysis/analysisInput';
import { assessDrawdown } from '@keelson/core/analysis/rules/drawdown';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { calculateTotalReturnCloses } from '@keelson/core/market/priceHistory';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { findDrawdownPeriod } from '@keelson/core/risk/drawdownPeriod';
import {
  calculateDailyReturns,
  calculateMaxDrawdown,
  MIN_RETURN_COUNT,
} from '@keelson/core/risk/riskStatistics';

import type { Detail } from '../planning/wording/askedDetails';
import {
  type AnalysisAnswer,
  type AnalysisRequest,
  findSentence,
  presentAssessment,
} from './analysisAnswer';
import { listMentionedHoldings } from './holdingAnswers';

const PORTFOLIO_METHOD = 'That replays today’s holdings, not your own trades.';

/** The maximum drawdown of the holding that the question is about, or else of the portfolio. */
export async function answerDrawdown(request: AnalysisRequest): Promise<AnalysisAnswer> {
  const [holding] = listMentionedHoldings(request);
  return (holding && (await answerForHolding(request, holding))) ?? answerForPortfolio(request);
}

function answerForPortfolio({ input }: AnalysisRequest): AnalysisAnswer {
  const assessment = assessDrawdown(input);
  const answer = presentAssessment('drawdown', assessment);
  if (!input.returnWindow) return answer;
  const { dates, portfolioReturns, benchmarkReturns } = input.returnWindow;
  const isMilderThanMarket =
    calculateMaxDrawdown(portfolioReturns) >= calculateMaxDrawdown(benchmarkReturns);
  return {
    ...answer,
    verdict: `**${isMilderThanMarket ? 'That is milder than the market’s.' : 'That is deeper than the market’s.'}** ${findSentence(assessment, /S&P/)} ${assessment.action.text}`,
    details: [
      ...listPeriodDetails('Your mix', dates, portfolioReturns, PORTFOLIO_METHOD),
      [/\b(?:dollars|money|balance)\b/i, findSentence(assessment, /value/)],
      [/\b(?:market|index|s&p)\b/i, findSentence(assessment, /S&P/), assessment.headline],
    ],
  };
}

/** Uses the whole price history, like a verdict on the security. Null when that is too short. */
async function answerForHolding(
  { question, context }: AnalysisRequest,
  { symbol, value }: WeightedHolding,
): Promise<AnalysisAnswer | null> {
  const history = (await context.market.getHistories([symbol])).get(symbol);
  const dailyReturns = calculateDailyReturns(history ? calculateTotalReturnCloses(history) : []);
  if (!history || dailyReturns.length < MIN_RETURN_COUNT) return null;
  const declinePct = -100 * calculateMaxDrawdown(dailyReturns);
  const loss = calculatePercentageOf(declinePct, Number(value));
  const [askedRate] = question.rates;
  const headline = joinSentences(
    askedRate &&
      (declinePct >= Math.abs(askedRate.valuePct) ? 'Yes.' : 'Not in the prices I have.'),
    `${symbol}’s worst fall since ${formatDate(history.dates, 0)} was ${formatPct(declinePct)}.`,
  );
  return {
    text: `**${headline}** On what you hold today, that is about ${formatApproximateUsd(loss)} from top to bottom. Earlier falls may have been deeper, so plan for worse.`,
    details: listPeriodDetails(symbol, history.dates, dailyReturns),
    card: {
      title: `${symbol}’s worst fall`,
      metrics: [
        { label: 'Worst fall', value: -declinePct, format: 'signed_pct', term: 'Maximum drawdown' },
        { label: 'On today’s value', value: -loss, format: 'signed_usd' },
      ],
      chart: null,
    },
  };
}

/** `dates` has one more entry than `dailyReturns`. */
function listPeriodDetails(
  subject: string,
  dates: readonly string[],
  dailyReturns: number[],
  method?: string,
): Detail[] {
  const { peakIndex, troughIndex, recoveryIndex } = findDrawdownPeriod(dailyReturns);
  const recovery =
    recoveryIndex === null
      ? `${subject} has not regained that high yet.`
      : `${subject} was back at its high by ${formatDate(dates, recoveryIndex)}.`;
  const period = `The fall ran from ${formatDate(dates, peakIndex)} to ${formatDate(dates, troughIndex)}.`;
  return [
    [/\b(?:recover\w*|back|over(?! \d)|underwater)\b/i, recovery, method],
    [/\b(?:when|dates?|how long|month|period|weeks)\b/i, period, method],
  ];
}

function formatDate(dates: readonly string[], index: number): string {
  return formatCalendarDate(dates[index] ?? '', 'monthDayYear');
}
