import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {launchOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.local/test-results',
  globalSetup: './test/e2e/support/buildApp.ts',
  fullyParallel: true,
  // More servers at once could exhaust PostgreSQL's default 100 connections.
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure'},
});
