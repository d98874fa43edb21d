import type { FinancialYear } from '../api/valuation';
import { Decimal } from '../math/decimal';

export const FISCAL_YEAR_COUNT = 5;

export type ShareCount = {
  /** All classes, as filed. */
  shares: string;
  as_of: string;
  /** Splits up to this date are already reflected in `shares`. */
  split_adjusted_through: string;
};

export type Fundamentals = {
  currency: string;
  /** Up to `FISCAL_YEAR_COUNT` years, oldest first. */
  financials: FinancialYear[];
  share_count: ShareCount | null;
  filings_url: string | null;
};

export const EMPTY_FUNDAMENTALS: Fundamentals = {
  currency: 'USD',
  financials: [],
  share_count: null,
  filings_url: null,
};

export function addFreeCashFlow(year: Omit<FinancialYear, 'free_cash_flow'>): FinancialYear {
  const { op_cash_flow, capex } = year;
  const isComplete = op_cash_flow !== null && capex !== null;
  return {
    ...year,
    free_cash_flow: isComplete ? new Decimal(op_cash_flow).minus(capex).toFixed() : null,
  };
}
