import type { Clock } from './clock';
import type { ServerSettings } from './config/serverSettings';
import type { Database } from './database/database';
import type { Logger } from './logger';
import type { CoachModel } from './providers/coach-model/coachModel';
import type { FilingsProvider } from './providers/filings/filingsProvider';
import type { IdentityProvider } from './providers/identity/identityProvider';
import type { MarketDataProvider } from './providers/market-data/marketDataProvider';
import type { PushProvider } from './providers/push/pushProvider';

/** What every adapter and service may use. */
export type Runtime = { database: Database; clock: Clock; logger: Logger };

export type Providers = {
  identity: IdentityProvider;
  marketData: MarketDataProvider;
  filings: FilingsProvider;
  /** Null when none is configured: the built-in model then writes every answer. */
  languageModel: CoachModel | null;
  /** Null when none is configured: follow requests then show in the app only. */
  push: PushProvider | null;
};

/** Everything that touches the outside. An entry point passes real adapters or stand-ins. */
export type ServerDependencies = Runtime & Providers & { settings: ServerSettings };
