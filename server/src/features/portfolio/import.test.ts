import { expect, test } from 'vitest';

import { startPortfolioScenario } from '../../../../test/support/portfolioScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { marketData } = server;

const BULK_SYMBOLS = Array.from({ length: 2001 }, (_, index) => `BULK${index}`);
for (const symbol of BULK_SYMBOLS) marketData.setQuote(symbol, { price: 10.1 });

const createFile = (...lines) => ['Symbol,Quantity,Average Cost', ...lines].join('\n');

async function startImportScenario() {
  const scenario = await startPortfolioScenario(server);
  return {
    ...scenario,
    async importFile(fileText, resolution?) {
      const { rows } = (await scenario.previewImport(fileText)).body;
      const resolvedRows = rows.map((row) => ({ ...row, resolution }));
      return scenario.user.post('/holdings/import', { rows: resolvedRows });
    },
    listLots: async () =>
      (await scenario.getPortfolio()).holdings
        .map(({ symbol, quantity, avg_cost }) => `${symbol} ${quantity} at ${avg_cost}`)
        .sort(),
  };
}

test('a preview merges the lines of one symbol', async () => {
  const { previewImport } = await startImportScenario();

  const { body } = await previewImport(createFile('BRKB,9,100', 'brk/b,1,200'));

  expect(body.rows).toMatchObject([
    { symbol: 'BRK.B', quantity: '10', avg_cost: '110', currency: 'USD', status: 'new' },
  ]);
});

test('a preview lists an unknown symbol as skipped', async () => {
  const { previewImport } = await startImportScenario();

  const { body } = await previewImport(createFile('AAPL,1,100', 'NOSUCH,1,5'));

  expect(body.skipped_rows).toEqual([
    { line_number: 3, label: 'NOSUCH', reason: 'unknown_symbol' },
  ]);
});

test('a preview takes the chosen columns and currency', async () => {
  const { previewImport } = await startImportScenario();
  const query = '?symbol_column=1&quantity_column=0&cost_column=2&currency=EUR';

  const { body } = await previewImport('Anzahl;Papier;Kurs\n3,25;AAPL;160,5', query);

  expect(body.rows).toMatchObject([{ quantity: '3.25', avg_cost: '160.5', currency: 'EUR' }]);
});

