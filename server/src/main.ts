import { buildServer } from './buildServer';
import { systemClock } from './clock';
import { runEntryPoint, validateSettings } from './config/environment';
import { readDatabaseUrl, readServerSettings } from './config/serverSettings';
import type { ServerDependencies } from './dependencies';
import { configureLanguageModel } from './providers/coach-model/configure';
import { configureFilings, readEdgarConfig } from './providers/filings/configure';
import { configureIdentity } from './providers/identity/configure';
import { configureMarketData } from './providers/market-data/configure';
import { configurePush } from './providers/push/configure';
import { openRuntime } from './runtime';
import { startServer } from './startServer';

await runEntryPoint(async (environment) => {
  // Before `openRuntime`, so that a misconfigured release does not migrate the database.
  validateSettings(environment, [
    readServerSettings,
    readDatabaseUrl,
    () => configureIdentity(environment, { clock: systemClock }),
    () => configureMarketData(environment, { clock: systemClock }),
    readEdgarConfig,
    configureLanguageModel,
    () => configurePush(environment, { clock: systemClock }),
  ]);
  const runtime = await openRuntime(environment);
  const dependencies: ServerDependencies = {
    ...runtime,
    settings: readServerSettings(environment),
    identity: configureIdentity(environment, runtime),
    marketData: configureMarketData(environment, runtime),
    filings: configureFilings(environment, runtime),
    languageModel: configureLanguageModel(environment),
    push: configurePush(environment, runtime),
  };
  await startServer(await buildServer(dependencies), dependencies);
});
