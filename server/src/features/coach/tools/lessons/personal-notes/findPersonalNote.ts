import type { Lesson } from '@keelson/core/api/lessons';
import { usesUsAccounts } from '@keelson/core/planning/accountTypes';
import type { Investor } from '@keelson/core/planning/investor';

import type { LessonNote } from './lessonNote';
import {
  describeAssetClassWeight,
  describeCurrentAllocation,
  describeFeeCost,
  describeLargestFund,
  describeLargestLoss,
  describeLargestPosition,
  describeOwnedStocks,
  describePortfolioGrowth,
  describePortfolioWithdrawal,
  describeStressLoss,
  describeUnrealizedGain,
  suggestValuation,
} from './portfolioNotes';
import {
  describeBudgetSplit,
  describeContributionLimits,
  describeDebtCost,
  describeEmergencyFund,
  describeFutureExpenses,
  describeGoalHorizon,
  describeNetWorth,
  describeRetirementTarget,
  describeRiskProfile,
  describeSavingsInterest,
  describeUnclaimedMatch,
} from './situationNotes';

/** By lesson slug. Each returns null when the user's data has nothing to add. */
export const PERSONAL_NOTE_BUILDERS: Record<string, (investor: Investor) => LessonNote | null> = {
  budgeting: describeBudgetSplit,
  'net-worth': describeNetWorth,
  'emergency-fund': describeEmergencyFund,
  'savings-accounts': describeSavingsInterest,
  'compound-interest': describePortfolioGrowth,
  'apr-and-apy': describeDebtCost,
  inflation: describeFutureExpenses,
  'credit-cards': (investor) => describeDebtCost(investor, 'credit_card'),
  'debt-payoff-methods': describeDebtCost,
  'refinancing-and-consolidation': describeDebtCost,
  'pay-debt-or-invest': describeDebtCost,
  'student-loans': (investor) => describeDebtCost(investor, 'student_loan'),
  'car-loans-and-leases': (investor) => describeDebtCost(investor, 'car_loan'),
  'down-payment': (investor) => describeGoalHorizon(investor, 'house'),
  mortgages: (investor) => describeDebtCost(investor, 'mortgage'),
  'education-savings': (investor) => describeGoalHorizon(investor, 'education'),
  'risk-and-return': describeStressLoss,
  stocks: describeOwnedStocks,
  'index-funds': describeLargestFund,
  etfs: describeLargestFund,
  'investment-fees': describeFeeCost,
  'active-vs-passive': describeFeeCost,
  'financial-advisors': describeFeeCost,
  'free-cash-flow': suggestValuation,
  'intrinsic-value': suggestValuation,
  'margin-of-safety': suggestValuation,
  'cds-and-money-market-funds': describeSavingsInterest,
  bonds: (investor) => describeAssetClassWeight(investor, 'bonds'),
  'bond-funds': (investor) => describeAssetClassWeight(investor, 'bonds'),
  'bull-and-bear-markets': describeStressLoss,
  'risk-tolerance': describeRiskProfile,
  'time-horizon': describeGoalHorizon,
  diversification: describeLargestPosition,
  'concentration-risk': describeLargestPosition,
  'asset-allocation': describeCurrentAllocation,
  'simple-portfolios': describeCurrentAllocation,
  'international-investing': (investor) =>
    describeAssetClassWeight(investor, 'international_stocks'),
  rebalancing: describeCurrentAllocation,
  'volatility-and-drawdown': describeStressLoss,
  'retirement-savings-target': describeRetirementTarget,
  '401k-plans': describeUnclaimedMatch,
  'employer-match': describeUnclaimedMatch,
  'contribution-limits': describeContributionLimits,
  'safe-withdrawal-rate': describePortfolioWithdrawal,
  'financial-independence': describeRetirementTarget,
  'capital-gains-tax': describeUnrealizedGain,
  'cost-basis': describeUnrealizedGain,
  'tax-loss-harvesting': describeLargestLoss,
};

export function findPersonalNote(lesson: Lesson, investor: Investor | null): LessonNote | null {
  if (!investor) return null;
  if (lesson.is_us_only && !usesUsAccounts(investor)) {
    return {
      text: 'These are US rules. You live elsewhere, so check what applies in your country.',
      dataKind: 'situation',
    };
  }
  return PERSONAL_NOTE_BUILDERS[lesson.slug]?.(investor) ?? null;
}
