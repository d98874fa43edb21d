import type { AnalysisInput } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { assessAllocation, describeUnclassified } from '@keelson/core/analysis/rules/allocation';
import type { Assessment } from '@keelson/core/analysis/rules/assessment';
import {
  assessSectors,
  describeSectorExposure,
  describeSectorWeight,
} from '@keelson/core/analysis/rules/sectors';
import { assessStressLoss } from '@keelson/core/analysis/rules/stressLoss';
import { assessVolatility } from '@keelson/core/analysis/rules/volatility';
import { calculateSectorExposures } from '@keelson/core/analysis/sectorExposure';
import type { FindingId } from '@keelson/core/api/analysis';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { SECTOR_ETF_SYMBOLS } from '@keelson/core/market/sectors';
import { sumDecimals } from '@keelson/core/math/decimal';
import type { AllocationClass } from '@keelson/core/planning/allocation';
import {
  formatApproximateUsd,
  formatExactPct,
  FUND_ROLE_PHRASES,
} from '@keelson/core/planning/labels';
import { STRESS_YEAR_SOURCE, STRESS_YEARS } from '@keelson/core/planning/stressYears';

import { type AnalysisAnswer, type AnalysisRequest, presentAssessment } from './analysisAnswer';
import { answerPosition, listMentionedHoldings } from './holdingAnswers';

const ASSET_CLASS_PATTERNS: [AllocationClass, RegExp][] = [
  ['international_stocks', /\b(international|foreign|overseas|non.?us)\b/i],
  ['bonds', /\b(bonds?|fixed income)\b/i],
  ['cash', /\bcash\b/i],
];

/** Applies `assess` to the holdings that the question names, or else to all of them. */
export function answerForMentionedHoldings(
  request: AnalysisRequest,
  id: FindingId,
  assess: (input: AnalysisInput) => Assessment,
): AnalysisAnswer {
  if (request.question.symbols.length === 0) return presentAssessment(id, assess(request.input));
  const [first, ...others] = listMentionedHoldings(request);
  return first
    ? presentAssessment(id, assess({ ...request.input, holdings: [first, ...others] }))
    : answerPosition(request);
}

export function answerSectors({ question, input }: AnalysisRequest): AnalysisAnswer {
  const answer = presentAssessment('sectors', assessSectors(input));
  const exposure = calculateSectorExposures(input.holdings).find(({ sector }) =>
    question.proxySymbols.includes(SECTOR_ETF_SYMBOLS[sector]),
  );
  if (!exposure) return answer;
  const verdict = exposure.isOverweight
    ? "So you are heavy in it, and companies in one sector tend to fall together. I'd add elsewhere first."
    : 'So you are not too heavy in it.';
  return {
    ...answer,
    text: `**${describeSectorWeight(exposure)}** ${describeSectorExposure(exposure)}\n\n${verdict}`,
  };
}

export function answerAllocation({ question, input }: AnalysisRequest): AnalysisAnswer {
  const assessment = assessAllocation(input);
  const { allocation, classValues } = input.currentAllocation;
  const [assetClass] =
    ASSET_CLASS_PATTERNS.find(([, pattern]) => pattern.test(question.text)) ?? [];
  if (!assetClass || !allocation) return presentAssessment('allocation', assessment);
  const share =
    allocation[assetClass] === 0
      ? 'None'
      : `${formatMetric(allocation[assetClass], 'pct')} (${formatMetric(classValues[assetClass], 'usd')})`;
  const target = formatMetric(input.targetAllocation[assetClass], 'pct');
  const headline = `${share} of your portfolio is in ${FUND_ROLE_PHRASES[assetClass]}, against a target of ${target}.`;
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

export function answerStressLoss(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const year = STRESS_YEARS.find((stressYear) => question.text.includes(String(stressYear)));
  const assessment = assessStressLoss(input, year);
  const answer = { ...presentAssessment('stress_loss', assessment), sources: [STRESS_YEAR_SOURCE] };
  const [rate] = question.rates;
  if (!rate) return answer;

  const holdings = listMentionedHoldings(request);
  if (question.symbols.length > 0 && holdings.length === 0) return answerPosition(request);
  const { classValues, unclassifiedSymbols } = input.currentAllocation;
  const isMarketDecline = holdings.length === 0;
  const subject = isMarketDecline ? 'stocks' : joinList(holdings.map(({ symbol }) => symbol));
  const exposure = isMarketDecline
    ? classValues.us_stocks.plus(classValues.international_stocks)
    : sumDecimals(holdings.map(({ value }) => value));
  const declinePct = Math.min(Math.abs(rate.valuePct), 100);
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
