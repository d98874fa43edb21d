import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import { calculateGrowth } from '@keelson/core/calculators/growth';
import { calculateWithdrawal } from '@keelson/core/calculators/withdrawal';
import {
  formatApproximateUsd,
  formatExactPct,
  formatPct,
  formatUsd,
} from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { getAge } from '@keelson/core/planning/accountTypes';
import { calculateCurrentAllocation } from '@keelson/core/planning/allocation';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { hasSizeLimit } from '@keelson/core/planning/positionLimits';
import { getWithdrawalRule, type WithdrawalRule } from '@keelson/core/planning/retirement';
import { calculateWorstStressLoss } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';
import { describeInvestor, describeRiskBand } from '@keelson/core/profile/labels';

import { createCalculatorCard } from '../lessonReferences';
import type { LessonNote } from './lessonNote';

const MAX_NAMED_HOLDING_COUNT = 3;

/** Whole dollars; 0 for an empty portfolio. */
export function getPortfolioValue({ portfolio }: Investor): number {
  return Math.round(Number(portfolio.total_value));
}

export function describeLargestPosition({ portfolio, profile }: Investor): LessonNote | null {
  const holding = portfolio.holdings.find(hasSizeLimit);
  if (!holding?.weight_pct) return null;
  const limitPct = SINGLE_STOCK_LIMIT_PCT[profile.risk_band];
  return {
    text:
      `Your biggest single bet is ${holding.symbol}, at ${formatPct(holding.weight_pct)} of your portfolio. ` +
      `That is ${holding.weight_pct > limitPct ? 'above' : 'within'} the ${limitPct}% I suggest for ${describeRiskBand(profile.risk_band)}.`,
    dataKind: 'portfolio',
    followUp: { text: 'How diversified am I?', intent: 'portfolio_analysis' },
  };
}

export function describeFeeCost(investor: Investor): LessonNote | null {
  const amount = getPortfolioValue(investor);
  if (amount === 0) return null;
  const inputs = resolveCalculatorInputs('fee_drag', { amount });
  const { firstYearFee, extraCost } = calculateFeeDrag(inputs);
  return {
    text:
      `On your ${formatUsd(amount, 0)} portfolio, a ${formatExactPct(inputs.fee_pct)} fee would be about ${formatApproximateUsd(firstYearFee)} a year. ` +
      `Over ${formatYears(inputs.years)} at a ${formatExactPct(inputs.return_pct)} return, it would leave you about ${formatApproximateUsd(extraCost)} behind a cheap index fund.`,
    dataKind: 'portfolio',
    calculatorCard: createCalculatorCard('fee_drag', { amount }),
    followUp: { text: 'What fees am I paying?', intent: 'portfolio_analysis' },
  };
}

export function describeLargestFund({ portfolio }: Investor): LessonNote | null {
  const holding = portfolio.holdings.find(({ symbol }) => findCatalogEtf(symbol)?.isBroad);
  const etf = holding && findCatalogEtf(holding.symbol);
  if (!holding?.value || !etf) return null;
  return {
    text:
      `You already own an example: ${formatUsd(holding.value, 0)} of ${etf.symbol}, an ETF that holds ` +
      `${ETF_CATEGORIES[etf.category].label} for about ${formatExactPct(etf.expenseRatioPct)} a year.`,
    dataKind: 'portfolio',
  };
}

export function describeOwnedStocks({ portfolio }: Investor): LessonNote | null {
  const symbols = portfolio.holdings
    .filter(({ asset_type }) => asset_type === 'stock')
    .slice(0, MAX_NAMED_HOLDING_COUNT)
    .map(({ symbol }) => symbol);
  if (symbols.length === 0) return null;
  return {
    text: `Your shares of ${joinList(symbols)} already make you a part owner.`,
    dataKind: 'portfolio',
  };
}

export function describeCurrentAllocation(investor: Investor): LessonNote {
  const { allocation } = calculateCurrentAllocation(investor.portfolio.holdings);
  const target = `As ${describeInvestor(investor.profile)}, your target is ${describeAllocation(calculateTargetAllocation(investor))}.`;
  if (!allocation) return { text: target, dataKind: 'situation' };
  return {
    text: `Your mix today is ${describeAllocation(allocation)}. ${target}`,
    dataKind: 'portfolio',
    followUp: { text: 'Should I rebalance?', intent: 'suggestion' },
  };
}

