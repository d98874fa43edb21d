import path from 'node:path';

import type { Environment } from '@keelson/server/config/environment';

import {
  SAMPLE_INSTRUMENTS,
  type SampleInstrument,
} from '../../dev/server/sample-market/sampleInstruments';
import { createSampleMarket } from '../../dev/server/sample-market/sampleMarket';
import {
  buildCompanyFacts,
  CAPEX_TAG,
  CASH_FLOW_TAG,
  COVER_SHARES_TAG,
  createAnnualFact,
  createShareFact,
  REVENUE_TAG,
} from '../fakes/edgarDocuments';
import { DEFAULT_TEST_TIME } from '../fakes/fakeClock';
import { startFakeEdgar } from '../fakes/fakeEdgar';
import { createTestDatabase } from '../support/testDatabase';
import { createOffsetClock } from './offsetClock';
import { startMarketServer } from './sampleMarketServer';
import { buildServerBundle } from './serverBundle';
import { type ServerProcess, startServerProcess } from './serverProcess';

const FISCAL_YEARS = [2021, 2022, 2023, 2024, 2025];

type ClusterOptions = { entryPath?: string; instruments?: ReadonlyMap<string, SampleInstrument> };

export type Cluster = Awaited<ReturnType<typeof createCluster>>;

/** A throwaway database and loopback upstreams, on which `startProcess` runs bundled servers. */
export async function createCluster({
  entryPath = path.join(import.meta.dirname, 'childEntry.ts'),
  instruments = SAMPLE_INSTRUMENTS,
}: ClusterOptions = {}) {
  const clock = createOffsetClock(Date.parse(DEFAULT_TEST_TIME) - Date.now());
  const [bundle, database, market, edgar] = await Promise.all([
    buildServerBundle(entryPath),
    createTestDatabase(),
    startMarketServer(createSampleMarket(clock, instruments)),
    startFakeEdgar(),
  ]);
  const companyFacts = buildProfitableCompanyFacts();
  for (const { profile } of instruments.values()) {
    if (profile.cik) edgar.setCompanyFacts(profile.cik, companyFacts);
  }
  const environment = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: database.url,
    MARKET_DATA_URL: market.url,
    ...edgar.environment,
  };
  const processes: ServerProcess[] = [];

  return {
    bundle,
    clock,
    market,
    edgar,
    environment,

    async startProcess(overrides: Environment = {}) {
      const server = await startServerProcess(bundle, {
        ...environment,
        CLOCK_OFFSET_MS: String(clock.offsetMs),
        ...overrides,
      });
      processes.push(server);
      return server;
    },

    /** Moves the clock of the upstreams and of every running process. */
    async advanceTime(durationMs: number) {
      clock.offsetMs += durationMs;
      const running = processes.filter((server) => server.isRunning());
      await Promise.all(running.map((server) => server.setClockOffset(clock.offsetMs)));
    },

    async stop() {
      await Promise.all(processes.map((server) => server.sendSignal('SIGKILL')));
      await Promise.all([market.stop(), edgar.stop(), database.drop(), bundle.remove()]);
    },
  };
}

function buildProfitableCompanyFacts(): string {
  const listGrowingFacts = (firstValue: number) =>
    FISCAL_YEARS.map((year, index) =>
      createAnnualFact(`${year}-12-31`, firstValue + (firstValue / 10) * index),
    );
  return buildCompanyFacts({
    [REVENUE_TAG]: listGrowingFacts(50e9),
    [CASH_FLOW_TAG]: listGrowingFacts(12e9),
    [CAPEX_TAG]: listGrowingFacts(2e9),
    [COVER_SHARES_TAG]: [createShareFact('2026-10-20', 2e9)],
  });
}
