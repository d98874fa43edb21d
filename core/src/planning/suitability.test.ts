import { describe, expect, it } from 'vitest';

import { createTestInvestor } from '../../../test/support/testInvestor';
import { selectStockIdeas } from './stockIdeas';
import { assessPurchase, assessSale } from './suitability';

const ON_TARGET_HOLDINGS = { VTI: 45_000, VXUS: 30_000, BND: 25_000 };

describe('assessPurchase', () => {
  it.each([
    ['conservative', 3000],
    ['balanced', 5000],
    ['aggressive', 10_000],
  ] as const)(
    'limits a %s investor with $100,000 to $%i of one stock',
    (risk_band, expectedAmount) => {
      const investor = createTestInvestor({ risk_band, holdings: ON_TARGET_HOLDINGS });
      expect(assessPurchase(investor, 'AAPL').maxAmount.toNumber()).toBe(expectedAmount);
    },
  );

  it.each([
    ['over_limit', 'NVDA', { holdings: { NVDA: 24, VTI: 76 } }],
    [
      'funding_need',
      'VTI',
      { situation: { debts: [{ type: 'credit_card', balance: '1', apr_pct: 8 }] } },
    ],
    ['short_horizon', 'VTI', { goals: ['house'], horizon_years: 2 }],
    ['leverage', 'TQQQ', { risk_band: 'aggressive' }],
    ['overweight_class', 'VOO', { holdings: { VTI: 1000 } }],
  ])('is unsuitable for reason %s', (reason, symbol, options) => {
    expect(assessPurchase(createTestInvestor(options), symbol)).toMatchObject({
      verdict: 'unsuitable',
      reason,
    });
  });

  it('puts no size limit on a broad fund', () => {
    expect(
      assessPurchase(createTestInvestor({ holdings: ON_TARGET_HOLDINGS }), 'VTI').verdict,
    ).toBe('suitable');
  });
});

describe('assessSale', () => {
  it('trims a stock to its size limit', () => {
    const investor = createTestInvestor({ holdings: { VTI: 76_000, NVDA: 24_000 } });
    expect(assessSale(investor, investor.portfolio.holdings[1]).sale.amount.toNumber()).toBe(
      19_000,
    );
  });

  it('keeps a broad fund that is on target', () => {
    const investor = createTestInvestor({ holdings: ON_TARGET_HOLDINGS });
    expect(assessSale(investor, investor.portfolio.holdings[0])).toEqual({ verdict: 'hold' });
  });
});

describe('selectStockIdeas', () => {
  function createCandidate(symbol, overrides = {}) {
    return {
      instrument: { symbol, short_name: symbol, type: 'stock', logo_url: null, sector: 'energy' },
      price: '50',
      valuation: { label: 'undervalued', intrinsic_value: '80', financials: [] },
      activity: null,
      dividendYieldPct: 3,
      volatilityPct: 20,
      maxDrawdownPct: 30,
      ...overrides,
    };
  }

  function selectSymbols(candidates, options?) {
    return selectStockIdeas(createTestInvestor(options), candidates).map((idea) => idea.symbol);
  }

  it('never selects on the valuation label alone', () => {
    expect(selectSymbols([createCandidate('XOM', { dividendYieldPct: 0 })])).toEqual([]);
  });

  it.each([
    ['conservative', []],
    ['aggressive', ['XOM']],
  ])('filters a volatile stock by the %s band', (risk_band, expected) => {
    expect(selectSymbols([createCandidate('XOM', { volatilityPct: 40 })], { risk_band })).toEqual(
      expected,
    );
  });

  it('skips a stock that is already held', () => {
    expect(selectSymbols([createCandidate('XOM')], { holdings: { XOM: 100 } })).toEqual([]);
  });

  it('takes one stock from a sector', () => {
    expect(selectSymbols([createCandidate('XOM'), createCandidate('CVX')])).toEqual(['XOM']);
  });
});
