import type { CalculatorId, CalculatorInputs } from '@keelson/core/api/calculators';
import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import {
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateLoan, calculateMonthlyInterest } from '@keelson/core/calculators/debt';
import { calculateEmergencyFund } from '@keelson/core/calculators/emergencyFund';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import { calculateGrowth, calculateRequiredContribution } from '@keelson/core/calculators/growth';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';

const EXPLANATIONS: Record<CalculatorId, (inputs: CalculatorInputs) => string> = {
  compound_growth: explainGrowth,
  savings_target: explainSavingsTarget,
  debt_payoff: (inputs) => explainRepayment(inputs, inputs.monthly_amount),
  loan_payment: (inputs) => explainRepayment(inputs, calculateLoan(inputs).monthlyPayment),
  fee_drag: explainFeeDrag,
  inflation: explainInflation,
  emergency_fund: explainEmergencyFund,
  safe_withdrawal: explainWithdrawal,
};

/** Answers "why so much?" and "how did you get that?" with the figures of the calculation. */
export function explainCalculation({ calculator, inputs }: CalculatorCard): string {
  return EXPLANATIONS[calculator](resolveCalculatorInputs(calculator, inputs));
}

function explainGrowth(inputs: CalculatorInputs): string {
  const { contributedAmount, growthAmount, endingValue } = calculateGrowth(inputs);
  const rate = formatExactPct(inputs.return_pct);
  const total = `You put in ${formatAmount(contributedAmount)} and end with ${formatAmount(endingValue)}.`;
  if (inputs.years <= 1 || growthAmount <= 0) {
    return `**I applied ${rate} a year to the balance for ${formatYears(inputs.years)}.** ${total}`;
  }
  const firstYearGrowth = calculateGrowth({ ...inputs, years: 1 }).growthAmount;
  const lastYearGrowth =
    growthAmount - calculateGrowth({ ...inputs, years: inputs.years - 1 }).growthAmount;
  return `**The ${rate} applies to the whole balance, including earlier growth.** So growth is ${formatAmount(firstYearGrowth)} in the first year and ${formatAmount(lastYearGrowth)} in the last. ${total}`;
}

function explainSavingsTarget(inputs: CalculatorInputs): string {
  const monthlyAmount = calculateRequiredContribution(inputs);
  const { contributedAmount, growthAmount } = calculateGrowth({
    ...inputs,
    monthly_amount: monthlyAmount,
  });
  const growth =
    growthAmount >= 1
      ? `growth at ${formatExactPct(inputs.return_pct)} adds ${formatAmount(growthAmount)}`
      : 'I counted on no growth';
  return `**I worked back from ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}.** At ${formatAmount(monthlyAmount)} a month, your own money comes to ${formatAmount(contributedAmount)}, and ${growth}. More time or a smaller goal would lower the monthly amount.`;
}

function explainRepayment({ amount, apr_pct }: CalculatorInputs, monthlyPayment: number): string {
  const interest = calculateMonthlyInterest(amount, apr_pct);
  const payment = `your ${formatAmount(monthlyPayment)} payment`;
  if (interest === 0)
    return `**With no interest, all of ${payment} goes to the ${formatAmount(amount)} you owe.** A bigger payment ends it sooner, and a smaller one takes longer.`;
  const effect =
    monthlyPayment > interest
      ? `which leaves ${formatAmount(monthlyPayment - interest)} of ${payment} to reduce the debt. Anything extra goes straight to the balance and cuts every later charge`
      : `so ${payment} never reduces the debt`;
  return `**Interest is charged every month on whatever you still owe.** In the first month, ${formatExactPct(apr_pct)} a year on ${formatAmount(amount)} is ${formatAmount(interest)}, ${effect}.`;
}

function explainFeeDrag(inputs: CalculatorInputs): string {
  const formatGap = (years: number): string =>
    formatAmount(Math.abs(calculateFeeDrag({ ...inputs, years }).extraCost));
  return `**A fee comes out of your whole balance every year, and you also lose the growth that money would have earned.** The gap between ${formatExactPct(inputs.fee_pct)} and ${formatExactPct(inputs.comparison_fee_pct)} is ${formatGap(1)} after the first year and ${formatGap(inputs.years)} after ${formatYears(inputs.years)}.`;
}

function explainInflation(inputs: CalculatorInputs): string {
  const { futureCost, purchasingPower } = calculateInflation(inputs);
  const amount = formatAmount(inputs.amount);
  return `**Each year’s ${formatExactPct(inputs.inflation_pct)} rise builds on the ones before it.** After ${formatYears(inputs.years)}, what cost ${amount} costs ${formatAmount(futureCost)}. So ${amount} then buys only what ${formatAmount(purchasingPower)} did at the start.`;
}

function explainEmergencyFund(inputs: CalculatorInputs): string {
  const { targetAmount } = calculateEmergencyFund(inputs);
  return `**It is ${formatAmount(inputs.monthly_expenses)} of spending for ${formatMonthCount(inputs.coverage_months)}, which comes to ${formatAmount(targetAmount)}.** The fund has to pay your bills while you find new work, and that often takes months. One month is a good first target.`;
}

function explainWithdrawal({ amount, withdrawal_pct }: CalculatorInputs): string {
  const yearlyIncome = formatAmount(calculatePercentageOf(withdrawal_pct, amount));
  return `**${formatExactPct(withdrawal_pct, 1)} of ${formatAmount(amount)} is ${yearlyIncome} a year.** The money has to last for decades, keep up with rising prices and survive bad markets. That is why planners suggest starting at about 4%.`;
}