export function describeAssetClassWeight(
  investor: Investor,
  assetClass: 'bonds' | 'international_stocks',
): LessonNote | null {
  const { allocation } = calculateCurrentAllocation(investor.portfolio.holdings);
  if (!allocation) return null;
  const targetPct = calculateTargetAllocation(investor)[assetClass];
  return {
    text:
      `You have ${formatPct(allocation[assetClass], 0)} in ${FUND_ROLE_PHRASES[assetClass]}. ` +
      `As ${describeInvestor(investor.profile)}, your target is ${formatPct(targetPct, 0)}.`,
    dataKind: 'portfolio',
  };
}

export function describeStressLoss({ portfolio }: Investor): LessonNote | null {
  const { classValues } = calculateCurrentAllocation(portfolio.holdings);
  const { year, loss, lossPct } = calculateWorstStressLoss(classValues);
  if (loss.lte(0)) return null;
  return {
    text: `To make it real: in a year like ${year}, a mix like yours would have lost about ${formatApproximateUsd(loss)}, or ${formatPct(lossPct, 0)}.`,
    dataKind: 'portfolio',
    followUp: { text: 'How risky is my portfolio?', intent: 'portfolio_analysis' },
  };
}

export function describeUnrealizedGain({ portfolio }: Investor): LessonNote | null {
  const gain = Number(portfolio.total_gain);
  if (Math.abs(gain) < 1) return null;
  return {
    text:
      `Your holdings are worth ${formatUsd(Math.abs(gain), 0)} ${gain > 0 ? 'more' : 'less'} than the cost you recorded. ` +
      `That ${gain > 0 ? 'gain' : 'loss'} does not count for tax until you sell.`,
    dataKind: 'portfolio',
  };
}

export function describeLargestLoss({ portfolio }: Investor): LessonNote | null {
  const [holding] = portfolio.holdings
    .filter(({ gain }) => Number(gain) <= -1)
    .sort((first, second) => Number(first.gain) - Number(second.gain));
  if (!holding) return null;
  return {
    text: `Your largest loss on paper is ${formatUsd(-Number(holding.gain), 0)}, in ${holding.symbol}. It could offset gains only if you hold it in a taxable account.`,
    dataKind: 'portfolio',
  };
}

export function describePortfolioGrowth(investor: Investor): LessonNote | null {
  const amount = getPortfolioValue(investor);
  if (amount === 0) return null;
  const inputs = resolveCalculatorInputs('compound_growth', {
    amount,
    monthly_amount: 0,
    years: investor.profile.horizon_years,
    compounds_per_year: 1,
  });
  return {
    text:
      `If your ${formatUsd(amount, 0)} portfolio earned ${formatExactPct(inputs.return_pct)} a year, it would reach about ` +
      `${formatApproximateUsd(calculateGrowth(inputs).endingValue)} in ${formatYears(inputs.years)} with nothing added. Real returns vary.`,
    dataKind: 'portfolio',
    calculatorCard: createCalculatorCard('compound_growth', inputs),
  };
}

export function describePortfolioWithdrawal(investor: Investor): LessonNote | null {
  const amount = getPortfolioValue(investor);
  if (amount === 0) return null;
  const { ratePct, yearCount } = getInvestorWithdrawalRule(investor);
  const inputs = resolveCalculatorInputs('safe_withdrawal', { amount, withdrawal_pct: ratePct });
  const { yearlyIncome, monthlyIncome } = calculateWithdrawal(inputs);
  return {
    text:
      `For a retirement of ${yearCount} years I plan on ${formatExactPct(ratePct)}. At that rate, your ${formatUsd(amount, 0)} portfolio would pay about ` +
      `${formatApproximateUsd(yearlyIncome)} a year, or ${formatApproximateUsd(monthlyIncome)} a month, before tax.`,
    dataKind: 'portfolio',
    calculatorCard: createCalculatorCard('safe_withdrawal', inputs),
  };
}

export function suggestValuation({ portfolio }: Investor): LessonNote | null {
  const stock = portfolio.holdings.find(({ asset_type }) => asset_type === 'stock');
  if (!stock) return null;
  return {
    text: `You can see this for ${stock.symbol}, your largest stock, on [its page](/tickers/${stock.symbol}).`,
    dataKind: 'portfolio',
    followUp: { text: `Is ${stock.symbol} overvalued?`, intent: 'valuation' },
  };
}

/** The planner's rule for the age at which the user plans to retire. */
export function getInvestorWithdrawalRule(investor: Investor): WithdrawalRule {
  const age = getAge(investor);
  const retirement = listDatedGoals(investor).find(({ goal }) => goal === 'retirement');
  return getWithdrawalRule(age && retirement ? age + retirement.horizonYears : null);
}
