import type { Topic } from '../../../understanding/topics';
import type { Solver } from './calculation';
import { solveFeeDrag, solveInflation } from './solveCosts';
import { solveDebt } from './solveDebt';
import { solveDividendIncome } from './solveDividendIncome';
import { solveEmergencyFund } from './solveEmergencyFund';
import { solveDoublingTime, solveGrowth } from './solveGrowth';
import { solveBreakEven, solvePercentageGain, solvePercentageOf } from './solveReturns';
import { solveSavingsTarget } from './solveSavingsTarget';
import { solveWithdrawal } from './solveWithdrawal';

type CalculationTopic = Topic<'calculation'>;

const SOLVERS: Record<CalculationTopic, Solver> = {
  compound_growth: solveGrowth,
  savings_target: solveSavingsTarget,
  debt_payoff: solveDebt,
  loan_payment: solveDebt,
  fee_drag: solveFeeDrag,
  inflation: solveInflation,
  emergency_fund: solveEmergencyFund,
  safe_withdrawal: solveWithdrawal,
  dividend_income: solveDividendIncome,
  percentage_gain: solvePercentageGain,
  break_even: solveBreakEven,
  doubling_time: solveDoublingTime,
};

/** These take an amount, a rate and a time like most others, so the router confuses them. */
const GROWTH_TOPICS: CalculationTopic[] = ['compound_growth', 'savings_target', 'doubling_time'];

const GROWTH_OVERRIDES: [RegExp, Solver][] = [
  [/\b(?:mortgage|loan|owe|borrow\w*|pay(?:ing)? off|how much (?:house|home|car))\b/, solveDebt],
  [/\b(?:fees?|expense ratio)\b/, solveFeeDrag],
  [/\bmillionaire\b/, solveSavingsTarget],
];

const MULTIPLE_PATTERN = /doubl|tripl|twice|\b[23]x\b|\b72\b/;

/** The solver of `topic`, unless a word of `text` plainly names another calculation. */
export function selectSolver(topic: CalculationTopic, text: string): Solver {
  if (/^(?:what'?s|what is|how much is)? ?[\d.]+ ?(?:%|percent) of \$?\d/.test(text))
    return solvePercentageOf;
  if (topic === 'percentage_gain' && /\bhow (?:long|many years)\b/.test(text))
    return solveSavingsTarget;
  if (!GROWTH_TOPICS.includes(topic)) return SOLVERS[topic];
  const override = GROWTH_OVERRIDES.find(([pattern]) => pattern.test(text));
  if (override) return override[1];
  return topic === 'doubling_time' && !MULTIPLE_PATTERN.test(text) ? solveGrowth : SOLVERS[topic];
}
