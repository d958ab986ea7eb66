import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildWeb.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs a browser, a server and a pool of PostgreSQL connections.
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
