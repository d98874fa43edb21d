import { listFindings } from '@keelson/core/analysis/findings';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { assessAllocation } from '@keelson/core/analysis/rules/allocation';
import { MAX_BAR_COUNT } from '@keelson/core/analysis/rules/assessment';
import { assessConcentration } from '@keelson/core/analysis/rules/concentration';
import { assessOverlap } from '@keelson/core/analysis/rules/overlap';
import { assessSectors } from '@keelson/core/analysis/rules/sectors';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinList, joinSentences } from '@keelson/core/formatting/text';
import { listDatedGoals, listUndatedGoals } from '@keelson/core/planning/goals';
import { describeAllocation, describeDatedGoal } from '@keelson/core/planning/labels';
import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';
import { describeInvestor, describeRiskBand, GOAL_PHRASES } from '@keelson/core/profile/labels';
import { sumBy } from 'es-toolkit';

import { continuesTopic } from '../planning/planningContext';
import { joinParagraphs } from '../planning/wording/composeSuggestion';
import type { AnalysisAnswer, AnalysisRequest } from './analysisAnswer';
import { describeDayChange, describeTotalGain } from './performanceAnswers';

const MAX_NAMED_HOLDING_COUNT = 3;
const MAX_LISTED_FINDING_COUNT = 3;
/** Oversized holdings of this combined weight make a portfolio concentrated. */
const CONCENTRATED_WEIGHT_PCT = 25;

export function answerOverview(request: AnalysisRequest): AnalysisAnswer {
  const { investor } = request.input;
  const findings = listFindings(request.input, null);
  const reviewFindings = findings.filter(({ status }) => status === 'review');
  const goodFindings = findings.filter(
    ({ status, id }) => status === 'good' && id !== 'correlation',
  );
  const unlistedFindings = reviewFindings.slice(MAX_LISTED_FINDING_COUNT);
  const [firstFinding] = reviewFindings;
  const verdict =
    reviewFindings.length === 0
      ? `Your portfolio is in good shape for ${describeInvestor(investor.profile)}.`
      : `I found ${formatCountWithNoun(reviewFindings.length, 'thing')} to review for ${describeInvestor(investor.profile)}.`;
  const size = `You have ${formatUsd(investor.portfolio.total_value, 0)} in ${formatCountWithNoun(request.input.holdings.length, 'holding')}.`;
  return {
    text: joinParagraphs(
      [`**${verdict}**`, size],
      [formatFindingList(reviewFindings.slice(0, MAX_LISTED_FINDING_COUNT))],
      [firstFinding?.action.text, 'The [check-up](/portfolio-analysis) has the full picture.'],
    ),
    details: request.question.previous
      ? [
          [
            /\b(?:good about|right|well|green|strengths?)\b/i,
            goodFindings.length > 0 && 'Here is what is in good shape.',
            `\n\n${formatFindingList(goodFindings)}`,
          ],
          [
            /\b(?:worst|most|biggest|top|bad|serious)\b/i,
            firstFinding && `The one that matters most: ${firstFinding.headline}`,
            firstFinding?.explanation,
          ],
          [
            /\b(?:else|other|another|more|rest|all|go on|keep going)\b/i,
            continuesTopic(request.question) &&
              (unlistedFindings.length > 0 ? 'Here is the rest.' : 'That is everything I found.'),
            unlistedFindings.length > 0 && `\n\n${formatFindingList(unlistedFindings)}`,
          ],
        ]
      : [],
    card: createValueCard(request),
  };
}

function formatFindingList(findings: readonly { headline: string }[]): string {
  return findings.map(({ headline }) => `- ${headline}`).join('\n');
}

