import { Decimal, sumDecimals } from '../math/decimal';
import type { Investor } from './investor';

type NetWorth = Record<'holdings' | 'otherInvestments' | 'savings' | 'debts' | 'total', Decimal>;

/** Unknown amounts count as 0. Property is not recorded, so it is left out, but a mortgage is not. */
export function calculateNetWorth({ portfolio, situation }: Investor): NetWorth {
  const assets = {
    holdings: new Decimal(portfolio.total_value),
    otherInvestments: new Decimal(situation.external_investment_value ?? 0),
    savings: new Decimal(situation.emergency_savings ?? 0),
  };
  const debts = sumDecimals((situation.debts ?? []).map((debt) => debt.balance));
  return { ...assets, debts, total: sumDecimals(Object.values(assets)).minus(debts) };
}
