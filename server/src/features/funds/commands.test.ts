import { Command } from 'commander';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startFakeEdgar } from '../../../../test/fakes/fakeEdgar';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { BAUPOST_CIK, BERKSHIRE_CIK } from '../../../../test/support/testFunds';
import { addFundsCommands } from './commands';

const ROW = { cusip: '037833100', value: 5000, shares: 100 };

const server = await setUpTestServer();
const edgar = await startFakeEdgar();
afterAll(edgar.stop);

afterEach(() => {
  vi.restoreAllMocks();
  process.exitCode = undefined;
});

/** Returns the first argument of each call that prints. */
async function runFundsCommand(...commandArguments) {
  const output = [];
  for (const method of ['log', 'error', 'table']) {
    vi.spyOn(console, method).mockImplementation((value) => output.push(value));
  }
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  addFundsCommands(program, {
    ...edgar.environment,
    DATABASE_URL: server.databaseUrl,
    LOG_LEVEL: 'silent',
  });
  await program.parseAsync(['funds', ...commandArguments], { from: 'user' });
  return output;
}

async function findListedFund(cik) {
  const [funds] = await runFundsCommand('list');
  return funds.find((fund) => fund.cik === cik);
}

test('add tracks a fund under its CIK without leading zeros', async () => {
  await runFundsCommand(
    'add',
    '--cik',
    '0000000042',
    '--name',
    'Example Capital',
    '--manager',
    'Ada',
  );

  expect(await findListedFund('42')).toMatchObject({
    name: 'Example Capital',
    manager: 'Ada',
    active: true,
  });
});

test('deactivate keeps the fund in the list', async () => {
  await runFundsCommand('deactivate', '--cik', '921669');

  expect(await findListedFund('921669')).toMatchObject({ active: false });
});

test('add reactivates a fund and keeps its manager', async () => {
  await runFundsCommand('deactivate', '--cik', '1569205');

  await runFundsCommand('add', '--cik', '1569205', '--name', 'Fundsmith');

  expect(await findListedFund('1569205')).toMatchObject({ active: true, manager: 'Terry Smith' });
});

test('sync imports old filings without market data settings, and prints its progress', async () => {
  edgar.addFiling(BERKSHIRE_CIK, { period: '2016-12-31', rows: [ROW] });

  const output = await runFundsCommand('sync', '--cik', BERKSHIRE_CIK);

  expect(output.at(-1)).toBe('[1/1] Berkshire Hathaway: stored, 2016-12-31: 1 position');
  expect(process.exitCode).toBeUndefined();
});

test("sync tracks a new CIK under the filer's name", async () => {
  edgar.addFiling('77', { period: '2026-09-30', rows: [ROW] });

  await runFundsCommand('sync', '--cik', '77');

  expect(await findListedFund('77')).toMatchObject({ name: 'Example Capital', report_count: 1 });
});

test('sync does not reactivate a fund', async () => {
  await runFundsCommand('deactivate', '--cik', '949509');

  await expect(runFundsCommand('sync', '--cik', '949509')).rejects.toThrow('is deactivated');
});

test('sync exits with 1 when a filing is malformed', async () => {
  edgar.setDocument(
    edgar.addFiling(BAUPOST_CIK, { period: '2026-09-30' }).tablePath,
    '<informationTable>',
  );

  const output = await runFundsCommand('sync', '--cik', BAUPOST_CIK);

  expect(output.join()).toContain('malformed document');
  expect(process.exitCode).toBe(1);
});

test.each([
  [['sync', '--cik', '5'], 'No 13F filer has CIK 5'],
  [['deactivate', '--cik', '5'], 'No fund has CIK 5'],
  [['sync', '--cik', 'berkshire'], 'Expected 1 to 10 digits'],
])('%j is refused', async (commandArguments, message) => {
  await expect(runFundsCommand(...commandArguments)).rejects.toThrow(message);
});
