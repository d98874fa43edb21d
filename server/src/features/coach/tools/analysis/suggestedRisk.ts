import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import { applyAllocation, calculateCurrentAllocation } from '@keelson/core/planning/allocation';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import type { RoutedQuestion } from '../../understanding/question';
import type { PlanningContext } from '../planning/planningContext';
import { describeStressLoss } from '../planning/wording/riskSentences';
import { findChangePct } from './stressLossAnswer';

const OWN_HOLDINGS_PATTERN = /\b(?:portfolio|account|holdings|investments|today|now|overall)\b/i;

/** The loss in a bad year of the purchases or the mix just suggested; null after any other answer. */
export function describeSuggestedRisk(
  question: RoutedQuestion,
  { history, investor }: PlanningContext,
): string | null {
  const lastQuestion = history.at(-1)?.question;
  const typedAmount = question.amounts.find(({ value }) => value >= 100)?.value;
  const namesScenario =
    findChangePct(question) !== undefined ||
    question.symbols.length > 0 ||
    OWN_HOLDINGS_PATTERN.test(question.text);
  if (namesScenario || (lastQuestion?.intent !== 'suggestion' && !typedAmount)) return null;
  // A lesson or a list of accounts leaves the suggested investments as they were.
  const turn = history.findLast(
    ({ question: { intent, topic }, cards }) =>
      intent === 'suggestion' &&
      topic !== 'rationale' &&
      !['lesson', 'account_order', undefined].includes(cards[0]?.type),
  );
  const card = turn?.cards[0];
  if (typedAmount && !(card?.type === 'plan' && Number(card.amount) === typedAmount)) {
    const classValues = applyAllocation(
      calculateTargetAllocation(investor),
      new Decimal(typedAmount),
    );
    return describeStressLoss(`${formatExactUsd(typedAmount)} in your target mix`, classValues);
  }
  if (card?.type === 'allocation_options' && turn?.question.topic !== 'market_fall') {
    const { allocation } = card.options.at(-1) ?? {};
    const value = new Decimal(card.stressed_value);
    return allocation
      ? describeStressLoss(
          `${formatApproximateUsd(value)} in that mix`,
          applyAllocation(allocation, value),
        )
      : null;
  }
  if (card?.type !== 'plan' || card.steps.some(({ action }) => action === 'sell')) return null;
  const { classValues, classifiedValue } = calculateCurrentAllocation(
    card.steps.flatMap(({ symbol, amount }) =>
      symbol ? { symbol, asset_type: 'etf', value: amount } : [],
    ),
  );
  return classifiedValue.gt(0)
    ? describeStressLoss(`the ${formatExactUsd(classifiedValue)} you invest`, classValues)
    : null;
}
