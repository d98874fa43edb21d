import type { Recommendation } from '../api/planning';
import type { Situation } from '../api/situation';
import { formatApproximateUsd, formatExactUsd, formatPct } from '../formatting/numbers';
import { describeInvestor, describeRiskBand, GOAL_PHRASES } from '../profile/labels';
import { calculateCurrentAllocation, calculateDrift } from './allocation';
import {
  calculateYearlyInterest,
  type FundingNeed,
  getEmergencyFundMonthCount,
  listFundingNeeds,
} from './fundingNeeds';
import { fundGoals, projectGoal } from './goalProjection';
import { listUndatedGoals } from './goals';
import type { Investor } from './investor';
import { DEBT_PHRASES, describeDebtTerms, FUND_ROLE_PHRASES } from './labels';
import { listOversizedHoldings } from './positionLimits';
import { formatProbability, getGoalStatus, TARGET_PROBABILITY_PCT } from './successProbability';
import { calculateTargetAllocation } from './targetAllocation';
import { SINGLE_STOCK_LIMIT_PCT } from './thresholds';

const MAX_RECOMMENDATION_COUNT = 4;
const NEXT_STEP_QUESTION = 'What should I do next with my money?';

const KEEP_CONTRIBUTING: Recommendation = {
  kind: 'invest',
  title: 'Keep adding each month',
  body: 'Your foundations are in place and your mix is on target. See where new money goes.',
  question: NEXT_STEP_QUESTION,
};

/** The most urgent first. There is always at least one. */
export function listRecommendations(investor: Investor): [Recommendation, ...Recommendation[]] {
  const funding = recommendFunding(investor.situation);
  const isFirstInvestment = funding.length === 0 && investor.portfolio.holdings.length === 0;
  const [first = KEEP_CONTRIBUTING, ...others] = [
    ...funding,
    ...recommendDiversifying(investor),
    ...recommendAddingFacts(investor),
    ...(isFirstInvestment ? [recommendStarting(investor)] : recommendRebalancing(investor)),
    ...recommendContributing(investor),
  ].slice(0, MAX_RECOMMENDATION_COUNT);
  return [first, ...others];
}

/** One for each kind of need: with several debts, only the costliest is a next step. */
function recommendFunding(situation: Situation): Recommendation[] {
  return listFundingNeeds(situation)
    .filter((need, index, needs) => need.kind !== needs[index - 1]?.kind)
    .map((need) => ({ kind: need.kind, ...describeFundingNeed(need, situation) }));
}

function describeFundingNeed(
  need: FundingNeed,
  situation: Situation,
): Omit<Recommendation, 'kind'> {
  const amount = formatExactUsd(need.amount);
  switch (need.kind) {
    case 'starter_fund':
      return {
        title: `Save ${amount} for emergencies`,
        body: 'That brings you to one month of spending, so a surprise bill doesn’t become debt.',
        question: NEXT_STEP_QUESTION,
      };
    case 'employer_match':
      return {
        title: 'Claim your full employer match',
        body: 'It is extra pay that you only get by contributing. Raise your payroll percentage.',
        question: NEXT_STEP_QUESTION,
      };
    case 'high_interest_debt': {
      const monthlyInterest = calculateYearlyInterest(need.amount, need.debt.apr_pct).div(12);
      return {
        title: `Pay off your ${DEBT_PHRASES[need.debt.type]}`,
        body: `${describeDebtTerms(need.debt)} costs about ${formatApproximateUsd(monthlyInterest)} a month, more than investing is likely to earn.`,
        question: 'Should I pay off debt or invest?',
      };
    }
    case 'emergency_fund':
      return {
        title: `Build savings to ${getEmergencyFundMonthCount(situation)} months`,
        body: `Another ${amount} means a bad month never forces you to sell investments.`,
        question: NEXT_STEP_QUESTION,
      };
  }
}

function recommendDiversifying(investor: Investor): Recommendation[] {
  const { risk_band } = investor.profile;
  return listOversizedHoldings(investor)
    .slice(0, 1)
    .map(({ symbol, weight_pct }) => ({
      kind: 'concentration',
      title: `${symbol} is ${formatPct(weight_pct, Number(weight_pct) < 11 ? 1 : 0)} of your money`,
      body: `That is over the ${SINGLE_STOCK_LIMIT_PCT[risk_band]}% limit for ${describeRiskBand(risk_band)}. See how to bring it down.`,
      question: `Should I sell ${symbol}?`,
    }));
}

function recommendAddingFacts(investor: Investor): Recommendation[] {
  const { debts, emergency_savings } = investor.situation;
  const kind = 'missing_facts';
  if (debts === null || emergency_savings === null) {
    const body =
      'A few quick answers about savings and debt show where your next dollar should go.';
    return [{ kind, title: 'Make your plan yours', body, question: null }];
  }
  return listUndatedGoals(investor)
    .slice(0, 1)
    .map((goal) => ({
      kind,
      title: `Pick a year for ${GOAL_PHRASES[goal]}`,
      body: 'The date decides how much risk that money can take.',
      question: null,
    }));
}

function recommendRebalancing(investor: Investor): Recommendation[] {
  const { allocation } = calculateCurrentAllocation(investor.portfolio.holdings);
  if (!allocation) return [];
  const target = calculateTargetAllocation(investor);
  const { needsRebalancing, underweightClass } = calculateDrift(allocation, target);
  if (!needsRebalancing) return [];
  return [
    {
      kind: 'rebalance',
      title: `You are light on ${FUND_ROLE_PHRASES[underweightClass]}`,
      body: `They are ${formatPct(allocation[underweightClass], 0)} of your mix, against a target of ${formatPct(target[underweightClass], 0)}.`,
      question: 'How do I rebalance?',
    },
  ];
}

function recommendContributing(investor: Investor): Recommendation[] {
  for (const goal of fundGoals(investor).filter(({ targetAmount }) => targetAmount)) {
    const { scenario, required_contribution } = projectGoal(goal, investor);
    const probabilityPct = scenario.success_probability_pct ?? 0;
    if (getGoalStatus(probabilityPct) === 'on_track') continue;
    return [
      {
        kind: 'goal_shortfall',
        title: `Aim for ${formatExactUsd(required_contribution ?? 0)} a month`,
        body: `That lifts your chance for ${GOAL_PHRASES[goal.goal]} from ${formatProbability(probabilityPct)} to ${TARGET_PROBABILITY_PCT}%. A later date also helps.`,
        question: `Am I on track for ${GOAL_PHRASES[goal.goal]}?`,
      },
    ];
  }
  return [];
}

function recommendStarting({ profile }: Investor): Recommendation {
  return {
    kind: 'invest',
    title: 'See your starter portfolio',
    body: `A few low-cost funds that fit ${describeInvestor(profile)}.`,
    question: 'Build me a starter portfolio',
  };
}
