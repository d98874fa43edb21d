import type { Topic } from '../../../understanding/topics';
import type { Solver } from './calculation';
import {
  solveAverageCost,
  solveEmployerMatch,
  solvePercentageOf,
  solvePriceToEarnings,
  solveSimpleInterest,
} from './solveArithmetic';
import { solveDebt } from './solveDebt';
import { solveDividendIncome } from './solveDividendIncome';
import { solveEmergencyFund } from './solveEmergencyFund';
import { solveFeeDrag } from './solveFeeDrag';
import { solveDoublingTime, solveGrowth } from './solveGrowth';
import { solveInflation } from './solveInflation';
import { solveBreakEven, solvePercentageGain } from './solveReturns';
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
  breakdown: solveGrowth,
};

/** These take an amount, a rate and a time like most others, so the router confuses them. */
const GROWTH_TOPICS: CalculationTopic[] = ['compound_growth', 'savings_target', 'doubling_time'];

const DEBT_TOPICS: CalculationTopic[] = ['debt_payoff', 'loan_payment'];
const RETURN_TOPICS: CalculationTopic[] = ['percentage_gain', 'break_even'];

/** The first match decides. An override without `topics` applies to every topic. */
const OVERRIDES: { pattern: RegExp; solver: Solver; topics?: CalculationTopic[] }[] = [
  {
    pattern:
      /^(?:what'?s|what is|how much is)? ?[\d.]+ ?(?:%|percent) of \$?\d(?!.*\b(?:years|yrs)\b)|\b(?:tax|tip) on\b/,
    solver: solvePercentageOf,
  },
  { pattern: /\bsimple interest\b/, solver: solveSimpleInterest },
  { pattern: /\b(?:average|avg) (?:cost|price)|\bcost basis\b/, solver: solveAverageCost },
  { pattern: /^(?!.*\b(?:years|yrs|inflation)\b).*\bmatch/, solver: solveEmployerMatch },
  { pattern: /\bp\/?e\b/, solver: solvePriceToEarnings },
  {
    pattern: /\bhow (?:long|many years)\b/,
    solver: solveSavingsTarget,
    topics: ['percentage_gain'],
  },
  {
    pattern: /\dk? (?:a|per|every|each) (?:day|week|month)\b/,
    solver: solveGrowth,
    topics: RETURN_TOPICS,
  },
  {
    pattern:
      /^(?!.*\b(?:afford|loan|mortgage|house|car|pay|owe|debt|borrow)).*\b(?:earns?|makes?(?! it)|savings|hysa|apy|cds?)\b/,
    solver: solveGrowth,
    topics: DEBT_TOPICS,
  },
  {
    pattern:
      /\b(?:mortgage|loan|owe|borrow\w*|financing|year fixed|\d+[k%]? down|trade[ -]?in|pay(?:ing)? off|how much (?:house|home|car))\b/,
    solver: solveDebt,
    topics: GROWTH_TOPICS,
  },
  {
    pattern: /\b(?:social security|pension|(?:month|year) in retirement)\b/,
    solver: solveWithdrawal,
    topics: ['savings_target'],
  },
  {
    pattern: /\b(?:fees?|expense ratio)\b(?!.*\bhow long\b)/,
    solver: solveFeeDrag,
    topics: GROWTH_TOPICS,
  },
  { pattern: /\brefi/, solver: solveDebt },
  {
    pattern: /^(?!.*\b(?:need|want|goal|to|until|when)\b).*\b(?:cds?|hysa|apy)\b/,
    solver: solveGrowth,
    topics: ['savings_target'],
  },
  {
    pattern: /\b(?:mattress|(?:will|would) \S+ buy)\b/,
    solver: solveInflation,
    topics: GROWTH_TOPICS,
  },
  { pattern: /\bexpenses\b.*\d months\b/, solver: solveEmergencyFund, topics: GROWTH_TOPICS },
  { pattern: /\bmillionaire\b/, solver: solveSavingsTarget, topics: GROWTH_TOPICS },
];

/** A question of one of these topics matches `pattern`. Any other goes to `fallbackSolver`. */
const REQUIRED_WORDING: Partial<
  Record<CalculationTopic, { pattern: RegExp; fallbackSolver: Solver }>
> = {
  doubling_time: {
    pattern: /doubl|tripl|quadrupl|twice|\b\d+x\b|\b72\b/,
    fallbackSolver: solveGrowth,
  },
  debt_payoff: {
    pattern:
      /pay|paid|owe|debt|loan|card|\bcc\b|visa|amex|balance|apr|mortgage|interest|minimum|clear|%/,
    fallbackSolver: solveGrowth,
  },
  break_even: {
    pattern: /even|recover|back|make (?:it )?up|recoup|need/,
    fallbackSolver: solvePercentageGain,
  },
};

/** The solver of `topic`, unless the wording of `text` plainly belongs to another calculation. */
export function selectSolver(topic: CalculationTopic, text: string): Solver {
  const override = OVERRIDES.find(
    ({ pattern, topics }) => (topics?.includes(topic) ?? true) && pattern.test(text),
  );
  if (override) return override.solver;
  const wording = REQUIRED_WORDING[topic];
  return wording && !wording.pattern.test(text) ? wording.fallbackSolver : SOLVERS[topic];
}
