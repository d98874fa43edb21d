import type { Goal } from '../api/profile';
import { Decimal } from '../math/decimal';
import {
  type Allocation,
  applyAllocation,
  calculateCurrentAllocation,
  calculateDrift,
  type ClassValues,
  convertToAllocation,
  mapClasses,
} from './allocation';
import { getGoalAllocation } from './allocationTables';
import { type FundingPayment, listFundingNeeds, payFundingNeeds, sumAmounts } from './fundingNeeds';
import { fundGoals } from './goalProjection';
import { type DatedGoal, listDatedGoals } from './goals';
import type { Investor } from './investor';
import { fillShortfalls, planPurchases, type Purchase } from './purchases';
import { netSales, planSales, type Sale } from './sales';
import { assignAssets, blendGoalAllocations, calculateTargetAllocation } from './targetAllocation';

/** Nothing is sold that this many months of contributions can correct. */
const CONTRIBUTION_WINDOW_MONTHS = 12;

export type MoneyRequest = {
  /** In whole cents. */
  amount: Decimal;
  /** A monthly plan covers the first month. */
  cadence: 'once' | 'monthly';
  /** Set when the money is for one stated goal. It is then invested apart from the holdings. */
  earmark?: Pick<DatedGoal, 'goal' | 'horizonYears'>;
  /** A split that the user chose. It replaces the target, and also applies apart from the holdings. */
  allocation?: Allocation;
  /** A fund that the user named. It is bought in place of a similar one if its fee is low. */
  preferredSymbol?: string;
};

export const NO_NEW_MONEY: MoneyRequest = { amount: new Decimal(0), cadence: 'once' };

/** Payments plus purchases, less sales, equal the request's amount. */
export type MoneyPlan = {
  request: MoneyRequest;
  sales: Sale[];
  payments: FundingPayment[];
  purchases: Purchase[];
  target: Allocation;
  /** The goals that the money serves. */
  goals: Goal[];
  currentValues: ClassValues;
  resultingValues: ClassValues;
};

/** Sends the amount, and the proceeds of `sales`, to the funding needs and invests the rest. */
export function planMoney(
  investor: Investor,
  request: MoneyRequest,
  sales: Sale[] = [],
): MoneyPlan {
  const { situation, portfolio } = investor;
  const budget = request.amount.plus(sumAmounts(sales));
  const payments = payFundingNeeds(listFundingNeeds(situation), budget);
  const investedAmount = budget.minus(sumAmounts(payments));
  const target =
    request.allocation ??
    getRequestTarget(investor, request, investedAmount.minus(sumAmounts(sales)));
  const goals = (request.earmark ? [request.earmark] : listDatedGoals(investor)).map(
    ({ goal }) => goal,
  );

  const currentValues = calculateCurrentAllocation(
    request.earmark || request.allocation ? [] : portfolio.holdings,
  ).classValues;
  const soldValues = calculateCurrentAllocation(
    sales.map(({ holding, amount }) => ({ ...holding, value: amount.toFixed() })),
  ).classValues;
  const remainingValues = mapClasses((assetClass) =>
    Decimal.max(currentValues[assetClass].minus(soldValues[assetClass]), 0),
  );
  const purchases = planPurchases({
    amount: investedAmount,
    target,
    classValues: remainingValues,
    holdings: portfolio.holdings,
    preferredSymbol: request.preferredSymbol,
    hasIncomeGoal: goals.includes('income'),
  });
  const boughtValues = sumPurchasesByClass(purchases);
  const resultingValues = mapClasses((assetClass) =>
    remainingValues[assetClass].plus(boughtValues[assetClass]),
  );
  return {
    request,
    sales,
    payments,
    purchases,
    target,
    goals,
    currentValues,
    resultingValues,
  };
}

/** Corrects drift with the request's amount and a year of contributions, and sells for the rest. */
export function planRebalancing(investor: Investor, request: MoneyRequest): MoneyPlan {
  const newMoney =
    request.cadence === 'monthly'
      ? request.amount.times(CONTRIBUTION_WINDOW_MONTHS)
      : new Decimal(investor.situation.monthly_contribution ?? 0)
          .times(CONTRIBUTION_WINDOW_MONTHS)
          .plus(request.amount);
  const { target, currentValues, resultingValues } = planMoney(investor, {
    amount: newMoney,
    cadence: 'once',
  });
  const futureAllocation = convertToAllocation(resultingValues);
  if (!futureAllocation || !calculateDrift(futureAllocation, target).needsRebalancing) {
    return planMoney(investor, request);
  }
  const futureTotal = Decimal.sum(...Object.values(resultingValues));
  const excessValues = mapClasses((assetClass) =>
    currentValues[assetClass].minus(futureTotal.times(target[assetClass]).div(100)),
  );
  const { sales, purchases } = planMoney(investor, request, planSales(investor, excessValues));
  // Today's target can differ from the one a year ahead, and would then buy back what was sold.
  return planMoney(investor, request, netSales(sales, sumPurchasesByClass(purchases)));
}

/** The sales that raise `amount`, or as much of it as they can, from the most overweight classes. */
export function planWithdrawal(investor: Investor, amount: Decimal): Sale[] {
  const { classValues, classifiedValue } = calculateCurrentAllocation(investor.portfolio.holdings);
  const saleAmount = Decimal.min(amount, classifiedValue);
  const targetValues = applyAllocation(
    calculateTargetAllocation(investor),
    classifiedValue.minus(saleAmount),
  );
  const excessValues = mapClasses((assetClass) =>
    classValues[assetClass].minus(targetValues[assetClass]),
  );
  return planSales(investor, fillShortfalls(excessValues, saleAmount));
}

export function sumPurchasesByClass(purchases: readonly Purchase[]): ClassValues {
  return mapClasses((assetClass) =>
    sumAmounts(purchases.filter(({ fund }) => fund.assetClass === assetClass)),
  );
}

function getRequestTarget(
  investor: Investor,
  { cadence, earmark }: MoneyRequest,
  newMoney: Decimal,
): Allocation {
  const riskBand = investor.profile.risk_band;
  if (earmark) return getGoalAllocation(earmark.goal, earmark.horizonYears, riskBand);
  if (cadence === 'once' || newMoney.lte(0)) return calculateTargetAllocation(investor, newMoney);
  // A goal needs far less of a monthly amount than of a single one.
  const contributions = fundGoals(investor, newMoney).map((goal) => ({
    ...goal,
    assignedAmount: goal.monthlyContribution,
  }));
  const assets = assignAssets(investor, new Decimal(investor.portfolio.total_value));
  return blendGoalAllocations([...assets, ...contributions], riskBand);
}
