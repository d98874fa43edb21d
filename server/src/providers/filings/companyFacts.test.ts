import { describe, expect, test } from 'vitest';

import {
  buildCompanyFacts,
  CAPEX_TAG,
  CASH_FLOW_TAG,
  COVER_SHARES_TAG,
  createAnnualFact,
  createShareFact,
  REVENUE_TAG,
} from '../../../../test/fakes/edgarDocuments';
import { parseCompanyFacts } from './companyFacts';

const CONTRACT_REVENUE_TAG = 'us-gaap:RevenueFromContractWithCustomerExcludingAssessedTax';
const BALANCE_SHEET_SHARES_TAG = 'us-gaap:CommonStockSharesOutstanding';
const WEIGHTED_SHARES_TAG = 'us-gaap:WeightedAverageNumberOfDilutedSharesOutstanding';

const parseFacts = (factsByTag) => parseCompanyFacts(buildCompanyFacts(factsByTag));
const listField = (field, factsByTag) =>
  parseFacts(factsByTag).financials.map((year) => year[field]);

describe('annual figures', () => {
  test('the latest five years are returned, oldest first', () => {
    const facts = [2025, 2019, 2020, 2021, 2022, 2023, 2024].map((year) =>
      createAnnualFact(`${year}-12-31`, 1),
    );

    expect(listField('fiscal_year', { [REVENUE_TAG]: facts })).toEqual([
      2021, 2022, 2023, 2024, 2025,
    ]);
  });

  test('a restated figure replaces the original', () => {
    const facts = [
      createAnnualFact('2025-12-31', 90, { form: '10-K/A', filed: '2026-06-01' }),
      createAnnualFact('2025-12-31', 100),
    ];

    expect(listField('revenue', { [REVENUE_TAG]: facts })).toEqual(['90']);
  });

  test.each([
    ['a quarter in a 10-K', '2025-12-31', { start: '2025-10-01' }],
    ['twelve months in a 10-Q', '2026-03-31', { form: '10-Q' }],
    ['a rounded figure in a proxy statement', '2025-12-31', { form: 'DEF 14A', frame: 'CY2025' }],
  ])('%s is ignored', (_name, end, overrides) => {
    const facts = [
      createAnnualFact('2025-12-31', 100),
      createAnnualFact(end, 7, { filed: '2026-06-01', ...overrides }),
    ];

    expect(listField('revenue', { [REVENUE_TAG]: facts })).toEqual(['100']);
  });

  test.each([CONTRACT_REVENUE_TAG, 'ifrs-full:Revenue'])(
    'a year reported under %s is found',
    (tag) => {
      const facts = {
        [REVENUE_TAG]: [createAnnualFact('2024-12-31', 100)],
        [tag]: [createAnnualFact('2025-12-31', 110)],
      };

      expect(listField('revenue', facts)).toEqual(['100', '110']);
    },
  );

  test('total revenue is preferred to contract revenue that was filed later', () => {
    const facts = {
      [CONTRACT_REVENUE_TAG]: [createAnnualFact('2025-12-31', 80, { filed: '2027-02-01' })],
      [REVENUE_TAG]: [createAnnualFact('2025-12-31', 100)],
    };

    expect(listField('revenue', facts)).toEqual(['100']);
  });

  test('free cash flow is operating cash flow less capex', () => {
    const facts = {
      [CASH_FLOW_TAG]: [createAnnualFact('2025-12-31', 100)],
      [CAPEX_TAG]: [createAnnualFact('2025-12-31', 30)],
    };

    expect(listField('free_cash_flow', facts)).toEqual(['70']);
  });

  test('missing capex is null and not 0', () => {
    const { financials } = parseFacts({ [CASH_FLOW_TAG]: [createAnnualFact('2025-12-31', 100)] });

    expect(financials).toMatchObject([{ capex: null, free_cash_flow: null }]);
  });

  test('a mistyped end date adds no second year', () => {
    const facts = {
      [CASH_FLOW_TAG]: [createAnnualFact('2025-12-27', 100)],
      [REVENUE_TAG]: [createAnnualFact('2025-12-31', 500)],
    };

    expect(listField('period_end', facts)).toEqual(['2025-12-27']);
  });

  test('the reporting currency is preferred to a translation into dollars', () => {
    const facts = [
      createAnnualFact('2024-12-31', 3000, { unit: 'TWD' }),
      createAnnualFact('2025-12-31', 3200, { unit: 'TWD' }),
      createAnnualFact('2025-12-31', 100),
    ];

    expect(parseFacts({ [CASH_FLOW_TAG]: facts })).toMatchObject({
      currency: 'TWD',
      financials: [{ op_cash_flow: '3000' }, { op_cash_flow: '3200' }],
    });
  });

  test('a filer without annual reports has no years', () => {
    expect(parseFacts({})).toEqual({ currency: 'USD', financials: [], share_count: null });
  });
});

