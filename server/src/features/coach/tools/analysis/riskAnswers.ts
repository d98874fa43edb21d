import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { describeWindowGaps, MAX_BAR_COUNT } from '@keelson/core/analysis/rules/assessment';
import { assessCorrelation } from '@keelson/core/analysis/rules/correlation';
import { assessVolatility } from '@keelson/core/analysis/rules/volatility';
import { joinSentences } from '@keelson/core/formatting/text';
import { calculateVolatility } from '@keelson/core/risk/riskStatistics';
import { orderBy } from 'es-toolkit';

import {
  type AnalysisAnswer,
  type AnalysisRequest,
  presentAssessment,
  RUNNER_UP_PATTERN,
} from './analysisAnswer';

const LOWEST_VOLATILITY_PATTERN =
  /\b(?:safest|steadiest|calmest|tamest|least(?! (?:stable|safe|dependable))|most stable)\b/i;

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
    details: [
      [
        RUNNER_UP_PATTERN,
        second &&
          `${second.symbol} is next: an ordinary year can move it ${formatMetric(second.value, 'pct')} either way.`,
      ],
      [
        /\b(?:why|measure)\b/i,
        'I rank them by how far their daily prices swing.',
        'That shows how rough the ride is, not how good the business is.',
      ],
    ],
    card: {
      title: 'Volatility by holding',
      metrics: [],
      chart: { kind: 'bars', format: 'pct', rows: rows.slice(0, MAX_BAR_COUNT) },
    },
  };
}

export function answerCorrelation({ input, question }: AnalysisRequest): AnalysisAnswer {
  const assessment = assessCorrelation(input, question.symbols);
  const average = assessment.metrics.find(({ label }) => label === 'Average');
  const answer = presentAssessment('correlation', assessment);
  if (!average || question.symbols.length > 1 || input.holdings.length < 3) return answer;
  const verdict =
    assessment.status === 'review'
      ? 'Your holdings mostly move together.'
      : 'Your holdings don’t all move together.';
  return {
    ...answer,
    text: `**${verdict}** Their average correlation is ${formatMetric(average.value, 'ratio')}, where 1 is in step and 0 is unrelated.`,
    details: [
      [
        /\b(?:which|pair|most|least|lowest|highest|odd one|opposite)\b/i,
        assessment.headline,
        assessment.explanation,
      ],
    ],
  };
}
