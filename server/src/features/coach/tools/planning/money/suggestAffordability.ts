import { joinList, joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  calculateMonthlySurplus,
  calculateSpareSavings,
} from '@keelson/core/planning/affordability';
import { financePurchase } from '@keelson/core/planning/financing';
import { fundGoals, projectGoal } from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import { compact, lowerFirst } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { describePortfolioRisk } from '../allocation/allocationComparison';
import { buildLessonResult } from '../lessonResult';
import { type Expense, parseExpense } from '../mentions/expenseMentions';
import type { PlanningContext } from '../planningContext';
import { describeChange, describeChangedOutcome } from '../projection/projectionSentences';
import { composeSuggestion } from '../wording/composeSuggestion';
import {
  type AffordabilityVerdict,
  assessHousingPayment,
  assessMonthlyExpense,
  assessSingleExpense,
  describeLoanTerms,
  describePaymentLimit,
  describeSpendingRoom,
} from './affordabilityVerdicts';

const MIN_HOME_PRICE = 100_000;

/** Answers "can I afford a $30,000 car?" and "can I take on $450 a month?". */
export function suggestAffordability(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor, history } = context;
  const { headline, reason, reduction } = assessExpense(parseExpense(question, history), investor);
  const text = composeSuggestion(
    {
      headline,
      reasons: [reason, reduction && describeGoalEffect(reduction, investor)],
      risk: `Don’t count on markets to pay for it: ${lowerFirst(describePortfolioRisk(investor))}`,
    },
    question,
    context,
  );
  return buildLessonResult({ text, lessonSlug: 'budgeting' }, context);
}

/** What `reduction` does to the nearest goal that has a target. */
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
  const projection = projectGoal(reducedGoal, investor);
  const baseline = projectGoal(goal, investor);
  return joinSentences(
    describeChange(projection, baseline),
    describeChangedOutcome(projection, baseline),
  );
}

function assessExpense(expense: Expense, investor: Investor): AffordabilityVerdict {
  const { kind, cost, isFinanced } = expense;
  const { situation } = investor;
  const isHousing = kind === 'rent' || kind === 'home';
  if (cost?.cadence === 'once') {
    if (cost.amount.lte(calculateSpareSavings(situation)))
      return assessSingleExpense(cost.amount, investor);
    if (isHousing ? cost.amount.gte(MIN_HOME_PRICE) : kind === 'car' && isFinanced)
      return assessFinancedPurchase(cost.amount, expense, investor);
  }
  if (situation.monthly_income !== null && kind !== 'other') {
    if (!cost) return describePaymentLimit(kind, situation);
    const isPayment = cost.cadence === 'monthly' || cost.amount.lt(situation.monthly_income);
    if (isHousing && isPayment) return assessHousingPayment(cost.amount, situation);
  }
  const surplus = calculateMonthlySurplus(situation);
  if (!surplus) return requestBudget(investor);
  if (!cost) return describeSpendingRoom(situation);
  return cost.cadence === 'once'
    ? assessSingleExpense(cost.amount, investor)
    : assessMonthlyExpense(cost.amount, surplus, situation);
}

/** The verdict on the monthly payment of the loan that buys `expense` at `price`. */
function assessFinancedPurchase(
  price: Decimal,
  expense: Expense,
  investor: Investor,
): AffordabilityVerdict {
  const kind = expense.kind === 'car' ? 'car' : 'home';
  const loan = financePurchase(kind, price, expense);
  const verdict = assessExpense(
    { kind, cost: { amount: loan.monthlyPayment, cadence: 'monthly' } },
    investor,
  );
  return { ...verdict, reason: joinSentences(describeLoanTerms(price, loan), verdict.reason) };
}

function requestBudget({ situation }: Investor): AffordabilityVerdict {
  const missingFacts = compact([
    situation.monthly_income === null && 'bring home',
    situation.monthly_expenses === null && 'spend',
  ]);
  return {
    headline: `Tell me what you ${joinList(missingFacts)} each month, and I can check.`,
    reason: 'It fits if you can pay for it without card debt or your emergency fund.',
  };
}
