import { defineConfig } from '@playwright/test';

import { browserConfig } from '../browser/browserConfig';

export default defineConfig(browserConfig);
