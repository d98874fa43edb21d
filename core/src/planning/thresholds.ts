import type { RiskBand } from '../api/profile';
import type { DebtType } from '../api/situation';

// The figures in this module are as of 2027-01-08.

export const FUNDING_ORDER_SOURCE = {
  title: 'Order of priorities, after the Bogleheads wiki',
  as_of: null,
  url: 'https://www.bogleheads.org/wiki/Prioritizing_investments',
};

// whitecoatinvestor.com/hrf_faq/what-order-should-i-fund-my-accounts-in
export const HIGH_INTEREST_APR_PCT = 8;
export const LOW_INTEREST_APR_PCT = 4;

/** Used when the user names a debt without its rate; the answer then says so. Our own choices. */
export const ASSUMED_APR_PCT: Record<DebtType, number> = {
  credit_card: 22,
  student_loan: 6,
  car_loan: 7,
  mortgage: 6.5,
  other: 12,
};

// thecrunch.co/newsletter/prioritizing-your-money
export const STARTER_FUND_MONTHS = 1;
export const EMERGENCY_FUND_MONTHS = { steadyIncome: 3, variableIncome: 6 };

/** The part of a salary before tax that is paid out. */
export const ASSUMED_TAKE_HOME_PCT = 80;

/** Of take-home pay. They equal the common guides of 28% and 10% of pay before tax. */
export const MAX_SHARE_OF_INCOME_PCT = { home: 35, car: 12.5 };
export const ASSUMED_DOWN_PAYMENT_PCT = 20;

// Vanguard, Best Practices for Portfolio Rebalancing (2010); second-hand.
export const DRIFT_THRESHOLD_PCT = 5;

/**
 * The largest weight of one stock or narrow fund. A design choice around T. Rowe Price's "review
 * above 5%, act above 10%"; second-hand.
 */
export const SINGLE_STOCK_LIMIT_PCT: Record<RiskBand, number> = {
  conservative: 3,
  balanced: 5,
  aggressive: 10,
};

// Bengen (1994) and the Trinity study (1998); second-hand.
export const STANDARD_RETIREMENT_YEARS = 30;
export const WITHDRAWAL_RATE_PCT = { standardRetirement: 4, longRetirement: 3.5 };
