import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './test/support/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/browser/buildFirst.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...phoneContext, launchOptions, actionTimeout: 15_000 },
});
