import { GOALS, RISK_BANDS } from '@keelson/core/api/profile';
import { DEBT_TYPES, type SituationUpdate } from '@keelson/core/api/situation';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { Decimal } from '@keelson/core/math/decimal';
import type { Investor, InvestorProfile } from '@keelson/core/planning/investor';
import { mergeSituation, UNKNOWN_SITUATION } from '@keelson/core/planning/situation';
import { calculatePortfolioFigures } from '@keelson/core/portfolio/portfolioFigures';
import fc from 'fast-check';

export const TEST_YEAR = 2027;
const SHARE_PRICE = '100';
const SHARE_COST = '80';

type TestInvestorOptions = Partial<InvestorProfile> & {
  situation?: SituationUpdate;
  /** Dollar values by symbol. Every share is priced at $100 and cost $80. */
  holdings?: Record<string, number | string>;
};

/** By default a balanced investor, 25 years from retirement, with no holdings and no known facts. */
export function createTestInvestor({
  situation = {},
  holdings = {},
  ...profile
}: TestInvestorOptions = {}): Investor {
  const lots = Object.entries(holdings).map(([symbol, value]) => ({
    symbol,
    asset_type: findCatalogEtf(symbol) ? 'etf' : 'stock',
    quantity: new Decimal(value).div(SHARE_PRICE).toFixed(),
    avg_cost: SHARE_COST,
    currency: 'USD',
  }));
  const quotes = new Map(
    lots.map(({ symbol }) => [symbol, { symbol, price: SHARE_PRICE, change: '0' }]),
  );
  return {
    profile: {
      goals: ['retirement'],
      horizon_years: 25,
      risk_score: 15,
      risk_band: 'balanced',
      ...profile,
    },
    situation: mergeSituation(UNKNOWN_SITUATION, situation),
    portfolio: calculatePortfolioFigures(lots, {
      quotes,
      instruments: new Map(),
      usdRates: new Map(),
    }),
    currentYear: TEST_YEAR,
  };
}

/** Decimal strings in whole cents, spread over every order of magnitude up to `maxAmount`. */
export function createAmountArbitrary(maxAmount: number) {
  return fc
    .integer({ min: 0, max: 1000 })
    .map((step) => (Math.round((100 * maxAmount) ** (step / 1000)) / 100).toFixed(2));
}

const debtArbitrary = fc.record({
  type: fc.constantFrom(...DEBT_TYPES),
  balance: createAmountArbitrary(100_000),
  apr_pct: fc.constantFrom(0, 3.5, 7.99, 8, 12, 24),
});

const goalTargetArbitrary = fc.record({
  target_amount: fc.option(createAmountArbitrary(3_000_000)),
  target_year: fc.option(fc.integer({ min: TEST_YEAR - 1, max: TEST_YEAR + 30 })),
});

export const investorOptionsArbitrary = fc.record({
  goals: fc.shuffledSubarray([...GOALS], { minLength: 1 }),
  horizon_years: fc.integer({ min: 1, max: 50 }),
  risk_band: fc.constantFrom(...RISK_BANDS),
  situation: fc.record({
    monthly_income: fc.option(createAmountArbitrary(30_000)),
    has_variable_income: fc.option(fc.boolean()),
    monthly_expenses: fc.option(createAmountArbitrary(20_000)),
    emergency_savings: fc.option(createAmountArbitrary(200_000)),
    debts: fc.option(fc.array(debtArbitrary, { maxLength: 3 })),
    has_unclaimed_employer_match: fc.option(fc.boolean()),
    monthly_contribution: fc.option(createAmountArbitrary(10_000)),
    external_investment_value: fc.option(createAmountArbitrary(1_000_000)),
    goal_targets: fc.dictionary(fc.constantFrom(...GOALS), goalTargetArbitrary),
  }),
  holdings: fc.dictionary(
    fc.constantFrom('VTI', 'VOO', 'VXUS', 'BND', 'SGOV', 'SCHD', 'AOR', 'GLD', 'XLK', 'NVDA', 'KO'),
    createAmountArbitrary(500_000),
  ),
});
