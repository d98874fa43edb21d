import type { Goal } from '@keelson/core/api/profile';
import type { DebtType } from '@keelson/core/api/situation';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateMonthlyInterest } from '@keelson/core/calculators/debt';
import { calculateEmergencyFund } from '@keelson/core/calculators/emergencyFund';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import { formatApproximateUsd, formatExactPct, formatUsd } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { getGoalAllocation } from '@keelson/core/planning/allocationTables';
import { getEmergencyFundMonthCount, listOpenDebts } from '@keelson/core/planning/fundingNeeds';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import {
  DEBT_PHRASES,
  describeAllocation,
  describeDatedGoal,
  describeDebtTerms,
  describeMonthsCovered,
} from '@keelson/core/planning/labels';
import { calculateNetWorth } from '@keelson/core/planning/netWorth';
import { estimateRetirementTarget } from '@keelson/core/planning/retirement';
import { describeRiskBand } from '@keelson/core/profile/labels';
import { getContributionLimits } from '@keelson/core/tax/taxRules';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';

import { createCalculatorCard } from '../lessonReferences';
import type { LessonNote } from './lessonNote';
import { getInvestorWithdrawalRule } from './portfolioNotes';

export function describeBudgetSplit({ situation }: Investor): LessonNote | null {
  const income = Number(situation.monthly_income);
  if (income === 0) return null;
  const [needs, wants, savings] = [0.5, 0.3, 0.2].map((share) => formatAmount(income * share));
  return {
    text: `On your ${formatAmount(income)} a month, a 50/30/20 split is ${needs} for needs, ${wants} for wants and ${savings} for saving.`,
    dataKind: 'situation',
  };
}

export function describeNetWorth(investor: Investor): LessonNote | null {
  const { situation } = investor;
  if (situation.debts === null || situation.emergency_savings === null) return null;
  const { debts, total } = calculateNetWorth(investor);
  return {
    text:
      `From what you have told me, you have ${formatUsd(total.plus(debts), 0)} in savings and investments and owe ${formatUsd(debts, 0)}. ` +
      `That makes ${formatUsd(total, 0)}, before any home or car you own.`,
    dataKind: 'situation',
  };
}

export function describeEmergencyFund({ situation }: Investor): LessonNote | null {
  const { monthly_expenses, emergency_savings } = situation;
  if (monthly_expenses === null || Number(monthly_expenses) === 0) return null;
  const inputs = {
    monthly_expenses: Number(monthly_expenses),
    coverage_months: getEmergencyFundMonthCount(situation),
    amount: Number(emergency_savings),
    monthly_amount: Number(situation.monthly_contribution),
  };
  const { targetAmount } = calculateEmergencyFund(inputs);
  const target = `You spend ${formatAmount(inputs.monthly_expenses)} a month, so ${inputs.coverage_months} months is ${formatAmount(targetAmount)}.`;
  const savings =
    emergency_savings === null
      ? ''
      : ` Your ${formatUsd(emergency_savings, 0)} covers ${describeMonthsCovered(new Decimal(emergency_savings), new Decimal(monthly_expenses))}.`;
  return {
    text: target + savings,
    dataKind: 'situation',
    calculatorCard: createCalculatorCard('emergency_fund', inputs),
  };
}

export function describeSavingsInterest({ situation }: Investor): LessonNote | null {
  const savings = Number(situation.emergency_savings);
  if (savings === 0) return null;
  return {
    text: `On your ${formatAmount(savings)} of emergency savings, each extra 1% of interest is worth ${formatAmount(calculatePercentageOf(1, savings))} a year.`,
    dataKind: 'situation',
  };
}

