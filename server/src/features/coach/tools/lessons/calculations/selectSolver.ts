import type { CalculationTopic, Solver } from './calculation';
import { isScalingRequest } from './reading/scaledInput';
import {
  averageCostSolver,
  employerMatchSolver,
  percentageSolver,
  priceToEarningsSolver,
} from './solvers/arithmeticSolvers';
import { debtSolver } from './solvers/debtSolver';
import { dividendIncomeSolver } from './solvers/dividendIncomeSolver';
import { doublingTimeSolver } from './solvers/doublingTimeSolver';
import { emergencyFundSolver } from './solvers/emergencyFundSolver';
import { feeDragSolver } from './solvers/feeDragSolver';
import { growthSolver } from './solvers/growthSolver';
import { hourlyPaySolver } from './solvers/hourlyPaySolver';
import { inflationSolver } from './solvers/inflationSolver';
import { INITIAL_LOSS_SLOT } from './solvers/initialLoss';
import { PRICE_LIMIT_PATTERN } from './solvers/priceLimit';
import { refinanceSolver } from './solvers/refinanceSolver';
import { breakEvenSolver, percentageGainSolver } from './solvers/returnSolvers';
import { savingsTargetSolver } from './solvers/savingsTargetSolver';
import { withdrawalSolver } from './solvers/withdrawalSolver';

const SOLVERS_BY_TOPIC: Record<CalculationTopic, Solver> = {
  compound_growth: growthSolver,
  savings_target: savingsTargetSolver,
  debt_payoff: debtSolver,
  loan_payment: debtSolver,
  fee_drag: feeDragSolver,
  inflation: inflationSolver,
  emergency_fund: emergencyFundSolver,
  safe_withdrawal: withdrawalSolver,
  dividend_income: dividendIncomeSolver,
  percentage_gain: percentageGainSolver,
  break_even: breakEvenSolver,
  doubling_time: doublingTimeSolver,
};

/** These have no topic of their own, so their cue selects them. */
const SOLVERS_WITHOUT_TOPIC = [
  averageCostSolver,
  employerMatchSolver,
  hourlyPaySolver,
  priceToEarningsSolver,
  refinanceSolver,
  percentageSolver,
];

/** These take an amount, a rate and a time like most others, so the router confuses them. */
const SAVING_TOPICS: CalculationTopic[] = ['compound_growth', 'savings_target', 'doubling_time'];

/** The topic of a follow-up this short, such as "what about 25k?", is not reliable. */
export const MAX_FRAGMENT_WORD_COUNT = 5;

