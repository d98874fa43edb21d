import type { AnalysisInput } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import type { Assessment } from '@keelson/core/analysis/rules/assessment';
import { assessDividends } from '@keelson/core/analysis/rules/dividends';
import { assessFees } from '@keelson/core/analysis/rules/fees';
import { joinList } from '@keelson/core/formatting/text';
import { sumTrailingDividends } from '@keelson/core/market/dividends';
import { partition } from 'es-toolkit';

import {
  type AnalysisAnswer,
  type AnalysisRequest,
  describeSymbols,
  findSentence,
  presentAssessment,
} from './analysisAnswer';
import { answerPosition, listMentionedHoldings } from './holdingAnswers';

export function answerDividends(request: AnalysisRequest): AnalysisAnswer {
  const assessment = assessMentionedHoldings(request, assessDividends);
  if (!assessment) return answerPosition(request);
  const { holdings, dividends, currentDate } = request.input;
  const [payers, nonPayers] = partition(
    holdings.map(({ symbol }) => symbol).filter((symbol) => dividends.has(symbol)),
    (symbol) => sumTrailingDividends(dividends.get(symbol) ?? [], currentDate).gt(0),
  );
  return {
    ...presentAssessment('dividends', assessment),
    details: [
      [/\b(?:most|top|biggest|highest|generous)\b/i, findSentence(assessment, /pays the most/)],
      [
        /\b(?:month\w*|yield|percent)\b/i,
        request.question.previous && findSentence(assessment, /a month/),
      ],
      [
        /\b(?:nothing|zero|don.?t)\b/i,
        nonPayers.length > 0
          ? `${describeSymbols(nonPayers)} paid nothing in the past year.`
          : 'Every one of your holdings pays something.',
      ],
      [/\bwhich\b/i, payers.length > 0 && `You get dividends from ${describeSymbols(payers)}.`],
    ],
  };
}

export function answerFees(request: AnalysisRequest): AnalysisAnswer {
  const assessment = assessMentionedHoldings(request, assessFees);
  if (!assessment) return answerPosition(request);
  const rows = assessment.chart?.kind === 'bars' ? assessment.chart.rows : [];
  const averageFee = assessment.metrics.find(({ label }) => label === 'Average fee');
  const fees = rows.map(({ label, value }) => `${label} ${formatMetric(value, 'precise_pct')}`);
  return {
    ...presentAssessment('fees', assessment),
    details: [
      [
        /\b(?:average|ratio)\b/i,
        averageFee &&
          `Your average fee is ${formatMetric(averageFee.value, averageFee.format)} a year.`,
      ],
      [
        /\b(?:most|highest|priciest|worst|biggest)\b/i,
        findSentence(assessment, /charges the most/),
      ],
      [
        /\b(?:which|each|per fund|broken down|cheapest|lowest|highest|most|priciest|worst|percent)\b/i,
        fees.length > 0 && `Highest first, the yearly fees are ${joinList(fees)}.`,
      ],
    ],
  };
}

/** Applies `assess` to the holdings that the question names, or else to all; null if none is held. */
function assessMentionedHoldings(
  request: AnalysisRequest,
  assess: (input: AnalysisInput) => Assessment,
): Assessment | null {
  if (request.question.symbols.length === 0) return assess(request.input);
  const [first, ...others] = listMentionedHoldings(request);
  return first ? assess({ ...request.input, holdings: [first, ...others] }) : null;
}
