import { joinSentences } from '../../formatting/text';
import { calculateDrift } from '../../planning/allocation';
import { describeAllocation, FUND_ROLE_PHRASES } from '../../planning/labels';
import { describeInvestor } from '../../profile/labels';
import type { AnalysisInput } from '../analysisInput';
import { describeExclusion } from '../wording';
import type { Assessment } from './assessment';

export function assessAllocation({
  investor,
  currentAllocation,
  targetAllocation: target,
}: AnalysisInput): Assessment {
  const { allocation: current, unclassifiedSymbols } = currentAllocation;
  const details = {
    explanation: joinSentences(
      current && `You hold ${describeAllocation(current)}.`,
      `The target for ${describeInvestor(investor.profile)} is ${describeAllocation(target)}.`,
      describeUnclassified(unclassifiedSymbols),
    ),
    metrics: [],
    chart: { kind: 'allocation' as const, current, target },
  };
  if (!current) {
    return {
      ...details,
      status: 'unknown',
      headline: "Your mix can't be measured yet.",
      action: {
        text: 'A few broad funds would give you that target.',
        question: 'Build me a starter portfolio',
      },
    };
  }
  const drift = calculateDrift(current, target);
  if (!drift.needsRebalancing) {
    return {
      ...details,
      status: 'good',
      headline: 'Your mix is close to its target.',
      action: { text: 'Check it once or twice a year.', question: 'Am I on track for my goals?' },
    };
  }
  return {
    ...details,
    status: 'review',
    headline: `You are heavy on ${FUND_ROLE_PHRASES[drift.overweightClass]} and light on ${FUND_ROLE_PHRASES[drift.underweightClass]}.`,
    action: {
      text:
        target.cash === 100
          ? 'Money you need within three years has no time to recover from a fall, so move it to Treasury bills or savings.'
          : `Send new money to ${FUND_ROLE_PHRASES[drift.underweightClass]} first.`,
      question: 'How do I rebalance?',
    },
  };
}

export function describeUnclassified(symbols: readonly string[]): string {
  return describeExclusion(symbols, 'not classified as stocks, bonds or cash');
}
