import { bisect, sum } from 'simple-statistics';

import type { ValuationInputs } from '../api/valuation';
import { Decimal, type DecimalValue } from '../math/decimal';

const PROJECTION_YEAR_COUNT = 10;
export const DISCOUNT_RATE = 0.09;
export const TERMINAL_GROWTH_RATE = 0.025;
export const MAX_GROWTH_RATE = 0.15;

/** The assumptions that a user may try. The discount rate must stay above terminal growth. */
export const WHAT_IF_RANGES = {
  growth_rate: { minPct: -10, maxPct: 40 },
  discount_rate: { minPct: 5, maxPct: 15 },
};

const SIGNIFICANT_DIGITS = 10;
const MIN_IMPLIED_GROWTH_RATE = -0.5;
const MAX_IMPLIED_GROWTH_RATE = 1;
const MAX_BISECTION_STEPS = 40;
const GROWTH_RATE_TOLERANCE = 1e-7;

export type Assumptions = Pick<ValuationInputs, keyof typeof WHAT_IF_RANGES>;

export type ModelInputs = Pick<
  ValuationInputs,
  'latest_fcf' | 'shares_out' | 'growth_rate' | 'discount_rate' | 'terminal_growth_rate'
>;

type ProjectedYear = { yearOffset: number; cashFlow: number; presentValue: number };

export type CashFlowProjection = {
  years: ProjectedYear[];
  /** The present value of `years`. */
  projectedValue: number;
  /** The present value of all later years. */
  terminalValue: number;
  totalValue: number;
  valuePerShare: string;
};

/** Grows the latest free cash flow for ten years and discounts each at its year end. */
export function projectCashFlows(inputs: ModelInputs): CashFlowProjection {
  const { discount_rate, terminal_growth_rate } = inputs;
  const years = Array.from({ length: PROJECTION_YEAR_COUNT }, (_, index) =>
    projectYear(inputs, index + 1),
  );
  const projectedValue = sum(years.map((year) => year.presentValue));
  const terminalMultiple = (1 + terminal_growth_rate) / (discount_rate - terminal_growth_rate);
  const terminalValue = projectYear(inputs, PROJECTION_YEAR_COUNT).presentValue * terminalMultiple;
  const totalValue = projectedValue + terminalValue;
  const valuePerShare = new Decimal(totalValue)
    .div(inputs.shares_out)
    .toSignificantDigits(SIGNIFICANT_DIGITS)
    .toFixed();
  return { years, projectedValue, terminalValue, totalValue, valuePerShare };
}

/** The growth rate at which the value per share equals `price`; null outside −50% to 100%. */
export function findImpliedGrowthRate(inputs: ModelInputs, price: DecimalValue): number | null {
  const calculateExcessValue = (growth_rate: number): number =>
    new Decimal(projectCashFlows({ ...inputs, growth_rate }).valuePerShare).minus(price).toNumber();
  const isInRange =
    calculateExcessValue(MIN_IMPLIED_GROWTH_RATE) < 0 &&
    calculateExcessValue(MAX_IMPLIED_GROWTH_RATE) > 0;
  if (!isInRange) return null;
  return bisect(
    calculateExcessValue,
    MIN_IMPLIED_GROWTH_RATE,
    MAX_IMPLIED_GROWTH_RATE,
    MAX_BISECTION_STEPS,
    GROWTH_RATE_TOLERANCE,
  );
}

function projectYear(inputs: ModelInputs, yearOffset: number): ProjectedYear {
  const cashFlow = Number(inputs.latest_fcf) * (1 + inputs.growth_rate) ** yearOffset;
  return {
    yearOffset,
    cashFlow,
    presentValue: cashFlow / (1 + inputs.discount_rate) ** yearOffset,
  };
}
