import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium';

// Workers load this file again, and inherit the directory. Concurrent runs each get their own.
process.env.ACCEPTANCE_RUN_DIRECTORY ??= resolve(
  import.meta.dirname,
  `../../.cache/acceptance/${process.pid}`,
);

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/global-setup.ts',
  outputDir: process.env.ACCEPTANCE_RUN_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
