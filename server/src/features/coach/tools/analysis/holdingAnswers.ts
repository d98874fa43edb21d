import { sumWeights, type WeightedHolding } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { MAX_BAR_COUNT } from '@keelson/core/analysis/rules/assessment';
import { assessConcentration, createWeightChart } from '@keelson/core/analysis/rules/concentration';
import { formatPct, formatQuantity, formatUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { hasSizeLimit } from '@keelson/core/planning/positionLimits';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';
import { describeRiskBand } from '@keelson/core/profile/labels';
import { sumBy, union } from 'es-toolkit';

import { continuesTopic } from '../planning/planningContext';
import { type Detail, leadWithAskedFact } from '../planning/wording/askedDetails';
import {
  type AnalysisAnswer,
  type AnalysisRequest,
  presentAssessment,
  RUNNER_UP_PATTERN,
} from './analysisAnswer';

/** "My top two" and so on, from a group of two upward. */
const GROUP_SIZES = ['two|2', 'three|3', 'four|4', 'five|5'].map(
  (count) => new RegExp(`\\btop (?:${count})\\b|\\b(?:${count}) (?:largest|biggest)`, 'i'),
);

export function listMentionedHoldings({ question, input }: AnalysisRequest): WeightedHolding[] {
  return input.holdings.filter(({ symbol }) => question.symbols.includes(symbol));
}

export function answerConcentration(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const groupSize = GROUP_SIZES.findIndex((pattern) => pattern.test(question.text)) + 2;
  if (groupSize > 1) return answerForHoldings(request, input.holdings.slice(0, groupSize));
  if (RUNNER_UP_PATTERN.test(question.text) && input.holdings.length > 1)
    return answerForHoldings(request, input.holdings.slice(1, 2));
  if (question.symbols.length > 0) return answerPosition(request);
  const assessment = assessConcentration(input);
  const sizeRank = /\b(smallest|biggest|largest|top|most of)\b/i
    .exec(question.text)?.[0]
    .toLowerCase();
  if (!sizeRank) return presentAssessment('concentration', assessment);

  const holding = (sizeRank === 'smallest' && input.holdings.at(-1)) || input.holdings[0];
  return {
    text: joinSentences(
      `**${holding.symbol} is your ${sizeRank === 'smallest' ? 'smallest' : 'largest'} holding, at ${formatMetric(holding.weight_pct, 'pct')} of your money.**`,
      describePosition(holding),
      describeSizeLimitStatus(request, holding),
    ),
    card: createPositionCard(request, [holding]),
  };
}

export function answerPosition(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  if (question.symbols.length === 0) return answerConcentration(request);
  const holdings = listMentionedHoldings(request);
  const absentSymbols = question.symbols.filter(
    (symbol) => !input.investor.portfolio.holdings.some((holding) => holding.symbol === symbol),
  );
  const absence =
    absentSymbols.length > 0 && `You don't hold ${joinList(absentSymbols, 'or')} directly.`;
  const [holding] = holdings;
  const card = createPositionCard(request, holdings);
  if (!holding) {
    const hasBroadFund = input.holdings.some(({ group }) => group === 'broad_funds');
    const headline = absence || `I have no price for ${joinList(question.symbols)} yet.`;
    return {
      text: joinSentences(
        `**${headline}**`,
        absence && hasBroadFund && 'Your broad funds may own a little of it for you.',
      ),
      card,
    };
  }
  if (holdings.length === 1) {
    const facts = listPositionFacts(holding);
    const isDescribed = continuesTopic(question) || question.previous?.topic === 'concentration';
    return {
      text: joinSentences(
        leadWithAskedFact(question.text, facts),
        describeSizeLimitStatus(request, holding),
        absence,
      ),
      verdict:
        holding.group === 'broad_funds'
          ? `**Its size alone is not a problem, because ${holding.symbol} spreads your money widely.** Your overall mix matters more.`
          : `**${describeSizeLimitStatus(request, holding)}**`,
      details: [describeCost(holding), ...(isDescribed ? facts : [])],
      card,
    };
  }
  const weight = formatMetric(sumWeights(holdings), 'pct');
  return {
    text: joinSentences(
      `**${joinList(holdings.map(({ symbol }) => symbol))} together are ${weight} of your money.**`,
      `That is ${joinList(holdings.map(({ symbol, value }) => `${formatUsd(value, 0)} of ${symbol}`))}.`,
      absence,
    ),
    card,
  };
}

function answerForHoldings(request: AnalysisRequest, holdings: WeightedHolding[]): AnalysisAnswer {
  const symbols = holdings.map(({ symbol }) => symbol);
  return answerPosition({ ...request, question: { ...request.question, symbols } });
}

function listPositionFacts(holding: WeightedHolding): [RegExp, string][] {
  return [
    [
      /%|\b(?:percent\w*|weight|too (?:much|big))\b/i,
      `${holding.symbol} is ${formatMetric(holding.weight_pct, 'pct')} of your money.`,
    ],
    [
      /\b(?:up|down|gain\w*|los[st]|losing|made|profit|pa(?:y|id)|cost|doing|return|tax\w*)\b/i,
      describeGain(holding),
    ],
    [/\b(?:shares?|worth|value|how (?:much|many))\b/i, describeShares(holding)],
  ];
}

function describeCost(holding: WeightedHolding): Detail {
  const { symbol, value, gain, gain_pct } = holding;
  return [
    /\bdid i (?:pay|spend|put in)\b|\bcost me\b/i,
    gain_pct !== null &&
      `You paid ${formatUsd(Number(value) - Number(gain), 0)} for your ${symbol}.`,
    describeGain(holding),
  ];
}

function describePosition(holding: WeightedHolding): string {
  return `${describeShares(holding)} ${describeGain(holding)}`;
}

function describeShares({ symbol, quantity, value }: WeightedHolding): string {
  const shares =
    quantity === '1'
      ? `one ${symbol} share is`
      : `${formatQuantity(quantity)} ${symbol} shares are`;
  return `Your ${shares} worth ${formatUsd(value)}.`;
}

function describeGain({ symbol, avg_cost, currency, gain, gain_pct }: WeightedHolding): string {
  if (gain_pct === null) return `I don't know what ${symbol} cost you in dollars.`;
  const cost = currency === 'USD' ? `an average cost of ${formatUsd(avg_cost)}` : 'what you paid';
  const change = `${gain_pct < 0 ? 'down' : 'up'} ${formatMetric(Math.abs(Number(gain)), 'usd')} (${formatPct(Math.abs(gain_pct))})`;
  return `You are ${change} on ${symbol}, from ${cost}.`;
}

function describeSizeLimitStatus({ input }: AnalysisRequest, holding: WeightedHolding): string {
  const { risk_band } = input.investor.profile;
  const limitPct = SINGLE_STOCK_LIMIT_PCT[risk_band];
  const limit = `${limitPct}% limit for ${describeRiskBand(risk_band)}`;
  if (!hasSizeLimit(holding)) return `It is a fund, so the ${limit} doesn't apply.`;
  return holding.weight_pct > limitPct
    ? `Its weight is over the ${limit}, so I'd put new money elsewhere.`
    : `Its weight is within the ${limit}.`;
}

function createPositionCard(
  { input }: AnalysisRequest,
  holdings: WeightedHolding[],
): AnalysisAnswer['card'] {
  const chartHoldings = union(holdings, input.holdings.slice(0, MAX_BAR_COUNT))
    .slice(0, MAX_BAR_COUNT)
    .sort((first, second) => second.weight_pct - first.weight_pct);
  const chart = createWeightChart(input, chartHoldings);
  if (holdings.length === 0) return { title: 'Your holdings', metrics: [], chart };
  return {
    title: `${joinList(holdings.map(({ symbol }) => symbol))} in your portfolio`,
    metrics: [
      { label: 'Value', value: sumBy(holdings, ({ value }) => Number(value)), format: 'usd' },
      { label: 'Weight', value: sumWeights(holdings), format: 'pct', term: 'Weight' },
    ],
    chart,
  };
}
