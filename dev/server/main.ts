import { runEntryPoint } from '@keelson/server/config/environment';

import { startDevServer } from './startDevServer';

await runEntryPoint(async (environment) => {
  const settings = await startDevServer(environment);
  console.log(`Keelson API: http://localhost:${settings.PORT}`);
});
