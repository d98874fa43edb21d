import { sumWeights, type WeightedHolding } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { describeUnknownCosts } from '@keelson/core/analysis/rules/performers';
import { formatCountWithNoun, joinList, joinSentences } from '@keelson/core/formatting/text';
import { sumDecimals } from '@keelson/core/math/decimal';
import { describeSaleGain } from '@keelson/core/planning/planSteps';
import { partition } from 'es-toolkit';

import { continuesTopic } from '../planning/planningContext';
import { type AnalysisAnswer, type AnalysisRequest, describeSymbols } from './analysisAnswer';
import { describeTotalGain } from './performanceAnswers';
import { createValueCard } from './summaryAnswers';

const MAX_LISTED_HOLDING_COUNT = 12;

/** Answers "what do I own?", "how many stocks do I have?" and "my top 3 holdings". */
export function answerHoldings(request: AnalysisRequest): AnalysisAnswer {
  const { holdings, investor } = request.input;
  const typedCount = Number(/\btop ([1-9]\d*)/i.exec(request.question.text)?.[1] ?? Infinity);
  const listedHoldings = holdings.slice(0, Math.min(typedCount, MAX_LISTED_HOLDING_COUNT));
  const weights = listedHoldings.map(
    ({ symbol, weight_pct }) => `${symbol} (${formatMetric(weight_pct, 'pct')})`,
  );
  const list = `${listedHoldings.length < holdings.length ? 'The largest are' : 'By size:'} ${joinList(weights)}.`;

  const [stocks, funds] = partition(holdings, ({ asset_type }) => asset_type === 'stock');
  const groups = [describeGroup(stocks, 'stock'), describeGroup(funds, 'fund')].filter(Boolean);
  const summary = `Your ${formatMetric(Number(investor.portfolio.total_value), 'usd')} is in ${joinList(groups)}.`;
  return {
    text: Number.isFinite(typedCount) ? `**${list}** ${summary}` : `**${summary}** ${list}`,
    details:
      continuesTopic(request.question) ||
      /^(?:which|what) (?:funds|etfs)/i.test(request.question.text)
        ? [
            [/\b(?:funds?|etfs?)\b/i, describeMembers(funds, 'funds')],
            [/\b(?:stocks?|companies)\b/i, describeMembers(stocks, 'single stocks')],
            [/\b(?:name|list|which|size|biggest)\b/i, list],
          ]
        : [],
    card: createValueCard(request),
  };
}

/** Answers "how much have I put in?" and "what tax would I owe if I sold everything?". */
export function answerCostBasis(request: AnalysisRequest): AnalysisAnswer {
  const { holdings } = request.input;
  const card = createValueCard(request);
  const costedHoldings = holdings.filter(({ gain }) => gain !== null);
  if (costedHoldings.length === 0) {
    return {
      text: "**I don't know what you paid.** Add each average cost in [your portfolio](/portfolio).",
      card,
    };
  }
  const gain = sumDecimals(costedHoldings.map((holding) => holding.gain ?? 0));
  const cost = sumDecimals(costedHoldings.map(({ value }) => value)).minus(gain);
  const payment = `You paid ${formatMetric(cost, 'usd')} for what you hold today.`;
  const sale = `Selling everything would mean ${describeSaleGain(gain)}.`;
  const sentences = /\btax/i.test(request.question.text)
    ? [
        `**${sale}**`,
        payment,
        gain.gt(0) &&
          "In the US, gains on shares held over a year are taxed at 0%, 15% or 20%, depending on income. Sales inside an IRA or 401(k) aren't taxed.",
      ]
    : [`**${payment}**`, describeTotalGain(request)];
  return {
    text: joinSentences(...sentences, describeUnknownCosts(holdings)),
    details: [
      [
        /^(?!.*\btax).*\b(?:profit|gains?|grow\w+|up|unrealized|difference|earnings)\b/i,
        describeTotalGain(request),
      ],
    ],
    card,
  };
}

function describeMembers(holdings: WeightedHolding[], noun: string): string {
  return holdings.length > 0
    ? `Your ${noun}: ${describeSymbols(holdings.map(({ symbol }) => symbol))}.`
    : `You hold no ${noun}.`;
}

function describeGroup(holdings: WeightedHolding[], noun: string): string {
  if (holdings.length === 0) return '';
  return `${formatCountWithNoun(holdings.length, noun)} (${formatMetric(sumWeights(holdings), 'pct')})`;
}
