import { describe, expect, test } from 'vitest';

import { parseCsv } from './csvRows';
import { describeColumns } from './csvSections';
import { readPositionsFile } from './positionsFile';

const readLines = (lines, options = {}) => readPositionsFile(lines.join('\n'), options);

const listPositions = (lines, options?) =>
  readLines(lines, options).positions.map(
    ({ symbol, quantity, avg_cost, currency }) => `${symbol} ${quantity} ${avg_cost} ${currency}`,
  );

const listSkipped = (lines) =>
  readLines(lines).skippedRows.map(({ line_number, reason }) => `${line_number} ${reason}`);

const LAYOUTS = {
  Fidelity: {
    lines: [
      'Account Number,Symbol,Description,Quantity,Last Price,Cost Basis Total,Average Cost Basis,Type',
      'X1,FDRXX**,HELD IN MONEY MARKET,,,,,Cash,',
      'X1,MSFT,MICROSOFT CORP,3,$400.00,$1000.00,$333.33,Cash,',
      'X1, -MSFT270115P300,MSFT JAN 15 2027 $300 PUT,2,$1.10,$250.00,$1.25,Margin,',
      'X1,,Pending Activity,,,,,,',
      'X2,912828ZZ9,TREASURY NOTE,5000,$99.00,$4950.00,--,Cash,',
      'X2,,PLAN INDEX POOL,41.2,$80.00,n/a,n/a,,',
      '',
      '"The data in this file is for information only, and may change."',
    ],
    positions: ['MSFT 3 333.333333 USD'],
    skipped: [
      '2 cash',
      '4 option',
      '5 pending_activity',
      '6 fixed_income',
      '7 missing_symbol',
      '9 footer',
    ],
  },
  Schwab: {
    lines: [
      '"Positions for All-Accounts as of 09:00 PM ET, 2026/11/02"',
      '"Individual ...123"',
      '"Symbol","Qty (Quantity)","Price","Cost Basis","Security Type"',
      '"KO","2,000","61.00","$101,000.00","Equity"',
      '"SWVXX","900","1.00","$900.00","Cash and Money Market"',
      '"Account Total","--","--","--","--"',
      '',
      '"Roth ...456"',
      '"Symbol","Cost Basis","Qty (Quantity)","Price","Security Type"',
      '"PG","Incomplete","4","150.00","Equity"',
    ],
    positions: ['KO 2000 50.5 USD', 'PG 4 0 USD'],
    skipped: ['5 cash', '6 total'],
  },
  Vanguard: {
    lines: [
      'Account Number,Investment Name,Symbol,Shares,Share Price,Total Value,',
      '1,TOTAL INTL STOCK ETF,VXUS,8.125,60.00,487.50,',
      '',
      '2,REAL ESTATE ETF,VNQ,2.000,90.00,180.00,',
      '',
      'Account Number,Trade Date,Transaction Type,Symbol,Shares,Share Price,',
      '1,2026-10-01,Buy,VXUS,1.0,58.0,',
    ],
    positions: ['VXUS 8.125 0 USD', 'VNQ 2 0 USD'],
    skipped: ['7 transaction_section'],
  },
  'E*TRADE': {
    lines: [
      'Account Summary',
      'Symbol,Security type(s),Sort by,Sort order,',
      ',All,Symbol,Asc,',
      'Symbol,Last Price $,Change %,Quantity,Price Paid $,Value $',
      'CASH,71.20,.00,5,64.5000,356.00',
      "XOM Jan 15 '27 $120 Call,2.10,.00,1,1.9000,210.00",
      'CASH,,,,,812.40,',
      'TOTAL,,,,512.50,1378.40,',
      'Generated at Nov 2 2026 09:00 PM ET',
    ],
    positions: ['CASH 5 64.5 USD'],
    skipped: ['6 option', '7 cash', '8 total', '9 footer'],
  },
};

describe.each(Object.entries(LAYOUTS))('%s', (_broker, { lines, positions, skipped }) => {
  test('positions are read', () => {
    expect(listPositions(lines)).toEqual(positions);
  });

  test('other rows are skipped with a line number and a reason', () => {
    expect(listSkipped(lines)).toEqual(skipped);
  });
});

