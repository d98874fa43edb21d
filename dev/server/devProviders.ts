import type { Environment } from '@keelson/server/config/environment';
import type { Providers, Runtime } from '@keelson/server/dependencies';
import { configureLanguageModel } from '@keelson/server/providers/coach-model/configure';
import { configureFilings } from '@keelson/server/providers/filings/configure';
import { configureIdentity } from '@keelson/server/providers/identity/configure';
import { configureMarketData } from '@keelson/server/providers/market-data/configure';
import { configurePush } from '@keelson/server/providers/push/configure';

import { createFakeIdentity } from '../../test/fakes/fakeIdentity';
import { createLoggingPush } from './loggingPush';
import { createSampleFilings } from './sample-filings/sampleFilings';
import { createSampleMarket } from './sample-market/sampleMarket';

export function hasRealSignIn(environment: Environment): boolean {
  return Boolean(environment.APPLE_CLIENT_ID ?? environment.GOOGLE_CLIENT_ID);
}

/** A role whose settings are present gets its real adapter; any other gets a stand-in. */
export function createDevProviders(environment: Environment, runtime: Runtime): Providers {
  return {
    identity: hasRealSignIn(environment)
      ? configureIdentity(environment, runtime)
      : createFakeIdentity(),
    marketData: environment.MARKET_DATA_URL
      ? configureMarketData(environment, runtime)
      : createSampleMarket(runtime.clock),
    filings: environment.EDGAR_USER_AGENT
      ? configureFilings(environment, runtime)
      : createSampleFilings(runtime.clock),
    languageModel: configureLanguageModel(environment),
    push: configurePush(environment, runtime) ?? createLoggingPush(runtime.logger),
  };
}
