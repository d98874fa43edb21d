import type { TrackedFund } from '@keelson/core/api/funds';
import { formatIssuerName } from '@keelson/core/funds/labels';
import { type Command, InvalidArgumentError } from 'commander';

import { ConfigurationError, type Environment } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import { configureFilings } from '../../providers/filings/configure';
import type { EdgarAdapter } from '../../providers/filings/edgarAdapter';
import { FilingsAccessError } from '../../providers/filings/filingsProvider';
import { configureMarketData } from '../../providers/market-data/configure';
import { runWithRuntime } from '../../runtime';
import { createMarketService, type MarketReader } from '../market/service';
import { deactivateFund, listActiveFunds, listFundStatuses, upsertFund } from './fundQueries';
import { syncFunds } from './fundSync';

type AddOptions = { cik: string; name: string; manager?: string };

export function addFundsCommands(program: Command, environment: Environment): void {
  const funds = program.command('funds').description('manage the tracked 13F filers');
  const cikDescription = "the filer's SEC Central Index Key";

  funds
    .command('list')
    .description('list every fund and its latest imported quarter')
    .action(() => runWithRuntime(environment, printFunds));

  funds
    .command('add')
    .description('track a fund, or rename or reactivate one')
    .requiredOption('--cik <cik>', cikDescription, parseCik)
    .requiredOption('--name <name>', 'the name that users see', parseName)
    .option('--manager <name>', 'the person associated with the fund', parseName)
    .action((options: AddOptions) =>
      runWithRuntime(environment, async ({ database }) => {
        const { name, cik } = await upsertFund(database.system, options);
        console.log(`Tracking ${name}. Import it now with: funds sync --cik ${cik}`);
      }),
    );

  funds
    .command('deactivate')
    .description('hide a fund and stop importing it; its filings are kept')
    .requiredOption('--cik <cik>', cikDescription, parseCik)
    .action(({ cik }: { cik: string }) =>
      runWithRuntime(environment, async ({ database }) => {
        const fund = await deactivateFund(database.system, cik);
        if (!fund) throw new ConfigurationError(`No fund has CIK ${cik}. See: funds list`);
        console.log(`Deactivated ${fund.name}.`);
      }),
    );

  funds
    .command('sync')
    .description('import new filings; exits with 1 if any filing failed')
    .option('--cik <cik>', 'import only this fund, and track it if it is new', parseCik)
    .action(({ cik }: { cik?: string }) =>
      runWithRuntime(environment, (runtime) => runSync(environment, runtime, cik)),
    );
}

async function printFunds({ database }: Runtime): Promise<void> {
  const funds = await listFundStatuses(database.system);
  console.table(funds, ['cik', 'name', 'manager', 'active', 'report_count', 'latest_period']);
}

async function runSync(environment: Environment, runtime: Runtime, cik?: string): Promise<void> {
  const filings = configureFilings(environment, runtime);
  const funds =
    cik === undefined
      ? await listActiveFunds(runtime.database.system)
      : [await findOrTrackFund(cik, filings, runtime)];

  const market = configureOptionalMarket(environment, runtime);
  try {
    await syncFunds(funds, { ...runtime, filings, market }, ({ fund, status, message }) => {
      const line = `[${funds.indexOf(fund) + 1}/${funds.length}] ${fund.name}: ${status}, ${message}`;
      if (status === 'failed') reportFailure(line);
      else console.log(line);
    });
  } catch (error) {
    if (!(error instanceof FilingsAccessError)) throw error;
    reportFailure(`Stopped: ${error.message}`);
  }
}

async function findOrTrackFund(
  cik: string,
  filings: EdgarAdapter,
  { database }: Runtime,
): Promise<TrackedFund> {
  const knownFund = (await listFundStatuses(database.system)).find((fund) => fund.cik === cik);
  if (knownFund?.active) return knownFund;
  if (knownFund) {
    throw new ConfigurationError(`CIK ${cik} is deactivated. Reactivate it with: funds add`);
  }

  // A mistyped CIK must not put a company or a person in the users' list of funds.
  const references = await filings.listHoldingsFilings(cik, 1);
  const filerName = references?.length ? await filings.fetchFilerName(cik) : null;
  if (filerName === null) throw new ConfigurationError(`No 13F filer has CIK ${cik}.`);
  const fund = await upsertFund(database.system, { cik, name: formatIssuerName(filerName) });
  console.log(`Tracking CIK ${cik} as "${fund.name}". Rename it with: funds add`);
  return fund;
}

function configureOptionalMarket(environment: Environment, runtime: Runtime): MarketReader | null {
  if (environment.MARKET_DATA_URL) {
    return createMarketService({
      ...runtime,
      marketData: configureMarketData(environment, runtime),
    });
  }
  console.log('MARKET_DATA_URL is not set, so a later sync will look up the symbols.');
  return null;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function parseCik(value: string): string {
  if (!/^\d{1,10}$/.test(value)) throw new InvalidArgumentError('Expected 1 to 10 digits.');
  return String(Number(value));
}

function parseName(value: string): string {
  if (value.trim() === '') throw new InvalidArgumentError('Expected a non-empty name.');
  return value.trim();
}
