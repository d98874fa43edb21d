import { defineConfig } from '@playwright/test';

import { browserConfig } from '../browser/browserConfig';

export default defineConfig(browserConfig, { timeout: 180_000, use: { deviceScaleFactor: 2 } });
