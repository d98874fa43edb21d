import { calculateLoan } from '@keelson/core/calculators/debt';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  calculateMonthlySurplus,
  calculateSpareSavings,
} from '@keelson/core/planning/affordability';
import { fundGoals, projectGoal } from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import { compact } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { describePortfolioRisk } from '../allocation/allocationComparison';
import { buildLessonResult } from '../lessonResult';
import { findTypedRequest } from '../mentions/moneyRequest';
import { continuesTopic, listQuestionChain, type PlanningContext } from '../planningContext';
import { describeChange } from '../projection/projectionSentences';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describeAvoidedLoss } from '../wording/riskSentences';
import {
  type AffordabilityVerdict,
  assessHomePrice,
  assessHousingPayment,
  assessMonthlyExpense,
  assessSingleExpense,
  describeSpendingRoom,
} from './affordabilityVerdicts';

const HOUSING_PATTERN = /\b(?:rent|mortgage|house|home|condo|apartment|live alone)\b/i;
const MIN_HOME_PRICE = 100_000;

/** Answers "can I afford a $30,000 car?" and "can I take on $450 a month?". */
export function suggestAffordability(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const expense = findExpense(question, context);
  const { headline, reason, reduction } = assessExpense(expense, question, investor);
  const text = composeSuggestion(
    {
      headline,
      reasons: [reason, reduction && describeGoalEffect(reduction, investor)],
      risk:
        expense?.cadence === 'once' && !reduction && expense.amount.lt(MIN_HOME_PRICE)
          ? describeAvoidedLoss(expense.amount)
          : describePortfolioRisk(investor),
    },
    question,
    context,
  );
  return buildLessonResult({ text, lessonSlug: 'budgeting' }, context);
}

/** The amount typed now, or else the payment just calculated, or else the amount typed last. */
function findExpense(
  question: RoutedQuestion,
  { history }: PlanningContext,
): MoneyRequest | undefined {
  const [typedExpense, ...earlierExpenses] = listQuestionChain(question).map(findTypedRequest);
  const lastCard = history.at(-1)?.cards[0];
  if (!typedExpense && lastCard?.type === 'calculator' && lastCard.calculator === 'loan_payment') {
    const { amount = 0, apr_pct = 0, years = 1 } = lastCard.inputs;
    const { monthlyPayment } = calculateLoan({ amount, apr_pct, years });
    return { amount: new Decimal(monthlyPayment).round(), cadence: 'monthly' };
  }
  const asksForLimit = /\b(?:how much|the most|max\w*|range|budget|what can i)\b/i.test(
    question.text,
  );
  const earlierExpense = earlierExpenses.find(Boolean);
  if (!typedExpense) return asksForLimit ? undefined : earlierExpense;
  // After "$550 a month?", "what about 400?" is monthly too.
  const keepsCadence =
    earlierExpense?.cadence === 'monthly' &&
    continuesTopic(question) &&
    question.amounts[0]?.followingText === '' &&
    typedExpense.amount.lte(earlierExpense.amount.times(2));
  const isRecurring = keepsCadence || /(?<!down )\b(?:payment|rent)\b/i.test(question.text);
  return isRecurring ? { ...typedExpense, cadence: 'monthly' } : typedExpense;
}

/** What `reduction` does to the success probability of the nearest goal that has a target. */
function describeGoalEffect(
  reduction: NonNullable<AffordabilityVerdict['reduction']>,
  investor: Investor,
): OptionalSentence {
  const goal = fundGoals(investor).find(({ targetAmount }) => targetAmount);
  if (!goal) return null;
  const reducedGoal = {
    ...goal,
    assets: Decimal.max(goal.assets.minus(reduction.assets ?? 0), 0),
    monthlyContribution: Decimal.max(
      goal.monthlyContribution.minus(reduction.monthlyContribution ?? 0),
      0,
    ),
  };
  return describeChange(projectGoal(reducedGoal, investor), projectGoal(goal, investor));
}

/** The latest message that says what is being bought, unlike "what about 1,800?". */
function findPurchaseText(question: RoutedQuestion): string {
  const namesPurchase = ({ text, topic }: RoutedQuestion): boolean =>
    topic !== 'situation_update' && (HOUSING_PATTERN.test(text) || /\ban? (?!month)/i.test(text));
  return listQuestionChain(question).find(namesPurchase)?.text ?? '';
}

function assessExpense(
  expense: MoneyRequest | undefined,
  question: RoutedQuestion,
  investor: Investor,
): AffordabilityVerdict {
  const { situation } = investor;
  const surplus = calculateMonthlySurplus(situation);
  const isCoveredBySavings =
    expense?.cadence === 'once' && expense.amount.lte(calculateSpareSavings(situation));
  if (expense && isCoveredBySavings) return assessSingleExpense(expense.amount, investor);
  const isHousing =
    situation.monthly_income !== null && HOUSING_PATTERN.test(findPurchaseText(question));
  if (isHousing && expense?.amount.gte(MIN_HOME_PRICE))
    return assessHomePrice(expense.amount, situation);
  const isPayment =
    !expense || expense.cadence === 'monthly' || expense.amount.lt(situation.monthly_income ?? 0);
  if (isHousing && isPayment) return assessHousingPayment(expense?.amount, situation);
  if (!surplus) {
    const missingFacts = compact([
      situation.monthly_income === null && 'bring home',
      situation.monthly_expenses === null && 'spend',
    ]);
    return {
      headline: `Tell me what you ${joinList(missingFacts)} each month, and I can check.`,
      reason: 'It fits if you can pay for it without card debt or your emergency fund.',
    };
  }
  if (!expense) return describeSpendingRoom(situation);
  return expense.cadence === 'once'
    ? assessSingleExpense(expense.amount, investor)
    : assessMonthlyExpense(expense.amount, surplus, situation);
}
