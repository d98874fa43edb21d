import { describe, expect, test } from 'vitest';

import { addFreeCashFlow } from './fundamentals';
import { estimateIntrinsicValue } from './intrinsicValue';
import { describeGrowthBasis } from './labels';

const STOCK = { type: 'stock', cik: '1', is_depositary_receipt: false, is_preferred: false };
const TEN_SHARES = { shares: '10', as_of: '2026-02-01', split_adjusted_through: '2026-02-01' };
const FLAT_CASH_FLOWS = [100, 100, 100, 100, 100];

/** A null in `cashFlows` is a year without capex. */
function estimateValue(cashFlows, { security = {}, splits = [], ...overrides } = {}) {
  const financials = cashFlows.map((cashFlow, index) =>
    addFreeCashFlow({
      period_end: `${2021 + index}-12-31`,
      fiscal_year: 2021 + index,
      revenue: '1000',
      net_income: '80',
      op_cash_flow: String(cashFlow ?? 100),
      capex: cashFlow === null ? null : '0',
    }),
  );
  const fundamentals = { currency: 'USD', financials, share_count: TEN_SHARES, ...overrides };
  return estimateIntrinsicValue({ ...STOCK, ...security }, fundamentals, splits);
}

const getValue = (...parameters) => Number(estimateValue(...parameters).intrinsic_value);

describe('formula', () => {
  test('a flat cash flow of 100 on 10 shares is worth 130.79', () => {
    expect(getValue(FLAT_CASH_FLOWS)).toBeCloseTo(130.79, 2);
  });

  test('10% growth over four elapsed years is worth 406.96', () => {
    expect(getValue([100, 110, 121, 133.1, 146.41])).toBeCloseTo(406.96, 2);
  });

  test('growth above 15% is clipped', () => {
    expect(estimateValue([10, 20, 40, 70, 100]).inputs).toMatchObject({
      growth_rate: 0.15,
      growth_basis: 'capped',
    });
  });

  test('a decline is clipped to zero growth', () => {
    expect(estimateValue([200, 180, 150, 120, 100]).inputs).toMatchObject({
      growth_rate: 0,
      growth_basis: 'floored',
    });
  });

  test.each([0, -50])('a first cash flow of %d gives zero growth', (firstCashFlow) => {
    expect(getValue([firstCashFlow, 20, 40, 70, 100])).toBeCloseTo(130.79, 2);
  });

  test('zero growth after a negative first year is explained', () => {
    expect(describeGrowthBasis(estimateValue([-50, 20, 100]).inputs)).toContain(
      'wasn’t positive in 2021',
    );
  });

  test('a year without capex still counts as elapsed', () => {
    expect(estimateValue([100, null, 121, 133.1, 146.41]).inputs.growth_rate).toBeCloseTo(0.1, 10);
  });
});

describe('splits', () => {
  const createSplit = (execution_date) => ({ execution_date, split_from: 1, split_to: 10 });

  test('a split after the share count divides the value per share', () => {
    expect(getValue(FLAT_CASH_FLOWS, { splits: [createSplit('2026-02-02')] })).toBeCloseTo(
      13.079,
      3,
    );
  });

  test('a split that the share count reflects is not applied again', () => {
    expect(getValue(FLAT_CASH_FLOWS, { splits: [createSplit('2026-02-01')] })).toBeCloseTo(
      130.79,
      2,
    );
  });
});

test('three years are enough', () => {
  expect(getValue([100, 100, 100])).toBeCloseTo(130.79, 2);
});

test.each([
  ['latest_fcf_not_positive', [100, 100, 0], {}],
  ['latest_fcf_not_positive', [100, 100, -1], {}],
  ['too_few_years', [100, 100], {}],
  ['too_few_years', [], {}],
  ['too_few_years', [null, null, null, 100, 100], {}],
  ['capex_missing', [100, 100, 100, 100, null], {}],
  ['share_count_missing', FLAT_CASH_FLOWS, { share_count: null }],
  ['non_usd_currency', FLAT_CASH_FLOWS, { currency: 'TWD' }],
  ['depositary_receipt', FLAT_CASH_FLOWS, { security: { is_depositary_receipt: true } }],
  ['not_common_stock', FLAT_CASH_FLOWS, { security: { is_preferred: true } }],
  ['no_cik', FLAT_CASH_FLOWS, { security: { cik: null } }],
  ['etf', FLAT_CASH_FLOWS, { security: { type: 'etf' } }],
])('there is no value for reason %s with cash flows %j', (reason, cashFlows, options) => {
  expect(estimateValue(cashFlows, options)).toMatchObject({
    reason,
    intrinsic_value: null,
    inputs: null,
  });
});