/** Wording that overrules a routed topic among `topics`. The first match decides. */
const OVERRIDES: { topics: CalculationTopic[]; pattern: RegExp; solver: Solver }[] = [
  { topics: ['safe_withdrawal'], pattern: /(?:%|percent) of/, solver: withdrawalSolver },
  { topics: ['fee_drag'], pattern: /(?:%|percent) of/, solver: feeDragSolver },
  { topics: ['safe_withdrawal'], pattern: /\b(?:bps|basis points)\b/, solver: feeDragSolver },
  {
    topics: ['emergency_fund'],
    pattern: /(?:[2-9]\d\dk|\dm|million)\b.*\blast\b/,
    solver: withdrawalSolver,
  },
  {
    topics: ['savings_target', 'emergency_fund'],
    pattern:
      /\d.*\bwhat(?:'?s that| is that| (?:do|will) (?:i|we) have) in \d+ years\b(?!.*\bmonth)/,
    solver: growthSolver,
  },
  { topics: SAVING_TOPICS, pattern: /\bturned \S+ into\b/, solver: percentageGainSolver },
  {
    topics: ['savings_target'],
    pattern: /\bsav\w+ (?:an? )?\d+% (?:down|of)\b|% down\b.*\bin \d+ (?:years|months)\b/,
    solver: savingsTargetSolver,
  },
  {
    topics: SAVING_TOPICS,
    pattern: /\b(?:tak(?:e|ing) out|withdraw\w*) \$?\d/,
    solver: withdrawalSolver,
  },
  {
    topics: ['compound_growth'],
    pattern: /\b(?:rent|prices?|tuition)\b.*\b(?:go(?:es)? up|rises?)\b/,
    solver: inflationSolver,
  },
  {
    topics: ['dividend_income'],
    pattern: /\b(?:t[ -]?bills?|treasur\w+|hysa|cds?|savings account)\b/,
    solver: growthSolver,
  },
  {
    topics: ['percentage_gain'],
    pattern: /\b(?:contribut\w+|save|invest) \d+ ?%.*\byears\b/,
    solver: growthSolver,
  },
  { topics: ['percentage_gain'], pattern: /\b(?:doubl|tripl)ed\b/, solver: doublingTimeSolver },
  {
    topics: ['break_even'],
    pattern: /\b(?:have left|left with|how much (?:did|do) i lose)\b/,
    solver: percentageGainSolver,
  },
  { topics: ['debt_payoff'], pattern: /\b(?:turn|grow)\b/, solver: savingsTargetSolver },
  {
    topics: ['percentage_gain'],
    pattern: /\bhow (?:long|many years)\b/,
    solver: savingsTargetSolver,
  },
  {
    topics: ['percentage_gain', 'break_even'],
    pattern: /^(?!.*% of).*\dk? (?:a|per|every|each) (?:day|week|month)\b/,
    solver: growthSolver,
  },
  {
    topics: ['debt_payoff', 'loan_payment'],
    pattern:
      /^(?!.*\b(?:loan|mortgage|owe|debt|card)).*\b(?:interest does|savings account|hysa|apy|cds?)\b/,
    solver: growthSolver,
  },
  {
    topics: SAVING_TOPICS,
    pattern:
      /^(?!.*\binvest).*\b(?:mortgage|loan|owe|borrow\w*|financing|year fixed|\d+[k%]? down(?! (?:in|by|payment))|trade[ -]?in|pay(?:ing)? off|to clear(?=.*%)|years left on)\b/,
    solver: debtSolver,
  },
  {
    topics: ['savings_target'],
    pattern: /\b(?:social security|pension|(?:month|year) in retirement)\b/,
    solver: withdrawalSolver,
  },
  {
    topics: ['savings_target'],
    pattern: /^(?!.*\b(?:need|want|goal|to|until|when)\b).*\d.*\b(?:cds?|hysa|apy)\b.*\d/,
    solver: growthSolver,
  },
  { topics: SAVING_TOPICS, pattern: /\bexpenses\b.*\d months\b/, solver: emergencyFundSolver },
];

/** The solver of `topic`, unless `text` belongs to another or only changes a figure of `previousSolver`. */
export function selectSolver(
  topic: CalculationTopic,
  text: string,
  previousSolver?: Solver,
): Solver {
  if (previousSolver && (previousSolver.absorbedTopics?.includes(topic) || isScalingRequest(text)))
    return previousSolver;
  if (PRICE_LIMIT_PATTERN.test(text)) return debtSolver;
  const override = OVERRIDES.find(
    ({ topics, pattern }) => topics.includes(topic) && pattern.test(text),
  );
  if (override) return override.solver;

  const solver = SOLVERS_WITHOUT_TOPIC.find(({ cue }) => cue.test(text)) ?? SOLVERS_BY_TOPIC[topic];
  // "Refinance at 6?" changes the rate of the debt under discussion.
  if (solver === refinanceSolver && previousSolver === debtSolver) return debtSolver;
  if (!previousSolver || solver.cue.test(text)) return solver;
  // "What if it drops 30% first?" asks for the same result after a loss, not for the recovery.
  if (solver === breakEvenSolver && previousSolver.slots.includes(INITIAL_LOSS_SLOT))
    return previousSolver;
  const isFragment = text.split(' ').length <= MAX_FRAGMENT_WORD_COUNT;
  return isFragment || SOLVERS_WITHOUT_TOPIC.includes(previousSolver) ? previousSolver : solver;
}
