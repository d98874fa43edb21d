import type { AnalysisInput } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { assessAllocation, describeUnclassified } from '@keelson/core/analysis/rules/allocation';
import {
  type Assessment,
  describeWindowGaps,
  MAX_BAR_COUNT,
} from '@keelson/core/analysis/rules/assessment';
import {
  assessSectors,
  describeSectorExposure,
  describeSectorWeight,
} from '@keelson/core/analysis/rules/sectors';
import { assessStressLoss } from '@keelson/core/analysis/rules/stressLoss';
import { assessVolatility } from '@keelson/core/analysis/rules/volatility';
import {
  calculateSectorExposures,
  type SectorExposure,
} from '@keelson/core/analysis/sectorExposure';
import type { FindingId } from '@keelson/core/api/analysis';
import { formatApproximateUsd, formatExactPct } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { SECTOR_ETF_SYMBOLS, SECTOR_LABELS } from '@keelson/core/market/sectors';
import { sumDecimals } from '@keelson/core/math/decimal';
import { FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { STRESS_YEAR_SOURCE, STRESS_YEARS } from '@keelson/core/planning/stressYears';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';
import { calculateVolatility } from '@keelson/core/risk/riskStatistics';
import { orderBy } from 'es-toolkit';

import { findNamedAssetClass } from '../planning/mentions/assetClassMentions';
import {
  type AnalysisAnswer,
  type AnalysisRequest,
  asksForJudgment,
  presentAssessment,
} from './analysisAnswer';
import { answerPosition, listMentionedHoldings } from './holdingAnswers';

const DETAIL_KEYWORD_PATTERN = /\b(?:most|yield|month)/;
const DEFAULT_DECLINE_PCT = 50;
const MAX_NAMED_COUNT = 4;
const GAP_PATTERN = /\b(?:missing|lack\w*|light|underweight)\b/i;
const LOWEST_VOLATILITY_PATTERN = /\b(?:safest|steadiest|calmest|least|most stable)\b/i;

/** Applies `assess` to the holdings that the question names, or else to all of them. */
const WORDED_DECLINES: [pattern: RegExp, declinePct: number][] = [
  [/\b(?:zero|bankrupt|bust)\b/i, 100],
  [/\bhal(?:f|ve[sd])\b/i, 50],
  [/\ba third\b/i, 33],
];

export function answerForMentionedHoldings(
  request: AnalysisRequest,
  id: FindingId,
  assess: (input: AnalysisInput) => Assessment,
): AnalysisAnswer {
  const { symbols, text } = request.question;
  if (symbols.length === 0)
    return presentAssessment(id, promoteAskedDetail(assess(request.input), text));
  const [first, ...others] = listMentionedHoldings(request);
  return first
    ? presentAssessment(id, assess({ ...request.input, holdings: [first, ...others] }))
    : answerPosition(request);
}

/** "Which pays the most?" is answered by the sentence of the explanation that shares its keyword. */
function promoteAskedDetail(assessment: Assessment, questionText: string): Assessment {
  const keyword = DETAIL_KEYWORD_PATTERN.exec(questionText.toLowerCase())?.[0];
  const sentences = assessment.explanation.split(/(?<=\.) /);
  const detail = keyword && sentences.find((sentence) => sentence.includes(keyword));
  if (!detail) return assessment;
  return {
    ...assessment,
    headline: `${assessment.headline} ${detail}`,
    explanation: joinSentences(...sentences.filter((sentence) => sentence !== detail)),
  };
}

export function answerSectors(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const assessment = assessSectors(input);
  const answer = presentAssessment('sectors', assessment);
  const exposure = findMentionedSector(request);
  if (!exposure) {
    return GAP_PATTERN.test(question.text)
      ? { ...answer, text: `**${describeSectorGaps(input)}** ${assessment.headline}` }
      : answer;
  }
  const verdict = exposure.isOverweight
    ? "You are heavy in this sector, and its companies tend to fall together. I'd add elsewhere first."
    : 'You are not too heavy in this sector.';
  const [weight, detail] = [describeSectorWeight(exposure), describeSectorExposure(exposure)];
  return {
    ...answer,
    text: asksForJudgment(question)
      ? `**${verdict}** ${weight} ${detail}`
      : `**${weight}** ${detail}\n\n${verdict}`,
  };
}

export function answerAllocation({ question, input }: AnalysisRequest): AnalysisAnswer {
  const assessment = assessAllocation(input);
  const { allocation, classValues } = input.currentAllocation;
  const assetClass = findNamedAssetClass(question.text);
  if (!assetClass || !allocation) return presentAssessment('allocation', assessment);
  const share =
    allocation[assetClass] === 0
      ? 'None'
      : `${formatMetric(allocation[assetClass], 'pct')} (${formatMetric(classValues[assetClass], 'usd')})`;
  const target = formatMetric(input.targetAllocation[assetClass], 'pct');
  const driftPct = allocation[assetClass] - input.targetAllocation[assetClass];
  const direction = driftPct < 0 ? 'below' : 'above';
  const relation = Math.abs(driftPct) < DRIFT_THRESHOLD_PCT ? 'close to' : direction;
  const headline = `${share} of your portfolio is in ${FUND_ROLE_PHRASES[assetClass]}, ${relation} your target of ${target}.`;
  return {
    ...presentAssessment('allocation', assessment),
    text: `**${headline}** ${assessment.explanation}`,
  };
}

/** A question that names a metric, such as beta, gets that figure as its first sentence. */
export function answerVolatility({ question, input }: AnalysisRequest): AnalysisAnswer {
  const assessment = assessVolatility(input);
  const metric = assessment.metrics.find(({ label }) =>
    question.text.toLowerCase().includes(label.toLowerCase()),
  );
  if (!metric) return presentAssessment('volatility', assessment);
  return presentAssessment('volatility', {
    ...assessment,
    headline: `Your portfolio's ${metric.label.toLowerCase()} is ${formatMetric(metric.value, metric.format)}.`,
    action: { ...assessment.action, text: `${assessment.headline} ${assessment.action.text}` },
  });
}

/** Ranks the holdings by volatility. */
export function answerRiskiestHolding(request: AnalysisRequest): AnalysisAnswer {
  const { returnWindow } = request.input;
  const asksForLowestVolatility = LOWEST_VOLATILITY_PATTERN.test(request.question.text);
  const rows = orderBy(
    (returnWindow?.components ?? []).map(({ symbol, dailyReturns }) => ({
      label: symbol,
      symbol,
      value: 100 * calculateVolatility(dailyReturns),
    })),
    ['value'],
    [asksForLowestVolatility ? 'asc' : 'desc'],
  );
  const [first, second] = rows;
  if (!returnWindow || !first) return answerVolatility(request);
  const benchmarkPct = 100 * calculateVolatility(returnWindow.benchmarkReturns);
  return {
    text: joinSentences(
      `**${first.symbol} swings the ${asksForLowestVolatility ? 'least' : 'most'} of your holdings.**`,
      `Going by ${returnWindow.label}, an ordinary year can move it ${formatMetric(first.value, 'pct')} either way, against ${formatMetric(benchmarkPct, 'pct')} for the S&P 500.`,
      second && `Next is ${second.symbol}, at ${formatMetric(second.value, 'pct')}.`,
      describeWindowGaps(returnWindow),
    ),
    card: {
      title: 'Volatility by holding',
      metrics: [],
      chart: { kind: 'bars', format: 'pct', rows: rows.slice(0, MAX_BAR_COUNT) },
    },
  };
}

export function answerStressLoss(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const year = STRESS_YEARS.find((stressYear) => question.text.includes(String(stressYear)));
  const assessment = assessStressLoss(input, year);
  const answer = { ...presentAssessment('stress_loss', assessment), sources: [STRESS_YEAR_SOURCE] };
  const typedDeclinePct =
    question.rates[0]?.valuePct ??
    WORDED_DECLINES.find(([pattern]) => pattern.test(question.text))?.[1];
  const sector = findMentionedSector(request)?.sector;
  const holdings = sector
    ? input.holdings.filter(({ group }) => group === sector)
    : listMentionedHoldings(request);
  if (typedDeclinePct === undefined && holdings.length === 0) return answer;
  if (question.symbols.length > 0 && holdings.length === 0) return answerPosition(request);
  const { classValues, unclassifiedSymbols } = input.currentAllocation;
  const isMarketDecline = holdings.length === 0;
  const subject = isMarketDecline ? 'stocks' : describeHoldings(holdings);
  const exposure = isMarketDecline
    ? classValues.us_stocks.plus(classValues.international_stocks)
    : sumDecimals(holdings.map(({ value }) => value));
  const declinePct = Math.min(Math.abs(typedDeclinePct ?? DEFAULT_DECLINE_PCT), 100);
  const loss = exposure.times(declinePct).div(100);
  const lossPct = formatMetric(loss.times(100).div(input.investor.portfolio.total_value), 'pct');
  const explanation = joinSentences(
    `That is ${lossPct} of your portfolio, since you have ${formatMetric(exposure, 'usd')} in ${subject}. It assumes that the rest holds steady.`,
    isMarketDecline && describeUnclassified(unclassifiedSymbols),
  );
  return {
    ...answer,
    text: `**If ${subject} fell ${formatExactPct(declinePct)}, you would lose about ${formatApproximateUsd(loss)}.** ${explanation}\n\n${assessment.headline}`,
  };
}

function findMentionedSector({ question, input }: AnalysisRequest): SectorExposure | undefined {
  return calculateSectorExposures(input.holdings).find(({ sector }) =>
    question.proxySymbols.includes(SECTOR_ETF_SYMBOLS[sector]),
  );
}

function describeSectorGaps({ holdings }: AnalysisInput): string {
  const labels = calculateSectorExposures(holdings)
    .filter(({ sector }) => !holdings.some(({ group }) => group === sector))
    .slice(0, MAX_NAMED_COUNT)
    .map(({ sector }) => SECTOR_LABELS[sector].toLowerCase());
  return labels.length === 0
    ? 'You hold something in every sector.'
    : `You hold nothing directly in sectors such as ${joinList(labels, 'or')}, but one broad fund covers them all.`;
}

function describeHoldings(holdings: readonly { symbol: string }[]): string {
  return holdings.length > MAX_NAMED_COUNT
    ? `those ${holdings.length} holdings`
    : joinList(holdings.map(({ symbol }) => symbol));
}