export function answerDiversification(request: AnalysisRequest): AnalysisAnswer {
  const { input } = request;
  const concentration = assessConcentration(input);
  const allocation = assessAllocation(input);
  const [otherWeakness] = [assessSectors(input), assessOverlap(input), allocation].filter(
    ({ status }) => status === 'review',
  );
  const oversizedHoldings = listOversizedHoldings(input.investor);
  const { risk_band } = input.investor.profile;
  const limit = `${SINGLE_STOCK_LIMIT_PCT[risk_band]}% limit for ${describeRiskBand(risk_band)}`;
  const oversizedPct = sumBy(oversizedHoldings, ({ weight_pct }) => weight_pct ?? 0);
  const verdict =
    allocation.status === 'unknown' && oversizedPct === 0
      ? "I can't see inside your funds, so I can't tell."
      : getDiversificationVerdict(oversizedPct, otherWeakness !== undefined);
  const [largest, ...others] = oversizedHoldings;
  const summary = joinSentences(
    `**${verdict}**`,
    describeLargestHoldings(request),
    largest
      ? `${largest.symbol} ${others.length > 0 ? `and ${formatCountWithNoun(others.length, 'other')} are` : 'is'} over the ${limit}.`
      : `No single stock is over the ${limit}.`,
    otherWeakness?.headline,
  );
  const advice = (largest ? concentration : otherWeakness)?.action.text ?? '';
  return {
    text: `${summary}\n\n${advice}`.trim(),
    details: [
      [
        /\b(?:missing|gaps?|better|improve)\b/i,
        allocation.status === 'review' && allocation.headline,
        allocation.action.text,
      ],
      [/\b(?:why|effective|how many|but)\b/i, concentration.headline, concentration.explanation],
    ],
    card: {
      title: 'How your money is spread',
      metrics: concentration.metrics,
      chart: concentration.chart,
    },
  };
}

export function answerTotalValue(request: AnalysisRequest): AnalysisAnswer {
  const total = formatUsd(request.input.investor.portfolio.total_value);
  return {
    text: joinSentences(
      `**Your portfolio is worth ${total}.**`,
      describeDayChange(request),
      describeTotalGain(request),
    ),
    details: [
      [
        /\b(?:includ\w+|savings|outside)\b/i,
        'That is only the holdings that you have added here.',
        'Ask for your net worth to count savings, other accounts and debts.',
      ],
    ],
    card: createValueCard(request),
  };
}

export function answerRiskProfile({
  investor,
  targetAllocation,
}: Pick<AnalysisRequest['input'], 'investor' | 'targetAllocation'>): AnalysisAnswer {
  const { profile } = investor;
  return {
    text: joinSentences(
      `**You are ${describeInvestor(profile)}.**`,
      `Your five answers scored ${profile.risk_score} out of 25.`,
      `With ${joinList(listDatedGoals(investor).slice(0, 2).map(describeDatedGoal))}, that points to ${describeAllocation(targetAllocation)}, with at most ${SINGLE_STOCK_LIMIT_PCT[profile.risk_band]}% in one stock.`,
      'You can change your answers in [Settings](/settings).',
    ),
    details: [
      [/\b(?:scored?|out of)\b/i, `Your five answers scored ${profile.risk_score} out of 25.`],
      [
        /\b(?:goals?|horizon|time frame|years|how long|date)\b/i,
        `You are saving for ${joinList([...listDatedGoals(investor).map(describeDatedGoal), ...listUndatedGoals(investor).map((goal) => GOAL_PHRASES[goal])])}.`,
      ],
    ],
    card: {
      title: 'The mix that fits you',
      metrics: [],
      chart: { kind: 'allocation', current: null, target: targetAllocation },
    },
  };
}

function getDiversificationVerdict(oversizedPct: number, hasOtherWeakness: boolean): string {
  if (oversizedPct >= CONCENTRATED_WEIGHT_PCT) return 'You are not very diversified yet.';
  return oversizedPct > 0 || hasOtherWeakness
    ? 'You are fairly well diversified.'
    : 'You are well diversified.';
}

function describeLargestHoldings({ input: { holdings } }: AnalysisRequest): string {
  if (holdings.length === 1) return `All of it is in ${holdings[0].symbol}.`;
  const weights = holdings
    .slice(0, MAX_NAMED_HOLDING_COUNT)
    .map(({ symbol, weight_pct }) => `${symbol} (${formatMetric(weight_pct, 'pct')})`);
  return `${holdings.length > weights.length ? 'Your largest holdings are' : 'You hold'} ${joinList(weights)}.`;
}

export function createValueCard({
  input: { investor, holdings },
}: AnalysisRequest): AnalysisAnswer['card'] {
  return {
    title: 'Your holdings',
    metrics: [
      { label: 'Total value', value: Number(investor.portfolio.total_value), format: 'usd' },
      { label: 'Overall gain', value: investor.portfolio.total_gain_pct, format: 'signed_pct' },
    ],
    chart: {
      kind: 'bars',
      format: 'usd',
      rows: holdings
        .slice(0, MAX_BAR_COUNT)
        .map(({ symbol, value }) => ({ label: symbol, symbol, value: Number(value) })),
    },
  };
}
