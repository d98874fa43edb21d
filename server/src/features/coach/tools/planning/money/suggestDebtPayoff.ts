import type { Debt } from '@keelson/core/api/situation';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import { calculateExcessSavings } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES } from '@keelson/core/planning/labels';
import { type MoneyPlan, planMoney, planWithdrawal } from '@keelson/core/planning/moneyPlan';
import { STARTER_FUND_MONTHS } from '@keelson/core/planning/thresholds';

import { describeSales } from '../trades/saleSentences';

const RETIREMENT_SOURCE_PATTERN =
  /\b(?:use|from|out|raid|tap|into)\b.{0,12}\b(?:40[13] ?\(?[kb]|ira|retirement).* to (?:pay|clear)/i;
const SAVINGS_SOURCE_PATTERN =
  /\b(?:use|using|from|with|dip into|drain|empty|raid|throw)\b.{0,12}\b(?:savings|emergency fund)/i;
const SPLIT_PATTERN = /\b(?:split\w*|half|do both|of (?:both|each)|50.50)\b/i;
const SALE_SOURCE_PATTERN =
  /\b(?:sell|cash out|liquidate|(?:use|from) (?:my |the )?(?:investments|brokerage|stocks|shares))/i;

/** Without `plan`, the debt is repaid from the monthly amount. */
type Payoff = { headline: string; plan?: MoneyPlan };

/** The verdict on a way to repay high-interest `debt` that `text` proposes; null when it proposes none. */
export function suggestDebtPayoff(text: string, debt: Debt, investor: Investor): Payoff | null {
  const name = DEBT_PHRASES[debt.type];
  if (RETIREMENT_SOURCE_PATTERN.test(text)) {
    return {
      headline: `Repay your ${name} from your pay: an early retirement withdrawal usually costs tax and a penalty.`,
    };
  }
  if (SPLIT_PATTERN.test(text)) {
    return { headline: `I wouldn’t split it: every dollar does more on your ${name}.` };
  }
  if (SAVINGS_SOURCE_PATTERN.test(text)) {
    const amount = Decimal.min(
      calculateExcessSavings(investor.situation, STARTER_FUND_MONTHS),
      debt.balance,
    );
    if (amount.isZero())
      return {
        headline: `Keep a month of spending in savings, and repay your ${name} from your pay.`,
      };
    return {
      headline: `Yes, put ${formatExactUsd(amount)} of your savings on your ${name}: you keep at least a month of spending.`,
      plan: planMoney(investor, { amount, cadence: 'once' }),
    };
  }
  const sales = SALE_SOURCE_PATTERN.test(text)
    ? planWithdrawal(investor, new Decimal(debt.balance))
    : [];
  if (sales.length === 0) return null;
  return {
    headline: `Yes, if they are outside a retirement account: sell ${describeSales(sales)}.`,
    plan: planMoney(investor, { amount: new Decimal(0), cadence: 'once' }, sales),
  };
}
