import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { parseSettings, runEntryPoint } from '@keelson/server/config/environment';
import * as z from 'zod';

import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expoCli';
import { startDevServer } from './startDevServer';

const previewSettingsSchema = z.object({
  PREVIEW_PORT: z.coerce.number('a port from 1 to 65535').int().min(1).max(65_535).default(8081),
});

await runEntryPoint(async (environment) => {
  const { PREVIEW_PORT } = parseSettings(previewSettingsSchema, environment);
  const { PORT } = await startDevServer(environment);
  console.log(`
Keelson
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            http://${getLanAddress()}:${PREVIEW_PORT} (see docs/running-on-a-phone.md)
  API              http://localhost:${PORT}
`);
  startExpo(PREVIEW_PORT, PORT);
});

function startExpo(previewPort: number, apiPort: number): void {
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(previewPort)],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...OFFLINE_EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
      stdio: 'inherit',
    },
  );
  // Neither process outlives the other.
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}
