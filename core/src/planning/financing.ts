import type { Situation } from '../api/situation';
import { calculateLoan } from '../calculators/debt';
import { Decimal } from '../math/decimal';
import { ASSUMED_APR_PCT, ASSUMED_DOWN_PAYMENT_PCT, MAX_SHARE_OF_INCOME_PCT } from './thresholds';

export type FinancedKind = keyof typeof MAX_SHARE_OF_INCOME_PCT;

export type PurchaseLoan = {
  downPayment: Decimal;
  aprPct: number;
  years: number;
  /** In whole dollars. */
  monthlyPayment: Decimal;
};

const DEFAULT_TERMS: Record<FinancedKind, Pick<PurchaseLoan, 'aprPct' | 'years'>> = {
  home: { aprPct: ASSUMED_APR_PCT.mortgage, years: 30 },
  car: { aprPct: ASSUMED_APR_PCT.car_loan, years: 4 },
};

/** A payment is linear in the price. This one is large enough to make its rounding negligible. */
const REFERENCE_PRICE = new Decimal(10_000_000);

/** The loan for `price`, on the default terms except those in `typedTerms`. */
export function financePurchase(
  kind: FinancedKind,
  price: Decimal,
  typedTerms: Partial<Pick<PurchaseLoan, 'downPayment' | 'aprPct'>> = {},
): PurchaseLoan {
  const { years } = DEFAULT_TERMS[kind];
  const aprPct = typedTerms.aprPct ?? DEFAULT_TERMS[kind].aprPct;
  const downPayment = typedTerms.downPayment ?? price.times(ASSUMED_DOWN_PAYMENT_PCT).div(100);
  const amount = price.minus(downPayment).toNumber();
  const { monthlyPayment } = calculateLoan({ amount, apr_pct: aprPct, years });
  return { downPayment, aprPct, years, monthlyPayment: new Decimal(monthlyPayment).round() };
}

/** The most that `kind` should cost a month; 0 when the income is unknown. */
export function calculatePaymentLimit(kind: FinancedKind, { monthly_income }: Situation): Decimal {
  return new Decimal(monthly_income ?? 0).times(MAX_SHARE_OF_INCOME_PCT[kind]).div(100);
}

/** The price that `monthlyPayment` buys on the default terms. */
export function calculateFinancedPrice(kind: FinancedKind, monthlyPayment: Decimal): Decimal {
  const referencePayment = financePurchase(kind, REFERENCE_PRICE).monthlyPayment;
  return REFERENCE_PRICE.times(monthlyPayment).div(referencePayment);
}
