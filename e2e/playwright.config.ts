import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../scripts/findChromium';
import { OUTPUT_DIRECTORY } from './support/paths';

// Workers evaluate this file again and inherit the value. It names the run's database and result directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'e2e', process.env.E2E_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots' },
    { name: 'bench', testDir: 'bench', workers: 1 },
  ],
});