describe('fiscal year labels', () => {
  test('a later filing that repeats a year does not relabel it', () => {
    const laterFiling = { fy: 2025, filed: '2026-02-14' };
    const facts = [
      createAnnualFact('2024-12-31', 1),
      createAnnualFact('2024-12-31', 1, laterFiling),
      createAnnualFact('2025-12-31', 2, laterFiling),
    ];

    expect(listField('fiscal_year', { [REVENUE_TAG]: facts })).toEqual([2024, 2025]);
  });

  test('a year seen only as a comparative is counted back', () => {
    const filing = { fy: 2025, filed: '2026-03-20' };
    const facts = [
      createAnnualFact('2025-02-02', 1, filing),
      createAnnualFact('2026-02-01', 2, filing),
    ];

    expect(listField('fiscal_year', { [REVENUE_TAG]: facts })).toEqual([2024, 2025]);
  });

  test('two 52-week years can end in one calendar year', () => {
    const facts = [
      createAnnualFact('2023-01-01', 1, { fy: 2022 }),
      createAnnualFact('2023-12-31', 2),
    ];

    expect(listField('fiscal_year', { [REVENUE_TAG]: facts })).toEqual([2022, 2023]);
  });
});

describe('share count', () => {
  const getShareCount = (facts) =>
    parseFacts({ [REVENUE_TAG]: [createAnnualFact('2025-12-31', 1)], ...facts }).share_count;
  const weightedAverage = { [WEIGHTED_SHARES_TAG]: [createShareFact('2025-12-31', 900)] };

  test('the newest cover page is used, including that of a 10-Q', () => {
    const facts = [
      createShareFact('2026-04-20', 880, { form: '10-Q' }),
      createShareFact('2026-02-01', 890),
    ];

    expect(getShareCount({ [COVER_SHARES_TAG]: facts, ...weightedAverage })).toEqual({
      shares: '880',
      as_of: '2026-04-20',
      split_adjusted_through: '2026-04-20',
    });
  });

  test('classes on one cover page are summed', () => {
    const facts = [createShareFact('2026-02-01', 700), createShareFact('2026-02-01', 150)];

    expect(getShareCount({ [COVER_SHARES_TAG]: facts }).shares).toBe('850');
  });

  test('without a cover count, the balance sheet total is used', () => {
    const facts = [createShareFact('2025-12-31', 870)];

    expect(getShareCount({ [BALANCE_SHEET_SHARES_TAG]: facts, ...weightedAverage }).shares).toBe(
      '870',
    );
  });

  test.each([
    ['stale', createShareFact('2010-10-27', 800)],
    ['zero', createShareFact('2026-02-01', 0)],
    ['placeholder', createShareFact('2026-02-01', 100)],
  ])('a %s cover count gives way to the weighted average', (_name, fact) => {
    expect(getShareCount({ [COVER_SHARES_TAG]: [fact], ...weightedAverage }).shares).toBe('900');
  });

  test('a count from the statements reflects splits up to the filing date', () => {
    expect(getShareCount(weightedAverage).split_adjusted_through).toBe('2026-02-14');
  });

  test('there is no count when every one is stale', () => {
    expect(
      getShareCount({ [COVER_SHARES_TAG]: [createShareFact('2011-04-29', 941_481)] }),
    ).toBeNull();
  });
});

test('a fact whose value is not a number is rejected with its path', () => {
  expect(() => parseFacts({ [REVENUE_TAG]: [createAnnualFact('2025-12-31', 'n/a')] })).toThrow(
    'units.USD.0.val',
  );
});