export function describeFutureExpenses({ situation, profile }: Investor): LessonNote | null {
  const amount = Number(situation.monthly_expenses);
  if (amount === 0) return null;
  const inputs = resolveCalculatorInputs('inflation', { amount, years: profile.horizon_years });
  return {
    text:
      `At ${formatExactPct(inputs.inflation_pct)} inflation, the ${formatAmount(amount)} you spend each month would become about ` +
      `${formatApproximateUsd(calculateInflation(inputs).futureCost)} in ${formatYears(inputs.years)}.`,
    dataKind: 'situation',
    calculatorCard: createCalculatorCard('inflation', inputs),
  };
}

/** Describes the debt with the highest APR, among those of `debtType` if it is given. */
export function describeDebtCost({ situation }: Investor, debtType?: DebtType): LessonNote | null {
  const debt = listOpenDebts(situation).find(({ type }) => type === (debtType ?? type));
  if (!debt || debt.apr_pct === 0) return null;
  const monthlyInterest = calculateMonthlyInterest(Number(debt.balance), debt.apr_pct);
  return {
    text: `Your ${DEBT_PHRASES[debt.type]}, ${describeDebtTerms(debt)}, costs you about ${formatApproximateUsd(monthlyInterest)} a month in interest.`,
    dataKind: 'situation',
    followUp: { text: 'Should I pay off my debt or invest?', intent: 'suggestion' },
  };
}

export function describeUnclaimedMatch({ situation }: Investor): LessonNote | null {
  if (!situation.has_unclaimed_employer_match) return null;
  return {
    text: 'You told me you are not getting your whole employer match yet, so it is near the top of [your plan](/coach?section=plan).',
    dataKind: 'situation',
  };
}

export function describeRiskProfile({ profile }: Investor): LessonNote {
  return {
    text: `Your answers to the risk questions scored ${profile.risk_score} out of 25, which makes you ${describeRiskBand(profile.risk_band)}.`,
    dataKind: 'situation',
    followUp: { text: 'What mix is right for me?', intent: 'suggestion' },
  };
}

/** Describes the nearest goal, or `selectedGoal` if it is given. */
export function describeGoalHorizon(investor: Investor, selectedGoal?: Goal): LessonNote | null {
  const datedGoal = listDatedGoals(investor).find(({ goal }) => goal === (selectedGoal ?? goal));
  if (!datedGoal) return null;
  const { risk_band } = investor.profile;
  const allocation = getGoalAllocation(datedGoal.goal, datedGoal.horizonYears, risk_band);
  return {
    text: `You are saving for ${describeDatedGoal(datedGoal)}. For ${describeRiskBand(risk_band)}, that points to ${describeAllocation(allocation)}.`,
    dataKind: 'situation',
    followUp: { text: 'Am I on track?', intent: 'goal_projection' },
  };
}

export function describeRetirementTarget(investor: Investor): LessonNote | null {
  const monthlyExpenses = Number(investor.situation.monthly_expenses);
  if (monthlyExpenses === 0) return null;
  const rule = getInvestorWithdrawalRule(investor);
  return {
    text:
      `Covering your ${formatAmount(monthlyExpenses)} a month from savings alone would take about ` +
      `${formatUsd(estimateRetirementTarget(monthlyExpenses, rule), 0)} at a ${formatExactPct(rule.ratePct)} withdrawal rate. Social Security or a pension lowers that.`,
    dataKind: 'situation',
    followUp: { text: 'Am I on track to retire?', intent: 'goal_projection' },
  };
}

export function describeContributionLimits({
  situation,
  currentYear,
}: Investor): LessonNote | null {
  if (situation.birth_year === null) return null;
  const limits = getTaxLimits(currentYear);
  const age = limits.taxYear - situation.birth_year;
  const { workplaceLimit, iraLimit } = getContributionLimits(limits, age);
  if (iraLimit === limits.iraLimit) return null;
  return {
    text: `You turn ${age} in ${limits.taxYear}, so with catch-ups your own limits are about ${formatUsd(workplaceLimit, 0)} at work and ${formatUsd(iraLimit, 0)} for IRAs.`,
    dataKind: 'situation',
  };
}