test.each([
  ['semicolons and decimal commas', ['Ticker;Shares;Avg cost', 'KO;1.200,5;50,25']],
  ['tabs', ['Ticker\tShares\tAvg cost', 'KO\t1,200.5\t50.25']],
  ['a byte-order mark', ['\uFEFF"Ticker",Shares,Avg cost', 'KO,1200.5,50.25']],
  ['upper-case headers', ['TICKER,SHARES,AVG_COST', 'KO,1200.5,50.25']],
  ['a title and empty rows', ['My stocks,,', ',,', 'Ticker,Shares,Cost', ',,', 'KO,1200.5,50.25']],
  ['carriage returns', ['Ticker,Shares,Avg cost\rKO,1200.5,50.25\r']],
  ['scientific notation', ['Ticker,Shares,Avg cost', 'KO,1.2005E+03,50.25']],
  ['full-width characters', ['Ticker,Shares,Avg cost', 'ＫＯ,１２００.５,50.25']],
  ['an unfilled total', ['Ticker,Shares,Avg cost,Total cost', 'KO,1200.5,50.25,0']],
  ['an exchange prefix', ['Ticker,Shares,Avg cost', 'NYSE:KO,1200.5,50.25']],
])('a spreadsheet with %s is read', (_variant, lines) => {
  expect(listPositions(lines)).toEqual(['KO 1200.5 50.25 USD']);
});

test.each([
  ['a column', ['Ticker,Shares,Cost,Currency', 'KO,2,50,eur']],
  ['a sign', ['Ticker,Shares,Cost', 'KO,2,€50']],
  ['a code', ['Ticker,Shares,Cost', 'KO,2,50 EUR']],
  ['the header', ['Ticker,Shares,Cost (EUR)', 'KO,2,50']],
])('the currency is taken from %s', (_source, lines) => {
  expect(listPositions(lines)).toEqual(['KO 2 50 EUR']);
});

test.each([
  ['KO,-5,50,USD', 'short_position'],
  ['KO,0,50,USD', 'invalid_quantity'],
  ['KO,many,50,USD', 'invalid_quantity'],
  ['KO,5,about 50,USD', 'invalid_cost'],
  ['KO,5,50,GBp', 'unsupported_currency'],
  ['KO,1,200,50,USD', 'extra_fields'],
])('the row %s is skipped as %s', (line, reason) => {
  expect(listSkipped(['Ticker,Shares,Cost,Currency', line])).toEqual([`2 ${reason}`]);
});

test('line numbers count the line breaks inside a quoted cell', () => {
  expect(listSkipped(['Ticker,Shares,Note', 'KO,1,"first', 'second"', 'PG,0,'])).toEqual([
    '4 invalid_quantity',
  ]);
});

describe('a number that is valid with either decimal separator', () => {
  const lines = ['Ticker;Shares', 'KO;1.250'];

  test('follows the other numbers in the file', () => {
    expect(listPositions(['Ticker;Shares;Cost', 'KO;1.250;50,5'])).toEqual(['KO 1250 50.5 USD']);
  });

  test('is refused when nothing decides it', () => {
    expect(() => readLines(lines)).toThrow('On line 2, 1.250 could mean 1.25 or 1250.');
  });

  test('follows the chosen separator', () => {
    expect(listPositions(lines, { decimal_separator: '.' })).toEqual(['KO 1.25 0 USD']);
  });
});

describe('an unknown layout', () => {
  const lines = ['Depot', 'Papier;Anzahl;Einstand', 'KO;4;210,00'];

  test('asks for the columns', () => {
    expect(() => readLines(lines)).toThrow(expect.objectContaining({ code: 'unknown_layout' }));
  });

  test('has its columns listed with samples', () => {
    expect(describeColumns(parseCsv(lines.join('\n')).rows).columns).toEqual([
      { index: 0, name: 'Papier', samples: ['KO'] },
      { index: 1, name: 'Anzahl', samples: ['4'] },
      { index: 2, name: 'Einstand', samples: ['210,00'] },
    ]);
  });

  test('is read with the chosen columns and currency', () => {
    const columns = { symbol_column: 0, quantity_column: 1, cost_column: 2 };

    expect(listPositions(lines, { ...columns, cost_type: 'total', currency: 'EUR' })).toEqual([
      'KO 4 52.5 EUR',
    ]);
  });

  test('keeps its first row when it has no header', () => {
    expect(listPositions(['KO,4', 'PG,2'], { symbol_column: 0, quantity_column: 1 })).toEqual([
      'KO 4 0 USD',
      'PG 2 0 USD',
    ]);
  });
});

test.each([
  ['transaction_history', ['Action,Time,Ticker,No. of shares', 'Market buy,2026-03-02,KO,4']],
  ['transaction_history', ['Date,Type,Symbol,Quantity', '2026-03-02,Sell,KO,4']],
  ['empty_file', ['', ',,']],
  ['no_rows', ['Ticker,Shares']],
  ['not_csv', ['PK\u0003\u0004\u0000']],
  ['unclosed_quote', ['Ticker,Shares', '"KO,4', 'PG,2']],
  ['too_many_lines', Array(20_001).fill('KO,4')],
])('a file is refused as %s', (code, lines) => {
  expect(() => readLines(lines)).toThrow(expect.objectContaining({ code }));
});
