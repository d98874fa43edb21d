import { describe, expect, test } from 'vitest';

import { buildInformationTable } from '../../../../test/fakes/edgarDocuments';
import { convertToHoldings, parseInformationTable } from './form13f';

const ROW = { cusip: '037833100', value: 5000, shares: 100 };

function readHoldings(rows, { filedOn = '2026-05-15', namespacePrefix = '' } = {}) {
  return convertToHoldings(
    parseInformationTable(buildInformationTable(rows, namespacePrefix)),
    filedOn,
  );
}

const createRows = (rowCount, value) =>
  Array.from({ length: rowCount }, (_, index) => ({
    cusip: `${value}-${index}`,
    value,
    shares: 100,
  }));

test.each(['', 'ns1:'])('a one-row table with namespace prefix "%s" is read', (namespacePrefix) => {
  expect(readHoldings([ROW], { namespacePrefix })).toEqual([
    { issuer: 'EXAMPLE CORP', cusip: '037833100', value_usd: 5000, shares: 100 },
  ]);
});

test('a CUSIP that looks like an exponent stays text', () => {
  expect(readHoldings([{ ...ROW, cusip: '92343E102' }])[0].cusip).toBe('92343E102');
});

test('entities in an issuer name are decoded', () => {
  expect(readHoldings([{ ...ROW, issuer: 'MACY&#39;S &amp; CO' }])[0].issuer).toBe("MACY'S & CO");
});

test('rows of one CUSIP are summed, whatever their case', () => {
  const rows = [
    { ...ROW, cusip: '48251w104' },
    { ...ROW, cusip: '48251W104' },
  ];

  expect(readHoldings(rows)).toMatchObject([
    { cusip: '48251W104', value_usd: 10_000, shares: 200 },
  ]);
});

test('two classes with one issuer name stay apart', () => {
  expect(readHoldings([ROW, { ...ROW, cusip: '037833200' }])).toHaveLength(2);
});

test.each([{ putCall: 'Put' }, { putCall: 'Call' }, { amountType: 'PRN' }, { shares: 0 }])(
  'a row with %j is not a position',
  (overrides) => {
    expect(readHoldings([ROW, { ...ROW, ...overrides }])).toMatchObject([
      { value_usd: 5000, shares: 100 },
    ]);
  },
);

describe('value units', () => {
  test.each([
    ['2023-01-02', 5_000_000],
    ['2023-01-03', 5000],
  ])('a small table filed on %s follows the rule of that date', (filedOn, expected) => {
    expect(readHoldings([ROW], { filedOn })[0].value_usd).toBe(expected);
  });

  test('a recent table in which 80% of shares cost under a dollar is in thousands', () => {
    expect(readHoldings([...createRows(4, 5), ...createRows(1, 700)])[0].value_usd).toBe(700_000);
  });

  test('an old table in which no share costs under a dollar is in dollars', () => {
    expect(readHoldings(createRows(5, 5000), { filedOn: '2022-05-02' })[0].value_usd).toBe(5000);
  });

  test('four rows under a dollar are too few to override the date', () => {
    expect(readHoldings(createRows(4, 80))[0].value_usd).toBe(80);
  });
});

test('a table truncated between two rows is rejected', () => {
  const xml = buildInformationTable([ROW, ROW]).split('\n')[0];

  expect(() => parseInformationTable(xml)).toThrow('informationTable');
});

test('a value that is not a number is rejected with its path', () => {
  expect(() => readHoldings([ROW, { ...ROW, value: 'n/a' }])).toThrow(
    'informationTable.infoTable.1.value',
  );
});