test.each([
  ['Windows-1252', Buffer.from('Symbol;Shares;Average cost (\x80)\nAAPL;2;160,50', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFSymbol\tShares\tAverage cost (€)\nAAPL\t2\t160,50', 'utf16le')],
])('a preview refuses a file in %s', async (_encoding, fileBytes) => {
  const { previewImport } = await startImportScenario();

  const { status, body } = await previewImport(fileBytes);

  expect([status, body.code]).toEqual([422, 'not_csv']);
});

test('a preview reads a UTF-8 file with a byte-order mark', async () => {
  const { previewImport } = await startImportScenario();
  const fileBytes = Buffer.from('\uFEFFSymbol;Shares;Average cost (€)\nAAPL;2;160,50');

  const { body } = await previewImport(fileBytes);

  expect(body.rows).toMatchObject([{ symbol: 'AAPL', avg_cost: '160.5', currency: 'EUR' }]);
});

test('an account number appears in neither the preview nor the log', async () => {
  const { previewImport } = await startImportScenario();

  const { body } = await previewImport('Account,Symbol,Shares\nZ987654,AAPL,2\nZ987654,,5');

  expect(JSON.stringify([body, server.logLines])).not.toContain('Z987654');
});

test.each([
  ['the same quantity changes nothing', 'AAPL,10,150', undefined, 'AAPL 10 at 100'],
  ['replace takes the quantity and cost of the file', 'AAPL,30,200', 'replace', 'AAPL 30 at 200'],
  ['add merges', 'AAPL,30,200', 'add', 'AAPL 40 at 175'],
  ['replace without a cost keeps the known cost', 'AAPL,30,', 'replace', 'AAPL 30 at 100'],
  ['add without a cost keeps the known cost', 'AAPL,30,', 'add', 'AAPL 40 at 100'],
])('for a held symbol, %s', async (_behaviour, line, resolution, expectedLot) => {
  const { addHolding, importFile, listLots } = await startImportScenario();
  await addHolding('AAPL', 10, 100);

  await importFile(createFile(line), resolution);

  expect(await listLots()).toEqual([expectedLot]);
});

test('a conflict without a resolution refuses the whole import', async () => {
  const { addHolding, importFile, listLots } = await startImportScenario();
  await addHolding('AAPL', 10, 100);

  const { body } = await importFile(createFile('MSFT,1,300', 'AAPL,30,200'));

  expect(body.code).toBe('resolution_required');
  expect(await listLots()).toEqual(['AAPL 10 at 100']);
});

test('importing twice changes nothing', async () => {
  const { addHolding, importFile, listLots } = await startImportScenario();
  await addHolding('AAPL', 10, 100);
  const fileText = createFile('AAPL,30,200', 'MSFT,1,300');

  await importFile(fileText, 'add');
  await importFile(fileText, 'add');

  expect(await listLots()).toEqual(['AAPL 40 at 175', 'MSFT 1 at 300']);
});

test('undo restores the holdings from before an import', async () => {
  const { user, addHolding, importFile, listLots } = await startImportScenario();
  await addHolding('AAPL', 10, 100);
  const { body } = await importFile(createFile('AAPL,30,200', 'MSFT,1,300'), 'replace');

  await user.post(`/holdings/undo/${body.undo_id}`);

  expect(await listLots()).toEqual(['AAPL 10 at 100']);
});

test('a transaction history is refused with the export to use', async () => {
  const { previewImport } = await startImportScenario();

  expect(await previewImport('Action,Ticker,No. of shares\nMarket buy,AAPL,1')).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(/transaction history.*Positions/) },
  });
});

test('a file over 2 MB is refused with the limit', async () => {
  const { previewImport } = await startImportScenario();

  expect(await previewImport('x'.repeat(2 * 1024 * 1024 + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('2 MB') },
  });
});

const createBulkFile = (rowCount) =>
  createFile(...BULK_SYMBOLS.slice(0, rowCount).map((symbol) => `${symbol},0.3,5`));

test('a file with 2,001 symbols is refused with the limit', async () => {
  const { previewImport } = await startImportScenario();

  expect((await previewImport(createBulkFile(2001))).body.message).toContain('2,000 holdings');
});

test('2,000 holdings import and total exactly', async () => {
  const { importFile, getPortfolio } = await startImportScenario();

  await importFile(createBulkFile(2000));

  // 2,000 × 0.3 × 10.10
  expect((await getPortfolio()).total_value).toBe('6060');
}, 120_000);

test('a full portfolio refuses another holding', async () => {
  const { importFile, addHolding } = await startImportScenario();
  await importFile(createBulkFile(2000));

  expect((await addHolding('AAPL', 1, 1)).code).toBe('holding_limit_reached');
}, 120_000);

test('an export escapes a note that a spreadsheet would run as a formula', async () => {
  const { user, addHolding } = await startImportScenario();
  await addHolding('AAPL', 1, 1, { note: '=1+1' });

  expect((await user.get('/holdings/export')).body).toContain(`"'=1+1"`);
});

test('an export imports back unchanged', async () => {
  const source = await startImportScenario();
  await source.addHolding('AAPL', '0.000001', 1.234, { currency: 'EUR', note: '=SUM(A1)' });
  await source.addHolding('BRK.B', '1.125', 0, { note: 'From "Dad",\n2019' });
  await source.addHolding('VTI', 1200, 0.123456789, { note: "'+quoted" });
  const target = await startImportScenario();
  const exported = (await source.user.get('/holdings/export')).body;

  await target.importFile(exported);

  expect((await target.user.get('/holdings/export')).body).toBe(exported);
});
